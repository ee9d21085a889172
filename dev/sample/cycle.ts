import { dayNumber } from '@/rules/days';
import type { DayKey } from '@/types/time';

/** Longer than the 180 days that the analyses read, so that none of them sees a day twice. */
const CYCLE_DAYS = 182;
const FIRST_SEED = dayNumber('2026-07-25');

/**
 * Returns the random seed of `date`. Seeds repeat every `CYCLE_DAYS`, so there is a finite set of
 * sample diaries, and garlic is the only likely trigger in each.
 */
export function getSampleSeed(date: DayKey): number {
  const cycleCount = Math.floor((dayNumber(date) - FIRST_SEED) / CYCLE_DAYS);
  return dayNumber(date) - cycleCount * CYCLE_DAYS;
}
