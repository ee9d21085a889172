import type { FodmapGroup, FodmapLevel } from '@tumwell/common/fodmap';

import type { ScoreParts } from './diary';
import type { BristolType, MealItem, SymptomType } from './entries';

/** Six hours each, from midnight. */
export const TIMES_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Bristol types 1 and 2, 3 to 5, and 6 and 7. */
export const STOOL_FORMS = ['hard', 'formed', 'loose'] as const;
export type StoolForm = (typeof STOOL_FORMS)[number];

interface SymptomTally {
  type: SymptomType;
  count: number;
  days: number;
  averageSeverity: number;
  worstSeverity: number;
}

export interface SymptomSummary {
  count: number;
  symptomDays: number;
  /** Days marked "no symptoms". A day with no word on symptoms is in neither count. */
  wellDays: number;
  worstSeverity: number | null;
  /** The commonest first. */
  byType: SymptomTally[];
  byTimeOfDay: Record<TimeOfDay, number>;
}

export interface StoolSummary {
  count: number;
  /** Over the logged days. */
  perDay: number | null;
  byType: Record<BristolType, number>;
  byForm: Record<StoolForm, number>;
}

export interface FoodTally {
  item: MealItem;
  /** How many meals held it. */
  count: number;
}

/** A portion is one ingredient in one meal. */
export interface FoodSummary {
  meals: number;
  mealsWithoutItems: number;
  portions: number;
  byLevel: Record<FodmapLevel, number>;
  byGroup: Record<FodmapGroup, Record<FodmapLevel, number>>;
  /** Foods eaten in a high portion, the commonest first. */
  highFoods: FoodTally[];
}

export interface WaterSummary {
  /** Days with a drink logged, over which the average is taken. */
  days: number;
  goalDays: number;
  averageMl: number | null;
}

/** Averages are unrounded, and null where there is nothing to average. */
export interface PeriodSummary {
  loggedDays: number;
  averageScore: number | null;
  /** On an average logged day. */
  pointsLost: ScoreParts;
  symptoms: SymptomSummary;
  stools: StoolSummary;
  food: FoodSummary;
  water: WaterSummary;
  averageMood: number | null;
  averageStress: number | null;
}
