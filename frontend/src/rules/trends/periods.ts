import { daysBetween, rangeEnding, splitRange } from '@/rules/days';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';

export interface Period extends DayRange {
  /** The logged days between `from` and `to`. */
  days: DiaryDay[];
}

export function countDays({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

/**
 * Partitions `range` into periods of `periodDays`, oldest first. They are aligned to `range.to`,
 * so only the first can be shorter.
 */
export function splitIntoPeriods(range: DayRange, days: DiaryDay[], periodDays: number): Period[] {
  const periodCount = Math.ceil(countDays(range) / periodDays);
  const paddedRange = rangeEnding(range.to, periodCount * periodDays);
  const periods: Period[] = splitRange(paddedRange, periodDays).map(({ from, to }) => ({
    from: from < range.from ? range.from : from,
    to,
    days: [],
  }));
  for (const day of days) {
    const index = Math.floor(daysBetween(paddedRange.from, day.day) / periodDays);
    periods[index]?.days.push(day);
  }
  return periods;
}
