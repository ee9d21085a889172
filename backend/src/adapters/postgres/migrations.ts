import type { ClientBase } from 'pg';

/** Append only. A migration's version is its index plus 1. */
const MIGRATIONS = [
  `CREATE TABLE products (
     code text COLLATE "C" PRIMARY KEY,
     product json NOT NULL
   )`,
];

/** Applies the pending migrations. `client` must be in a transaction that holds the import lock. */
export async function applyMigrations(client: ClientBase): Promise<void> {
  await client.query('CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)');
  const { rows } = await client.query('SELECT version FROM migrations');
  const currentVersion = rows.length;
  if (currentVersion > MIGRATIONS.length) {
    throw new Error(
      `The schema is at version ${currentVersion}, but this server supports up to ${MIGRATIONS.length}.`
    );
  }
  for (const [index, statement] of MIGRATIONS.entries()) {
    if (index < currentVersion) continue;
    await client.query(statement);
    await client.query('INSERT INTO migrations VALUES ($1)', [index + 1]);
  }
}
