import type { Sql } from '@/services/ports/sql';
import type { ProgramRecord } from '@/types/program';
import type { DayKey } from '@/types/time';

import { selectJson } from './selectJson';

/** Oldest first. */
export function selectPrograms(sql: Sql): Promise<ProgramRecord[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json(body)) AS json
     FROM (SELECT body FROM programs ORDER BY start_date)`
  );
}

/** Adds the programs that are not stored yet, and leaves the others as they are. */
export function insertPrograms(sql: Sql, programs: ProgramRecord[]): Promise<void> {
  return sql.run(
    "INSERT OR IGNORE INTO programs SELECT value ->> 'startDate', value FROM json_each(?)",
    [JSON.stringify(programs)]
  );
}

export function addResumeDate(sql: Sql, startDate: DayKey, resumeDate: DayKey): Promise<void> {
  return sql.run(
    "UPDATE programs SET body = json_insert(body, '$.resumeDates[#]', ?) WHERE start_date = ?",
    [resumeDate, startDate]
  );
}
