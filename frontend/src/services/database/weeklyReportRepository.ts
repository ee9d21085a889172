import type { Sql } from '@/services/ports/sql';
import type { WeeklyReport } from '@/types/assistant';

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

/** Adds the reports whose week has none yet. */
export function insertWeeklyReports(sql: Sql, reports: WeeklyReport[]): Promise<void> {
  return sql.run(
    "INSERT OR IGNORE INTO weekly_reports SELECT value ->> 'weekStart', value FROM json_each(?)",
    [JSON.stringify(reports)]
  );
}
