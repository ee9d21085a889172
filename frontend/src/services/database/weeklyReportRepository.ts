import type { Sql } from '@/services/ports/sql';
import type { WeeklyReport } from '@/types/assistant';
import type { DayKey } from '@/types/time';

import { selectBody } from './selectBody';
import { selectJson } from './selectJson';

const NO_LIMIT = -1;

/** Newest first. */
export function selectWeeklyReports(sql: Sql, limit: number = NO_LIMIT): Promise<WeeklyReport[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body)) AS json
     FROM (SELECT body FROM weekly_reports ORDER BY week_start DESC LIMIT ?)`,
    [limit]
  );
}

export function selectWeeklyReport(sql: Sql, weekStart: DayKey): Promise<WeeklyReport | null> {
  return selectBody(sql, 'SELECT body FROM weekly_reports WHERE week_start = ?', [weekStart]);
}

/** Adds the reports whose week has none yet. */
export function insertWeeklyReports(sql: Sql, reports: WeeklyReport[]): Promise<void> {
  return sql.run(
    "INSERT OR IGNORE INTO weekly_reports SELECT value ->> 'weekStart', value FROM json_each(?)",
    [JSON.stringify(reports)]
  );
}
