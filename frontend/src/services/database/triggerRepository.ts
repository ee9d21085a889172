import type { Sql } from '@/services/ports/sql';
import type { TriggerAnalysis } from '@/types/triggers';

import { selectJson } from './selectJson';

/** Changes whenever a meal or a symptom does. */
export async function selectRevision(sql: Sql): Promise<string | undefined> {
  const [row] = await sql.all<{ token: string }>('SELECT token FROM trigger_revision');
  return row?.token;
}

/** The stored analysis, if it was made from what this stamp describes. */
export function selectAnalysis(sql: Sql, stamp: string): Promise<TriggerAnalysis | null> {
  return selectJson(
    sql,
    `SELECT coalesce((
       SELECT json_object(
         'transit', json(body),
         'candidates', json((SELECT json_group_array(json(body))
                             FROM (SELECT body FROM trigger_candidates ORDER BY place)))
       ) FROM transit_profile WHERE stamp = ?
     ), 'null') AS json`,
    [stamp]
  );
}

export async function replaceAnalysis(
  sql: Sql,
  stamp: string,
  { transit, candidates }: TriggerAnalysis
): Promise<void> {
  await sql.run('REPLACE INTO transit_profile VALUES (1, ?, ?)', [stamp, JSON.stringify(transit)]);
  await sql.run('DELETE FROM trigger_candidates');
  await sql.run('INSERT INTO trigger_candidates SELECT key, value FROM json_each(?)', [
    JSON.stringify(candidates),
  ]);
}
