import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/ports/sql';

async function open(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('tumwell.db');
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params = []) => void (await database.runAsync(statement, params)),
    all: (statement, params = []) => database.getAllAsync(statement, params),
    transaction: (work) => database.withTransactionAsync(work),
  };
}

let connection: Promise<SqlConnection> | undefined;

/** Two opens at once fail, so callers share one. A failed open is forgotten, for Retry. */
export function connectSqlite(): Promise<SqlConnection> {
  connection ??= open().catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}
