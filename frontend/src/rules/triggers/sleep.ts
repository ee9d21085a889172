import { minutesInHour } from 'date-fns/constants';

import { minuteOfDay } from '@/rules/moments';
import type { Meal } from '@/types/entries';
import type { Moment } from '@/types/time';

export const HOURS_PER_DAY = 24;
export const SLEEP_HOURS = 7;

const DEFAULT_WAKING_HOUR = 8;
/** A gap that ends between midnight and this hour is a night shift's evening, not sleep. */
const EARLIEST_WAKING_HOUR = 3;
const MAX_MEAL_FRACTION_IN_SLEEP = 0.05;

/** Returns a value from -`SLEEP_HOURS` up to 17. It is negative during sleep. */
export function getHoursSinceWaking(moment: Moment, wakingHour: number): number {
  const bedtimeHour = wakingHour - SLEEP_HOURS;
  const clockHour = minuteOfDay(moment) / minutesInHour;
  return ((clockHour - bedtimeHour + HOURS_PER_DAY) % HOURS_PER_DAY) - SLEEP_HOURS;
}

/**
 * Returns the local hour that ends `SLEEP_HOURS` with almost no meals. The search runs backwards
 * from 08:00 round the clock, so it also finds a night worker's daytime sleep.
 */
export function estimateWakingHour(meals: Meal[]): number {
  for (let offset = 0; offset < HOURS_PER_DAY; offset += 1) {
    const hour = (DEFAULT_WAKING_HOUR - offset + HOURS_PER_DAY) % HOURS_PER_DAY;
    if (hour < EARLIEST_WAKING_HOUR) continue;
    const mealsInSleep = meals.filter(({ at }) => getHoursSinceWaking(at, hour) < 0);
    if (mealsInSleep.length <= MAX_MEAL_FRACTION_IN_SLEEP * meals.length) return hour;
  }
  return DEFAULT_WAKING_HOUR;
}
