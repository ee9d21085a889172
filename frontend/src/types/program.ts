import type { Meal, Symptom } from './entries';
import type { DayKey, DayRange, Moment } from './time';

/** What the user decided about one run of the six-week program. */
export interface ProgramRecord {
  startDate: DayKey;
  /** Oldest first. */
  resumeDates: DayKey[];
}

export interface ProgramDay {
  day: DayKey;
  /** It has a meal, and a symptom or a "no symptoms" tap. */
  logged: boolean;
  /** The wellness score, on a logged day. */
  score?: number;
}

export interface Program extends ProgramRecord {
  state: 'active' | 'completed' | 'lapsed';
  /** The days counted so far, oldest first. Those spent lapsed are left out. */
  days: ProgramDay[];
  daysLogged: number;
}

export type PerChallengeDay<Value> = [Value, Value, Value];

/** A portion counts as eaten for as long as its meal is in the diary. */
export interface LoggedPortion {
  /** Its day of the challenge, from 1 to 3. */
  number: number;
  mealId: string;
  /** "No symptoms" had been tapped before it was eaten, so that tap is no check-in. */
  tappedBefore: boolean;
  /** Its check-in was "no symptoms". */
  clear: boolean;
}

/** What the user decided about one challenge. */
export interface ChallengeRecord {
  id: string;
  ingredientId: string;
  /** The ingredient's name. */
  label: string;
  startedAt: Moment;
  dayPortionsGrams: PerChallengeDay<number>;
  portions: LoggedPortion[];
  abandoned: boolean;
}

export interface EatenPortion {
  meal: Meal;
  day: DayKey;
}

export interface ChallengeDay {
  /** From 1 to 3. */
  number: number;
  /** What was eaten, or the target until then. */
  grams: number;
  eaten?: EatenPortion;
  /** Those that followed this portion and no later one, in time order. */
  symptoms: Symptom[];
  checkedIn: boolean;
}

export type ChallengeState = 'planned' | 'active' | 'washout' | 'done' | 'abandoned';
export type ChallengeResult = 'tolerated' | 'partial' | 'not_tolerated';
export type IngredientStatus = 'suspected' | 'confirmed' | 'tolerated';

export interface Challenge extends ChallengeRecord {
  startDate: DayKey;
  state: ChallengeState;
  days: ChallengeDay[];
  averageSeverity: number;
  result?: ChallengeResult;
  /** The largest portion that passed without trouble, if one did. */
  toleratedGrams?: number;
  /** The severe symptom that ended it. */
  endedBy?: Symptom;
  /** What abandoned it. */
  stoppedBy?: 'user' | 'coeliac' | 'laterChallenge';
  /** The days of rest, from when it ends until they are over. */
  washout?: DayRange;
}
