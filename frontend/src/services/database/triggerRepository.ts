import type { Sql } from '@/services/ports/sql';
import type { TriggerAnalysis } from '@/types/triggers';

import { selectJson } from './selectJson';

/** Returns a token that changes with every write to a meal or a symptom. */
export async function selectRevision(sql: Sql): Promise<string | undefined> {
  const [row] = await sql.all<{ token: string }>('SELECT token FROM trigger_revision');
  return row?.token;
}

/** Returns null unless the stored analysis was saved under `cacheKey`. */
export function selectAnalysis(sql: Sql, cacheKey: string): Promise<TriggerAnalysis | null> {
  return selectJson(
    sql,
    `SELECT coalesce((
       SELECT json_object(
         'transit', json(body),
         'candidates', json((SELECT json_group_array(json(body))
                             FROM (SELECT body FROM trigger_candidates ORDER BY rank)))
       ) FROM transit_profile WHERE cache_key = ?
     ), 'null') AS json`,
    [cacheKey]
  );
}

export async function replaceAnalysis(
  sql: Sql,
  cacheKey: string,
  { transit, candidates }: TriggerAnalysis
): Promise<void> {
  await sql.run('REPLACE INTO transit_profile VALUES (1, ?, ?)', [
    cacheKey,
    JSON.stringify(transit),
  ]);
  await sql.run('DELETE FROM trigger_candidates');
  await sql.run('INSERT INTO trigger_candidates SELECT key, value FROM json_each(?)', [
    JSON.stringify(candidates),
  ]);
}
