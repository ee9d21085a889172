import type { Entry } from './entries';
import type { DayKey } from './time';

/** Everything that the user logged. All else about the diary is derived from this. */
export interface DiaryRecords {
  entries: Entry[];
  noSymptomDays: DayKey[];
}

export interface PastWaterGoal {
  /** The last day that had this goal. */
  untilDay: DayKey;
  ml: number;
}

/** The settings that decide which day an entry is on, and how that day scores. */
export interface ScoringBasis {
  dayStartHour: number;
  waterGoalMl: number;
  /** Oldest first. */
  pastWaterGoals: PastWaterGoal[];
}

export interface DiaryDay {
  day: DayKey;
  /** In time order. */
  entries: Entry[];
  /** "No symptoms" was tapped, and no symptom overrides it. */
  noSymptoms: boolean;
  waterGoalMl: number;
}

export const SCORE_PARTS = ['symptom', 'stool', 'meal', 'hydration'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

/** Points lost, unrounded. */
export type ScoreParts = Record<ScorePart, number>;

export interface DailyScore {
  day: DayKey;
  score: number;
  parts: ScoreParts;
  /** The day has a meal, and a symptom or a "no symptoms" tap. */
  complete: boolean;
}
