import { gzipSync } from 'node:zlib';

import { formatJsonLines, writeDumpFile } from '@tumwell/test/support/dumpFile';

import { parseDumpLine } from '../dump/parseDumpLine';
import { readDump } from '../dump/readDump';

const CODES = ['5012345678900', '5012345678917'];
const TWO_LINES = formatJsonLines(CODES.map((code) => ({ code })));

async function readAllRecords(path) {
  const counts = { readCount: 0, skippedCount: 0 };
  const records = [];
  for await (const record of readDump(path, counts)) records.push(record);
  return { records, codes: records.map(({ code }) => code), ...counts };
}

function parseProduct(fields) {
  return parseDumpLine(JSON.stringify({ code: CODES[0], ...fields })).record.product;
}

describe('readDump', () => {
  it.each([
    ['plain text', TWO_LINES, '.jsonl'],
    ['gzip', gzipSync(TWO_LINES), '.jsonl.gz'],
    ['CRLF line endings', TWO_LINES.replaceAll('\n', '\r\n'), '.jsonl'],
    ['a byte order mark', `\uFEFF${TWO_LINES}`, '.jsonl'],
    ['blank lines', TWO_LINES.replaceAll('\n', '\n\n'), '.jsonl'],
    ['no final newline', TWO_LINES.trimEnd(), '.jsonl'],
  ])('reads every record of a file with %s', async (_description, content, extension) => {
    const result = await readAllRecords(writeDumpFile(content, extension));

    expect(result).toMatchObject({ codes: CODES, skippedCount: 0 });
  });

  it('keeps multi-byte characters that span chunk boundaries', async () => {
    const text = '米'.repeat(90_000);
    const path = writeDumpFile(formatJsonLines([{ code: CODES[0], ingredients_text: text }]));

    const { records } = await readAllRecords(path);

    expect(records[0].product.label.text).toBe(text);
  });

  it.each([
    ['invalid JSON', '{"code":'],
    ['JSON null', 'null'],
    ['no code', '{"product_name":"Rice"}'],
    ['a code that is not a barcode', '{"code":"abc"}'],
    ['more than 8 million characters', JSON.stringify({ code: '1', padding: 'a'.repeat(9e6) })],
  ])('counts and skips a line with %s', async (_description, line) => {
    const result = await readAllRecords(writeDumpFile(`${line}\n${TWO_LINES}`));

    expect(result).toMatchObject({ codes: CODES, readCount: 3, skippedCount: 1 });
  });

  it.each([
    ['042563008123', '0042563008123'],
    [42563008123, '0042563008123'],
    ['0000000325479', '00325479'],
  ])('normalises the code %p to %s', async (code, expectedCode) => {
    const { codes } = await readAllRecords(writeDumpFile(formatJsonLines([{ code }])));

    expect(codes).toEqual([expectedCode]);
  });

  it.each([
    ['an empty file', '', '.jsonl', 'no valid product records'],
    ['a CSV export', 'code,product_name\n1,Rice\n', '.csv', 'no valid product records'],
    ['a truncated text file', TWO_LINES.slice(0, -5), '.jsonl', 'is truncated'],
    ['a truncated gzip file', gzipSync(TWO_LINES).subarray(0, -10), '.gz', 'unexpected end'],
  ])('rejects %s', async (_description, content, extension, expectedMessage) => {
    const path = writeDumpFile(content, extension);

    await expect(readAllRecords(path)).rejects.toMatchObject({
      message: expect.stringContaining(expectedMessage),
    });
  });

  it('rejects a path that does not exist', async () => {
    await expect(readAllRecords('missing.jsonl.gz')).rejects.toMatchObject({ code: 'ENOENT' });
  });
});

describe('parseDumpLine', () => {
  it('decodes HTML entities in the name', () => {
    expect(parseProduct({ product_name: 'Salt &amp; vinegar' }).name).toBe('Salt & vinegar');
  });

  it('keeps the first of several brands', () => {
    expect(parseProduct({ brands: 'Acme, Acme Group' }).brand).toBe('Acme');
  });

  it('reads a serving size with a decimal comma', () => {
    expect(parseProduct({ serving_quantity: '12,5' }).servingGrams).toBe(12.5);
  });

  it('falls back to a localised ingredient text', () => {
    const { label } = parseProduct({
      lang: 'en',
      ingredients_text: '',
      ingredients_text_fr: 'Ail',
    });

    expect(label).toMatchObject({ language: 'fr', text: 'Ail' });
  });

  it('ignores an ingredient text whose suffix is not a language', () => {
    expect(parseProduct({ ingredients_text_debug: 'Garlic' }).label.text).toBeUndefined();
  });

  it('treats fields of the wrong type as missing', () => {
    const product = parseProduct({ product_name: 7, ingredients: 'rice', serving_quantity: {} });

    expect(product).toEqual({ label: {} });
  });
});
