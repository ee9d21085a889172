import { median, sum } from 'simple-statistics';

import { toOneDecimal } from '@/rules/amounts';
import { cautionsFor } from '@/rules/cautions';
import { LIMITS } from '@/rules/fields';
import { ingredientKey } from '@/rules/mealItems';
import type { Meal } from '@/types/entries';
import type { PerChallengeDay } from '@/types/program';
import type { Condition } from '@/types/settings';
import type { Food } from '@tumwell/common/foods/types';

const WHOLE_GRAMS_FROM = 10;

/** Gluten harms the gut in coeliac disease even when it causes no symptom. */
export function isBarred(food: Food, conditions: Condition[]): boolean {
  return cautionsFor(food.tags, conditions).includes('gluten');
}

export function gramsIn(meal: Meal, ingredientId: string): number {
  const items = meal.items.filter((item) => ingredientKey(item) === ingredientId);
  return sum(items.map((item) => item.grams));
}

function fullPortion(food: Food, recentMeals: Meal[]): number {
  if (food.ownLevel) {
    // Only the diary can tell whether a food of the user's own is a relish or a main course.
    const helpings = recentMeals.map((meal) => gramsIn(meal, food.id)).filter((grams) => grams > 0);
    return helpings.length > 0 ? median(helpings) : food.serving.grams;
  }
  if (food.groups.length === 0) return food.serving.grams;
  // No challenge asks for more than one drink.
  return food.isAlcohol ? Math.min(food.highMinGrams, food.serving.grams) : food.highMinGrams;
}

/** Rounds `grams`, and clamps it to `LIMITS.grams`, which a restore enforces. */
function roundPortion(grams: number): number {
  const rounded = grams < WHOLE_GRAMS_FROM ? toOneDecimal(grams) : Math.round(grams);
  return Math.min(LIMITS.grams.max, Math.max(LIMITS.grams.min, rounded));
}

export function portionsFor(food: Food, recentMeals: Meal[]): PerChallengeDay<number> {
  const full = fullPortion(food, recentMeals);
  return [roundPortion(full / 4), roundPortion(full / 2), roundPortion(full)];
}

/** An own food has no household measure, so the last of `portionsGrams` becomes its serving. */
export function adjustOwnServing(food: Food, portionsGrams: PerChallengeDay<number>): Food {
  if (!food.ownLevel) return food;
  return { ...food, serving: { ...food.serving, grams: portionsGrams[2] } };
}
