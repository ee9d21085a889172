import { sum } from 'simple-statistics';

import type { DailyScore, DiaryDay, ScoreParts } from '@/types/diary';
import type { BristolType, MealItem, Stool } from '@/types/entries';

import { isComplete, isLogged, ofKind, symptomLoad, waterDrunk } from './diaryDays';
import { highItems } from './mealItems';

export const PENALTY_CAPS: ScoreParts = { symptom: 40, stool: 20, meal: 20, hydration: 20 };
export const POINTS_PER_SEVERITY = 2;
export const POINTS_PER_HIGH_ITEM = 5;

const STOOL_PENALTY: Record<BristolType, number> = { 1: 10, 2: 5, 3: 0, 4: 0, 5: 5, 6: 10, 7: 10 };

export function worstStool(day: DiaryDay): Stool | undefined {
  const stools = ofKind(day.entries, 'stool');
  return stools.sort((a, b) => STOOL_PENALTY[b.bristol] - STOOL_PENALTY[a.bristol])[0];
}

export function highItemsEaten(day: DiaryDay): MealItem[] {
  return ofKind(day.entries, 'meal').flatMap((meal) => highItems(meal.items));
}

function penalties(day: DiaryDay): ScoreParts {
  const stool = worstStool(day);
  const shortfallMl = Math.max(0, day.waterGoalMl - waterDrunk(day));
  return {
    symptom: Math.min(PENALTY_CAPS.symptom, symptomLoad(day) * POINTS_PER_SEVERITY),
    stool: stool ? STOOL_PENALTY[stool.bristol] : 0,
    meal: Math.min(PENALTY_CAPS.meal, highItemsEaten(day).length * POINTS_PER_HIGH_ITEM),
    hydration: (PENALTY_CAPS.hydration * shortfallMl) / day.waterGoalMl,
  };
}

/** Null for a day with nothing logged. The caps add up to 100, so the score needs no clamp. */
export function scoreDay(day: DiaryDay): DailyScore | null {
  if (!isLogged(day)) return null;
  const parts = penalties(day);
  const score = Math.round(100 - sum(Object.values(parts)));
  return { day: day.day, score, parts, complete: isComplete(day) };
}

export function scoreDays(days: DiaryDay[]): DailyScore[] {
  return days.flatMap((day) => scoreDay(day) ?? []);
}

/** Whole points that add up to the rounded score. Only hydration is ever a fraction. */
export function wholeParts({ score, parts }: DailyScore): ScoreParts {
  return { ...parts, hydration: 100 - score - parts.symptom - parts.stool - parts.meal };
}
