import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { inspectFoods } from '../foods';

async function inspectText(text: string) {
  const directory = await mkdtemp(join(tmpdir(), 'inspect-foods-'));
  const path = join(directory, 'queries.txt');
  await writeFile(path, text);
  const records = [];
  for await (const record of inspectFoods([path])) records.push(record);
  await rm(directory, { recursive: true });
  return records;
}

test('a food is reported with the level and groups of its usual serving', async () => {
  const [record] = await inspectText('garlic\n');
  expect(record).toHaveProperty(
    'results.0',
    expect.objectContaining({ name: 'Garlic', level: 'high', groups: ['fructans'] })
  );
});

test('a query lists at most five results', async () => {
  const [record] = await inspectText('cheese\n');
  expect(record).toHaveProperty('results.length', 5);
});

test('a file with a BOM, CRLF and a blank line gives one record per line', async () => {
  const records = await inspectText('\uFEFFrice\r\n\r\nrum');
  expect(records).toMatchObject([{ query: 'rice' }, { query: '', results: [] }, { query: 'rum' }]);
});
