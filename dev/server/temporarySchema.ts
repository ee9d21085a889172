import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

export interface TemporarySchema {
  /** `databaseUrl` with its `search_path` set to the schema. */
  url: string;
  drop(): Promise<void>;
}

export async function executeSql(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates an empty schema, so that tests and benchmarks never touch an imported catalogue. */
export async function createTemporarySchema(databaseUrl: string): Promise<TemporarySchema> {
  const name = `tumwell_tmp_${randomUUID().replaceAll('-', '')}`;
  await executeSql(databaseUrl, `CREATE SCHEMA ${name}`);
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${name}`);
  return { url: url.href, drop: () => executeSql(databaseUrl, `DROP SCHEMA ${name} CASCADE`) };
}
