import type { Meal, Symptom, SymptomType } from './entries';
import type { Moment } from './time';

export interface TransitProfile {
  meanHours: number;
  lowHours: number;
  highHours: number;
  sampleCount: number;
  updatedAt: Moment;
}

export type Confidence = 'low' | 'medium' | 'high';

/** How a food compares with the person's own baseline. */
export type TriggerVerdict = 'standsOut' | 'leans' | 'noLink';

/** The hours after a meal in which a reaction is looked for. */
export interface DelayRange {
  fromHours: number;
  toHours: number;
}

export interface TriggerCounts {
  /** Meals that a linked symptom followed. */
  followed: number;
  /** Meals whose outcome is known. An unlogged day says nothing either way. */
  known: number;
  /** How often the same hours held such a symptom without the food. Null if it is never left out. */
  usualShare: number | null;
}

export interface TriggerCandidate {
  ingredientId: string;
  /** The label that it was last logged under. */
  name: string;
  /** Every label of its items, as they were spelt. */
  labels: string[];
  ratio: number;
  exposures: number;
  /** The ratio's level, after the comparison with the baseline. */
  confidence: Confidence;
  verdict: TriggerVerdict;
  usualDelayHours: number | null;
  delayRange: DelayRange;
  /** The most closely tied first. */
  linkedSymptomTypes: SymptomType[];
  counts: TriggerCounts;
  /** The foods that were in exactly the same meals, and so cannot be told apart from it. */
  alwaysWith: Pick<TriggerCandidate, 'ingredientId' | 'name'>[];
  /** The name of the likely trigger, eaten with it, that accounts for what followed. */
  explainedBy: string | null;
}

export interface TriggerAnalysis {
  transit: TransitProfile;
  /** Best first, and none while calibrating. */
  candidates: TriggerCandidate[];
}

/** One meal that held a food, and what came of it. */
export interface MealOutcome {
  meal: Meal;
  symptoms: Symptom[];
  /** False when nothing followed, but those hours are unlogged or still to come. */
  known: boolean;
}

export interface MealLink {
  meal: Meal;
  delayHours: number;
  /** The name of the food that points to this meal. Without one, only the timing does. */
  suspect: string | null;
}
