import { ingredientKey } from '@/rules/mealItems';
import type { Meal } from '@/types/entries';
import type { TriggerCandidate } from '@/types/triggers';

import { MIN_EXPOSURES } from './limits';

interface ExposedFood extends Pick<TriggerCandidate, 'ingredientId' | 'name' | 'labels'> {
  exposures: Meal[];
  hasHighFodmapPortion: boolean;
}

/** Foods with identical exposures. They are perfectly confounded, so they are scored as one. */
export interface FoodGroup {
  /** Identifies the set of exposures. */
  key: string;
  /** High-FODMAP foods first. */
  foods: ExposedFood[];
  exposures: Meal[];
}

export function hasIngredient(meal: Meal, ingredientId: string): boolean {
  return meal.items.some((item) => ingredientKey(item) === ingredientId);
}

function collectFoods(meals: Meal[]): ExposedFood[] {
  const foods = new Map<string, ExposedFood>();
  for (const meal of meals) {
    for (const item of meal.items) {
      const ingredientId = ingredientKey(item);
      const food: ExposedFood = foods.get(ingredientId) ?? {
        ingredientId,
        name: item.label,
        labels: [],
        exposures: [],
        hasHighFodmapPortion: false,
      };
      food.name = item.label;
      if (item.level === 'high') food.hasHighFodmapPortion = true;
      if (!food.labels.includes(item.label)) food.labels.push(item.label);
      if (food.exposures.at(-1) !== meal) food.exposures.push(meal);
      foods.set(ingredientId, food);
    }
  }
  return [...foods.values()];
}

/** Groups the foods that have at least `MIN_EXPOSURES` exposures in `meals`. */
export function groupFoods(meals: Meal[]): FoodGroup[] {
  const foods = collectFoods(meals)
    .filter(({ exposures }) => exposures.length >= MIN_EXPOSURES)
    .sort((a, b) => Number(b.hasHighFodmapPortion) - Number(a.hasHighFodmapPortion));

  const groups = new Map<string, FoodGroup>();
  for (const food of foods) {
    const key = JSON.stringify(food.exposures.map(({ id }) => id));
    const group = groups.get(key) ?? { key, foods: [], exposures: food.exposures };
    group.foods.push(food);
    groups.set(key, group);
  }
  return [...groups.values()];
}
