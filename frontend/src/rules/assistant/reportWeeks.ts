import type { WeeklyReport } from '@/types/assistant';
import type { DayKey, DayRange } from '@/types/time';

export const DAYS_PER_REPORT = 7;

export function getReportRange({ weekStart, weekEnd }: WeeklyReport): DayRange {
  return { from: weekStart, to: weekEnd };
}

/**
 * Splits the sorted `unreportedDays` into groups of 7 and returns the range of the last full group,
 * or null. Earlier groups are skipped, so a long diary yields one report and not a backlog.
 */
export function findDueWeek(unreportedDays: DayKey[]): DayRange | null {
  const endIndex = unreportedDays.length - (unreportedDays.length % DAYS_PER_REPORT);
  const from = unreportedDays[endIndex - DAYS_PER_REPORT];
  const to = unreportedDays[endIndex - 1];
  return from && to ? { from, to } : null;
}
