import { hasMeal, ofKind, symptomLoad, symptomsKnown, waterDrunk } from '@/rules/diaryDays';
import { highItemsEaten, scoreDay } from '@/rules/score';
import type { DiaryDay } from '@/types/diary';

import { averageOf } from './tally';

function getMaxSeverity(day: DiaryDay): number {
  return Math.max(0, ...ofKind(day.entries, 'symptom').map(({ severity }) => severity));
}

/** One getter for each measure. It returns null, never 0, when `day` has no data for the measure. */
export const DAILY = {
  score: (day) => scoreDay(day)?.score ?? null,
  symptomLoad: (day) => (symptomsKnown(day) ? symptomLoad(day) : null),
  maxSeverity: (day) => (symptomsKnown(day) ? getMaxSeverity(day) : null),
  highPortions: (day) => (hasMeal(day) ? highItemsEaten(day).length : null),
  waterMl: (day) => waterDrunk(day) || null,
  mood: (day) => averageOf(ofKind(day.entries, 'mood').map(({ mood }) => mood)),
  stress: (day) => averageOf(ofKind(day.entries, 'mood').map(({ stress }) => stress)),
} satisfies Record<string, (day: DiaryDay) => number | null>;

export type DailyMeasure = keyof typeof DAILY;

/** Averages `measure` over the days that have it. Returns null when none has. */
export function calculateDailyMean(days: DiaryDay[], measure: DailyMeasure): number | null {
  return averageOf(days.map(DAILY[measure]));
}

export function hasMetWaterGoal(day: DiaryDay): boolean {
  return waterDrunk(day) >= day.waterGoalMl;
}
