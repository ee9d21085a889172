import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

let directory: string;

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'tumwell-dump-'));
});
afterAll(() => rmSync(directory, { recursive: true }));

export function formatJsonLines(records: object[]): string {
  return records.map((record) => `${JSON.stringify(record)}\n`).join('');
}

/** Writes `content` to a file that is deleted after the test file, and returns its path. */
export function writeDumpFile(content: string | Buffer, extension = '.jsonl'): string {
  const path = join(directory, randomUUID() + extension);
  writeFileSync(path, content);
  return path;
}
