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

/** The result of comparing a food with the user's baseline symptom rate. */
export type TriggerVerdict = 'standsOut' | 'leans' | 'noLink';

/** The interval after a meal in which symptoms are counted. */
export interface ReactionWindow {
  fromHours: number;
  toHours: number;
  /** A window that ends during sleep is extended past this local hour. */
  wakingHour: number;
}

export interface TriggerCounts {
  /** Exposures with a linked symptom in the reaction window. */
  followedCount: number;
  /** Exposures whose outcome is not censored. */
  observedCount: number;
  /** Fraction of control windows with a linked symptom. Null when none was observed. */
  baselineRate: number | null;
}

export interface TriggerCandidate {
  ingredientId: string;
  /** The label of its most recent meal item. */
  name: string;
  /** The distinct labels of its meal items. */
  labels: string[];
  ratio: number;
  exposures: number;
  /** The level of `ratio`, capped by `verdict`. */
  confidence: Confidence;
  verdict: TriggerVerdict;
  /** Median delay to a linked symptom. Null when `counts.followedCount` is 0. */
  usualDelayHours: number | null;
  reactionWindow: ReactionWindow;
  /** Strongest association first. */
  linkedSymptomTypes: SymptomType[];
  counts: TriggerCounts;
  /** The other foods with an identical set of exposures. */
  alwaysWith: Pick<TriggerCandidate, 'ingredientId' | 'name'>[];
  /** The name of the confounder: a likely trigger in the same meals that accounts for the symptoms. */
  explainedBy: string | null;
}

export interface TriggerAnalysis {
  transit: TransitProfile;
  /** Strongest evidence first. Empty during calibration. */
  candidates: TriggerCandidate[];
}

/** The symptoms in one reaction window. */
export interface WindowOutcome {
  /** The time from which the window's delays are measured. */
  at: Moment;
  symptoms: Symptom[];
  /** True when there is no symptom and most of the window is unlogged or in the future. */
  isCensored: boolean;
}

export interface MealOutcome extends WindowOutcome {
  meal: Meal;
}

export interface MealLink {
  meal: Meal;
  delayHours: number;
  /** The candidate that selected `meal`. Null when only the transit time did. */
  suspect: TriggerCandidate | null;
}
