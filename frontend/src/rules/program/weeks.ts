import { daysInWeek } from 'date-fns/constants';
import { mean } from 'simple-statistics';

import type { ProgramDay } from '@/types/program';

/** `weekIndex` is zero-based. */
export function getWeekDays(days: ProgramDay[], weekIndex: number): ProgramDay[] {
  return days.slice(weekIndex * daysInWeek, (weekIndex + 1) * daysInWeek);
}

/** The zero-based index of the week that contains the last of `days`. */
export function getCurrentWeekIndex(days: ProgramDay[]): number {
  return Math.ceil(days.length / daysInWeek) - 1;
}

/** Returns undefined when none of `days` is logged. */
export function calculateAverageScore(days: ProgramDay[]): number | undefined {
  const scores = days.map(({ score }) => score).filter((score) => score !== undefined);
  return scores.length > 0 ? Math.round(mean(scores)) : undefined;
}
