import { ingredientKey } from '@/rules/mealItems';
import type { Meal } from '@/types/entries';
import type { TriggerCandidate } from '@/types/triggers';

import { MIN_EXPOSURES } from './limits';

export interface RegularFood extends Pick<TriggerCandidate, 'ingredientId' | 'name' | 'labels'> {
  /** Its exposures, oldest first. */
  meals: Meal[];
  wasHighFodmap: boolean;
}

/** Foods that were in exactly the same meals. No diary can tell them apart, so they are judged as one. */
export interface FoodSet {
  foods: RegularFood[];
  meals: Meal[];
}

function regularFoods(meals: Meal[]): RegularFood[] {
  const foods = new Map<string, RegularFood>();
  for (const meal of meals) {
    for (const item of meal.items) {
      const ingredientId = ingredientKey(item);
      const food: RegularFood = foods.get(ingredientId) ?? {
        ingredientId,
        name: item.label,
        labels: [],
        meals: [],
        wasHighFodmap: false,
      };
      food.name = item.label;
      food.wasHighFodmap ||= item.level === 'high';
      if (!food.labels.includes(item.label)) food.labels.push(item.label);
      if (food.meals.at(-1) !== meal) food.meals.push(meal);
      foods.set(ingredientId, food);
    }
  }
  return [...foods.values()].filter((food) => food.meals.length >= MIN_EXPOSURES);
}

/** The foods eaten often enough to judge. Within a set, those high in FODMAPs come first. */
export function foodSetsIn(meals: Meal[]): FoodSet[] {
  const sets = new Map<string, FoodSet>();
  const foods = regularFoods(meals).sort(
    (a, b) => Number(b.wasHighFodmap) - Number(a.wasHighFodmap)
  );
  for (const food of foods) {
    const key = JSON.stringify(food.meals.map((meal) => meal.id));
    sets.set(key, { meals: food.meals, foods: [...(sets.get(key)?.foods ?? []), food] });
  }
  return [...sets.values()];
}
