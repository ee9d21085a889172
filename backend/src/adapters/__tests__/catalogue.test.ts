import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { createTemporarySchema, executeSql } from '@tumwell/dev/server/temporarySchema';
import { buildTestServer } from '@tumwell/test/support/backendServer';
import { formatJsonLines, writeDumpFile } from '@tumwell/test/support/dumpFile';

import { readDump } from '../dump/readDump';
import { createPostgresCatalogue } from '../postgres/catalogue';
import { replaceCatalogue } from '../postgres/replaceCatalogue';

const { DATABASE_URL, REQUIRE_DATABASE_TESTS } = process.env;

if (!DATABASE_URL) {
  if (REQUIRE_DATABASE_TESTS === '1') {
    throw new Error('REQUIRE_DATABASE_TESTS is 1, but DATABASE_URL is not set.');
  }
  // Jest would add a stack trace to `console.log`.
  process.stderr.write('Skipped the PostgreSQL catalogue tests: DATABASE_URL is not set.\n');
}
const describeWithDatabase = DATABASE_URL ? describe : describe.skip;

const CODE = '5012345678900';
const OTHER_CODE = '5012345678917';
const OLD_PRODUCT = { code: CODE, product_name: 'Old', last_modified_t: 100 };
const NEW_PRODUCT = { code: CODE, product_name: 'New', last_modified_t: 200 };

describeWithDatabase('the PostgreSQL catalogue', () => {
  let schema;
  let app;

  beforeEach(async () => {
    schema = await createTemporarySchema(DATABASE_URL);
    app = await buildTestServer({ catalogue: createPostgresCatalogue(schema.url) });
  });

  afterEach(async () => {
    await app.close();
    await schema.drop();
  });

  function readText(content) {
    return readDump(writeDumpFile(content), { readCount: 0, skippedCount: 0 });
  }

  function importProducts(products) {
    return replaceCatalogue(schema.url, readText(formatJsonLines(products)));
  }

  /** Imports `NEW_PRODUCT`, runs `callback` before the commit, and returns its result. */
  async function runDuringImport(callback) {
    let result;
    async function* generateRecords() {
      yield* readText(formatJsonLines([NEW_PRODUCT]));
      result = await callback();
    }
    await replaceCatalogue(schema.url, generateRecords());
    return result;
  }

  async function lookUpBarcode(code) {
    const response = await app.inject(`/barcode/${code}`);
    return response.json();
  }

  it('serves an imported product, classified from its ingredient tree', async () => {
    const ingredients = [{ id: 'en:wheat-flour', text: 'Vehnäjauho', percent_estimate: 100 }];
    await importProducts([{ code: CODE, ingredients }]);

    expect(await lookUpBarcode(CODE)).toMatchObject({ known: true, groups: ['fructans'] });
  });

  it('reports a missing catalogue before the first import', async () => {
    expect(await lookUpBarcode(CODE)).toEqual({
      error: 'catalogueFailed',
      message: 'No catalogue has been imported yet.',
    });
  });

  it('keeps the newest record of a repeated code', async () => {
    await importProducts([OLD_PRODUCT, NEW_PRODUCT, OLD_PRODUCT]);

    expect(await lookUpBarcode(CODE)).toMatchObject({ name: 'New' });
  });

  it('treats codes that differ in leading zeros as one product', async () => {
    expect(await importProducts([{ code: '042563008123' }, { code: '0042563008123' }])).toBe(1);
  });

  it.each([
    ['a NUL character', 'Ri\0ce', 'Rice'],
    ['a lone surrogate', 'Rice \ud83c', 'Rice \ufffd'],
    ['COPY delimiters', 'A\tB\n\\.\n\\N', 'A\tB\n\\.\n\\N'],
    ['quotes and emoji', `O'Neil's "Müsli"; 🌾`, `O'Neil's "Müsli"; 🌾`],
  ])('stores a name with %s', async (_description, name, expectedName) => {
    await importProducts([{ code: CODE, product_name: name }]);

    expect(await lookUpBarcode(CODE)).toMatchObject({ name: expectedName });
  });

  it('removes the products that a later dump omits', async () => {
    await importProducts([OLD_PRODUCT]);

    await importProducts([{ code: OTHER_CODE }]);

    expect(await lookUpBarcode(CODE)).toMatchObject({ error: 'notFound' });
  });

  it('serves the old catalogue during an import', async () => {
    await importProducts([OLD_PRODUCT]);

    expect(await runDuringImport(() => lookUpBarcode(CODE))).toMatchObject({ name: 'Old' });
  });

  it.each([
    ['an empty dump', '', 'no valid product records'],
    ['a truncated dump', `${formatJsonLines([NEW_PRODUCT])}{"code":"50`, 'is truncated'],
  ])('keeps the old catalogue after %s', async (_description, content, expectedMessage) => {
    await importProducts([OLD_PRODUCT]);

    await expect(replaceCatalogue(schema.url, readText(content))).rejects.toThrow(expectedMessage);

    expect(await lookUpBarcode(CODE)).toMatchObject({ name: 'Old' });
  });

  it('rejects a concurrent import', async () => {
    const error = await runDuringImport(() =>
      importProducts([OLD_PRODUCT]).catch((cause) => cause)
    );

    expect(error.message).toContain('Another import is running');
  });

  it('rejects a schema from a newer server version', async () => {
    await importProducts([OLD_PRODUCT]);
    await executeSql(schema.url, 'INSERT INTO migrations SELECT max(version) + 1 FROM migrations');

    await expect(importProducts([NEW_PRODUCT])).rejects.toThrow('this server supports up to');
  });

  it('prints the imported, skipped and duplicate counts from the import command', () => {
    const path = writeDumpFile(`invalid\n${formatJsonLines([OLD_PRODUCT, NEW_PRODUCT])}`);
    const args = ['--import', 'tsx', join(__dirname, '../../core/importCatalogue.ts'), path];
    const env = { ...process.env, DATABASE_URL: schema.url };

    const { stdout } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });

    expect(stdout).toContain(
      'Products imported: 1\nInvalid lines skipped: 1\nOlder duplicates dropped: 1\n'
    );
  });
});
