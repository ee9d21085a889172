import { selectLoggedDays } from '@/services/database/scoreRepository';
import { selectWeeklyReports } from '@/services/database/weeklyReportRepository';
import type { Sql } from '@/services/ports/sql';
import type { DayKey } from '@/types/time';

/** Returns the logged days after the latest report's `weekEnd`, up to and including `lastDay`. */
export async function readUnreportedDays(sql: Sql, lastDay: DayKey): Promise<DayKey[]> {
  const [latestReport] = await selectWeeklyReports(sql, 1);
  const loggedDays = (await selectLoggedDays(sql)).filter((day) => day <= lastDay);
  return latestReport ? loggedDays.filter((day) => day > latestReport.weekEnd) : loggedDays;
}
