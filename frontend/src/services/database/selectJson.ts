import type { Sql, SqlValue } from '@/services/ports/sql';

/**
 * Runs a query whose one row has one column, `json`. A single string crosses from SQLite to
 * JavaScript far quicker than many rows do.
 */
export async function selectJson<Value>(
  sql: Sql,
  statement: string,
  params?: SqlValue[]
): Promise<Value> {
  const [row] = await sql.all<{ json: string }>(statement, params);
  if (!row) throw new Error('The query gave no row');
  return JSON.parse(row.json) as Value;
}
