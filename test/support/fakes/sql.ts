import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/services/ports/sql';

/** Real SQLite, in memory. */
export async function memorySql(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    exec: async (script) => void database.exec(script),
    run: async (statement, params = []) => void database.run(statement, params),
    async all(statement, params = []) {
      const [result] = database.exec(statement, params);
      const rows = result?.values.map((values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]]))
      );
      return (rows ?? []) as never;
    },
    async transaction(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
