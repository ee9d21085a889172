import type { DayKey, DayRange } from '@/types/time';

export const DEFAULT_REPORT_DAYS = 14;

export function countLoggedDays(loggedDays: DayKey[], { from, to }: DayRange): number {
  return loggedDays.filter((day) => day >= from && day <= to).length;
}
