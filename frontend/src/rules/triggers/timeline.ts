import { millisecondsInMinute } from 'date-fns/constants';

import { dayStartWallMs } from '@/rules/days';
import { entriesIn } from '@/rules/diaryDays';
import { byTime, hoursBetween } from '@/rules/moments';
import type { DiaryDay } from '@/types/diary';
import type { Meal, Symptom } from '@/types/entries';
import type { Moment } from '@/types/time';

import { LOOK_BACK_HOURS } from './limits';
import { estimateWakingHour, HOURS_PER_DAY } from './sleep';
import { selectBetween } from './timeSearch';

/** One logged day. Time outside these periods is missing data, and is never taken as symptom-free. */
interface ObservationPeriod {
  at: Moment;
  durationHours: number;
}

/** The input of the analysis. Each list is in ascending time order. */
export interface Timeline {
  meals: Meal[];
  symptoms: Symptom[];
  periods: ObservationPeriod[];
  wakingHour: number;
}

interface HourInterval {
  fromHours: number;
  toHours: number;
}

export function buildTimeline(days: DiaryDay[], now: Moment, dayStartHour: number): Timeline {
  const meals = entriesIn(days, 'meal').sort(byTime);
  const symptoms = entriesIn(days, 'symptom').sort(byTime);

  const periods: ObservationPeriod[] = [];
  let { offsetMinutes } = meals[0]?.at ?? now;
  for (const { day, entries } of days) {
    // A day with only a "no symptoms" tap has no UTC offset, so it inherits the previous one.
    offsetMinutes = entries[0]?.at.offsetMinutes ?? offsetMinutes;
    const epochMs = dayStartWallMs(day, dayStartHour) - offsetMinutes * millisecondsInMinute;
    const at = { epochMs, offsetMinutes };
    const previous = periods.at(-1);
    if (previous) {
      // Eastward travel or a clock change starts a day early, and periods must not overlap.
      previous.durationHours = Math.min(previous.durationHours, hoursBetween(previous.at, at));
    }
    const elapsedHours = Math.max(0, hoursBetween(at, now));
    periods.push({ at, durationHours: Math.min(HOURS_PER_DAY, elapsedHours) });
  }
  return { meals, symptoms, periods, wakingHour: estimateWakingHour(meals) };
}

/** Returns the logged days that overlap the 48 hours after `origin`, in hours since `origin`. */
export function getObservedIntervals({ periods }: Timeline, origin: Moment): HourInterval[] {
  return selectBetween(periods, origin, -HOURS_PER_DAY, LOOK_BACK_HOURS).map((period) => {
    const fromHours = hoursBetween(origin, period.at);
    return { fromHours, toHours: fromHours + period.durationHours };
  });
}
