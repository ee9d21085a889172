import { dateOf, seriesOf } from '@/rules/health/samples';
import type { Sql } from '@/services/ports/sql';
import type { HealthSample } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { selectJson } from './selectJson';

const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

function rowsOf(samples: HealthSample[]): string {
  return JSON.stringify(
    samples.map((sample) => [sample.id, seriesOf(sample), dateOf(sample), sample])
  );
}

/** Oldest first. */
export function selectHealthSamples(
  sql: Sql,
  { from, to }: DayRange = ALL_TIME
): Promise<HealthSample[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body)) AS json
     FROM (SELECT body FROM health_samples WHERE day BETWEEN ? AND ? ORDER BY day, series, id)`,
    [from, to]
  );
}

/** For a restore: skips samples that are stored, and dates that this phone's store has covered. */
export function insertHealthSamples(sql: Sql, samples: HealthSample[]): Promise<void> {
  return sql.run(
    `INSERT OR IGNORE INTO health_samples (id, series, day, synced, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, 0, value -> 3 FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM health_samples
                       WHERE day = value ->> 2 AND series = value ->> 1 AND synced)`,
    [rowsOf(samples)]
  );
}

export function selectLastHealthDate(sql: Sql): Promise<DayKey | null> {
  return selectJson(sql, 'SELECT json_quote(max(day)) AS json FROM health_samples');
}

/** Those that this phone's store gave, and not those from a restore. */
export function selectSyncedSamples(sql: Sql, { from, to }: DayRange): Promise<HealthSample[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body)) AS json FROM health_samples
     WHERE day BETWEEN ? AND ? AND synced`,
    [from, to]
  );
}

/** The store's word on a date replaces all that is held for it, so nothing restored is doubled. */
export async function replaceSyncedSamples(
  sql: Sql,
  current: HealthSample[],
  gone: HealthSample[]
): Promise<void> {
  await sql.run(
    `DELETE FROM health_samples
     WHERE (day, series) IN (SELECT value ->> 2, value ->> 1 FROM json_each(?))`,
    [rowsOf([...current, ...gone])]
  );
  await sql.run(
    `REPLACE INTO health_samples (id, series, day, synced, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, 1, value -> 3 FROM json_each(?)`,
    [rowsOf(current)]
  );
}
