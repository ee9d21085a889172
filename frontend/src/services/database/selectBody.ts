import type { Sql, SqlValue } from '@/services/ports/sql';

/** Parses the JSON `body` column of the first row of `statement`. Returns null for no rows. */
export async function selectBody<Body>(
  sql: Sql,
  statement: string,
  params: SqlValue[]
): Promise<Body | null> {
  const [row] = await sql.all<{ body: string }>(statement, params);
  return row ? (JSON.parse(row.body) as Body) : null;
}
