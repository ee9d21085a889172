/** No candidate is returned below this number of logged days. */
export const CALIBRATION_DAYS = 7;
export const MIN_EXPOSURES = 3;
export const LOOK_BACK_HOURS = 48;

/** Tolerance and diet change over time, and a fixed window bounds the cost of an analysis. */
export const WINDOW_DAYS = 180;

/** Returns the last `WINDOW_DAYS` of `loggedDays`, which are in ascending order. */
export function selectAnalysedDays<Day>(loggedDays: Day[]): Day[] {
  return loggedDays.slice(-WINDOW_DAYS);
}
