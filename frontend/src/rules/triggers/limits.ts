/** No candidate shows before this many logged days. */
export const CALIBRATION_DAYS = 7;
export const MIN_EXPOSURES = 3;
export const LOOK_BACK_HOURS = 48;

/** Guts and diets change, and a fixed window keeps a long diary as quick as a short one. */
export const WINDOW_DAYS = 180;

/** The logged days that are analysed, out of all of them in order. */
export function inWindow<Day>(loggedDays: Day[]): Day[] {
  return loggedDays.slice(-WINDOW_DAYS);
}
