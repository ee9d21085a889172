import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/services/ports/sql';

async function openConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('tumwell.db');
  // Reusing a prepared statement saves the prepare and finalize calls across the native bridge.
  const statementsBySource = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(source: string, params: SqlValue[] = []): Promise<Row[]> {
    const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
    // A statement is out of the cache while it runs, and returns only if it succeeds.
    statementsBySource.delete(source);
    try {
      const result = await statement.executeAsync<Row>(params);
      const rows = await result.getAllAsync();
      statementsBySource.set(source, statement);
      return rows;
    } catch (error) {
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    async run(source, params) {
      await executeStatement(source, params);
    },
    all: executeStatement,
    transaction: (work) => database.withTransactionAsync(work),
  };
}

let connection: Promise<SqlConnection> | undefined;

/** Two opens at once fail, so callers share one. A failed open is forgotten, for Retry. */
export function connectSqlite(): Promise<SqlConnection> {
  connection ??= openConnection().catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}
