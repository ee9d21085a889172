import { daysInWeek } from 'date-fns/constants';

import { daysBetween, rangeEnding, splitRange } from '@/rules/days';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';

import { daysWithin } from './daily';

export interface Week extends DayRange {
  days: DiaryDay[];
}

export function lengthOf({ from, to }: DayRange): number {
  return daysBetween(from, to) + 1;
}

/** Oldest first. They are counted back from the range's end, so only the first can be short. */
export function weeksOf(range: DayRange, days: DiaryDay[]): Week[] {
  const wholeWeeks = rangeEnding(range.to, Math.ceil(lengthOf(range) / daysInWeek) * daysInWeek);
  return splitRange(wholeWeeks, daysInWeek).map(({ from, to }) => {
    const week = { from: from < range.from ? range.from : from, to };
    return { ...week, days: daysWithin(week, days) };
  });
}
