import type { DayKey, Moment } from '@/types/time';

/** The time, and the phone's present time zone. */
export interface Clock {
  now(): Moment;
  at(epochMs: number): Moment;
  /** The moment when the phone's clock shows this time on this calendar date. */
  atLocalTime(date: DayKey, minuteOfDay: number): Moment;
}
