import {
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

import type { Moment } from '@/types/time';

/** The wall-clock reading where the moment happened, counted as if that were UTC. */
export function wallMs(moment: Moment): number {
  return moment.epochMs + moment.offsetMinutes * millisecondsInMinute;
}

export function minuteOfDay(moment: Moment): number {
  return Math.floor(wallMs(moment) / millisecondsInMinute) % minutesInDay;
}

export function hourOfDay(moment: Moment): number {
  return Math.floor(minuteOfDay(moment) / minutesInHour);
}

/** Elapsed time, so clock changes and travel do not bend it. */
export function hoursBetween(earlier: Moment, later: Moment): number {
  return (later.epochMs - earlier.epochMs) / millisecondsInHour;
}

export function byTime(a: { at: Moment }, b: { at: Moment }): number {
  return a.at.epochMs - b.at.epochMs;
}
