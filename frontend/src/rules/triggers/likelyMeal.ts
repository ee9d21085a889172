import { hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { MealLink, TriggerAnalysis } from '@/types/triggers';

import { hasIngredient } from './foodGroups';
import { selectInWindow } from './outcomes';
import { selectPreceding } from './timeSearch';

/** Returns the one of `meals` whose delay to `symptom` is nearest to `targetHours`. */
export function findNearestMeal(
  meals: Meal[],
  symptom: Symptom,
  targetHours: number
): Omit<MealLink, 'suspect'> | undefined {
  const links = meals.map((meal) => ({ meal, delayHours: hoursBetween(meal.at, symptom.at) }));
  links.sort((a, b) => Math.abs(a.delayHours - targetHours) - Math.abs(b.delayHours - targetHours));
  return links[0];
}

/**
 * Returns the meal with the best-ranked suspect whose reaction window and symptom types match
 * `symptom`, or else the meal nearest to the mean transit time. Null when no meal is in the look-back.
 */
export function findLikelyMeal(
  symptom: Symptom,
  sortedMeals: Meal[],
  { candidates, transit }: TriggerAnalysis
): MealLink | null {
  const earlierMeals = selectPreceding(sortedMeals, symptom.at);
  const suspects = candidates.filter(
    ({ verdict, linkedSymptomTypes }) =>
      verdict !== 'noLink' && linkedSymptomTypes.includes(symptom.type)
  );
  for (const suspect of suspects) {
    const exposures = earlierMeals
      .filter((meal) => hasIngredient(meal, suspect.ingredientId))
      .filter(({ at }) => selectInWindow([symptom], at, suspect.reactionWindow).length > 0);
    const link = findNearestMeal(exposures, symptom, suspect.usualDelayHours ?? transit.meanHours);
    if (link) return { ...link, suspect };
  }
  const link = findNearestMeal(earlierMeals, symptom, transit.meanHours);
  return link ? { ...link, suspect: null } : null;
}
