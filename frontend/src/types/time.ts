/** A diary day, as `YYYY-MM-DD`. These sort and compare as strings. */
export type DayKey = string;

/** Both ends are included. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

/** An instant, with the UTC offset of the place where it happened. */
export interface Moment {
  epochMs: number;
  offsetMinutes: number;
}
