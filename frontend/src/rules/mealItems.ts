import type { MealItem } from '@/types/entries';
import type { FodmapLevel } from '@tumwell/common/fodmap';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Dish, FindFood, Food } from '@tumwell/common/foods/types';

const WORST_FIRST: FodmapLevel[] = ['high', 'moderate', 'unknown', 'low'];

/** Items with the same key are the same ingredient. */
export function ingredientKey(item: MealItem): string {
  return item.ingredientId ?? item.label.trim().toLowerCase();
}

export function itemOf(food: Food, grams: number = food.serving.grams): MealItem {
  return {
    ingredientId: food.id,
    label: food.name,
    grams,
    fodmapGroups: food.groups,
    level: getFoodLevel(food, grams),
  };
}

/** Rates each item by how much of its ingredient the whole meal holds. */
export function rateItems(items: MealItem[], findFood: FindFood): MealItem[] {
  const totals = new Map<string, number>();
  for (const item of items) {
    totals.set(ingredientKey(item), (totals.get(ingredientKey(item)) ?? 0) + item.grams);
  }
  return items.map((item) => {
    const food = item.ingredientId && findFood(item.ingredientId);
    if (!food) return item;
    const level = getFoodLevel(food, totals.get(ingredientKey(item)) ?? item.grams);
    return { ...item, fodmapGroups: food.groups, level };
  });
}

export function itemsOfDish(dish: Dish, findFood: FindFood): MealItem[] {
  return dish.ingredients.flatMap(({ foodId, grams }) => {
    const food = findFood(foodId);
    return food ? itemOf(food, grams) : [];
  });
}

/** A meal's high items, each ingredient once. */
export function highItems(items: MealItem[]): MealItem[] {
  const high = items.filter((item) => item.level === 'high');
  return [...new Map(high.map((item) => [ingredientKey(item), item])).values()];
}

/** A meal is only called low when every item in it is known to be. */
export function mealLevel(items: MealItem[]): FodmapLevel {
  return WORST_FIRST.find((level) => items.some((item) => item.level === level)) ?? 'unknown';
}
