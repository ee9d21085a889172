import { ingredientKey } from '@/rules/mealItems';
import { hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { MealLink, TriggerCandidate } from '@/types/triggers';

export type Suspect = Pick<TriggerCandidate, 'ingredientId' | 'name' | 'usualDelayHours'>;

export function holds(meal: Meal, ingredientId: string): boolean {
  return meal.items.some((item) => ingredientKey(item) === ingredientId);
}

/** The meal whose distance from the symptom is nearest to this many hours. */
export function nearestTo(hours: number, symptom: Symptom, meals: Meal[]): MealLink | undefined {
  return meals
    .map((meal) => ({ meal, delayHours: hoursBetween(meal.at, symptom.at), suspect: null }))
    .sort((a, b) => Math.abs(a.delayHours - hours) - Math.abs(b.delayHours - hours))[0];
}
