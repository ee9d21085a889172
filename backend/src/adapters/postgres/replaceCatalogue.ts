import { pipeline } from 'node:stream/promises';
import { Client } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

import { applyMigrations } from './migrations';
import type { DumpRecord } from '../dump/parseDumpLine';

const CONNECTION_TIMEOUT_MS = 10_000;
const BATCH_LENGTH = 64 * 1024;

/** Yields rows in COPY's text format. JSON has no raw tab or newline, so only `\` is escaped. */
async function* encodeCopyRows(records: AsyncIterable<DumpRecord>): AsyncIterable<string> {
  let batch = '';
  for await (const { code, modifiedAt, product } of records) {
    const escapedProduct = JSON.stringify(product).replaceAll('\\', '\\\\');
    batch += `${code}\t${modifiedAt}\t${escapedProduct}\n`;
    if (batch.length >= BATCH_LENGTH) {
      yield batch;
      batch = '';
    }
  }
  yield batch;
}

async function acquireImportLock(client: Client): Promise<void> {
  const { rows } = await client.query<{ acquired: boolean }>(
    `SELECT pg_try_advisory_xact_lock(hashtext(concat(current_schema(), '.products'))) AS acquired`
  );
  if (!rows[0]?.acquired) throw new Error('Another import is running on this schema.');
}

async function loadStagingTable(client: Client, records: AsyncIterable<DumpRecord>): Promise<void> {
  await client.query(`
    CREATE TEMPORARY TABLE staging (
      line_number serial,
      code text COLLATE "C",
      modified_at float8,
      product json
    )`);
  const copy = copyFrom('COPY staging (code, modified_at, product) FROM STDIN');
  await pipeline(encodeCopyRows(records), client.query(copy));
}

/** Keeps the newest record of each code, and returns the row count. */
async function buildNextTable(client: Client): Promise<number> {
  await client.query('CREATE TABLE products_next (LIKE products)');
  // The subquery keeps the wide `product` column out of the sort.
  const { rowCount } = await client.query(`
    INSERT INTO products_next
    SELECT code, product FROM staging
    WHERE line_number IN (
      SELECT DISTINCT ON (code) line_number FROM staging
      ORDER BY code, modified_at DESC, line_number DESC
    )`);
  await client.query('ALTER TABLE products_next ADD PRIMARY KEY (code)');
  return rowCount ?? 0;
}

async function swapTables(client: Client): Promise<void> {
  await client.query(`
    DROP TABLE products;
    ALTER TABLE products_next RENAME TO products;
    ALTER INDEX products_next_pkey RENAME TO products_pkey`);
}

/**
 * Replaces the catalogue with `records`, and returns the product count. It runs in one transaction,
 * so the old catalogue serves lookups until the commit, and after any failure.
 */
export async function replaceCatalogue(
  databaseUrl: string,
  records: AsyncIterable<DumpRecord>
): Promise<number> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A connection error also rejects the active query, which reports it.
  client.on('error', () => undefined);
  await client.connect();
  try {
    await client.query('BEGIN');
    await acquireImportLock(client);
    await applyMigrations(client);
    await loadStagingTable(client, records);
    const productCount = await buildNextTable(client);
    await swapTables(client);
    await client.query('COMMIT');
    return productCount;
  } finally {
    await client.end();
  }
}
