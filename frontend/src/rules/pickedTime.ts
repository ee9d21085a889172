import { millisecondsInMinute } from 'date-fns/constants';

import type { DayKey, Moment } from '@/types/time';

import { calendarDateWithin, dayOf, dayStartWallMs, shiftDay } from './days';
import { wallMs } from './moments';

function wallMsOn(date: DayKey, minutes: number): number {
  return dayStartWallMs(date, 0) + minutes * millisecondsInMinute;
}

/** The diary day on which the clock last showed this time: at 00:20, 23:30 was yesterday. */
export function latestDayWith(minutes: number, now: Moment, dayStartHour: number): DayKey {
  const today = dayOf(now, dayStartHour);
  const isAhead = wallMsOn(calendarDateWithin(today, minutes, dayStartHour), minutes) > wallMs(now);
  return isAhead ? shiftDay(today, -1) : today;
}

export function momentAtOffset(date: DayKey, minutes: number, offsetMinutes: number): Moment {
  return { epochMs: wallMsOn(date, minutes) - offsetMinutes * millisecondsInMinute, offsetMinutes };
}
