import type { MealAddition, MealItem } from '@/types/entries';
import type { Condition } from '@/types/settings';
import { FODMAP_GROUPS, type FodmapGroup, type FodmapLevel } from '@tumwell/common/fodmap';
import { getFoodLevel } from '@tumwell/common/foods/level';
import {
  type Dish,
  type FindFood,
  type Food,
  FOOD_TAGS,
  type FoodTag,
  type SearchResult,
} from '@tumwell/common/foods/types';

import { cautionsFor } from './cautions';
import { itemOf, itemsOfDish, mealLevel } from './mealItems';

interface ResultRating {
  level: FodmapLevel;
  groups: FodmapGroup[];
  tags: FoodTag[];
}

export type FoodFilter = 'all' | 'low' | FodmapGroup;

const LEVELS_DESCENDING: FodmapLevel[] = ['high', 'moderate', 'low', 'unknown'];

/** Returns the groups of the items that are above their low threshold. */
function listActiveGroups(items: MealItem[]): FodmapGroup[] {
  const groups = items.filter((item) => item.level !== 'low').flatMap((item) => item.fodmapGroups);
  return FODMAP_GROUPS.filter((group) => groups.includes(group));
}

/** Rates one usual serving. `grams` overrides the serving of a food, but not of a dish. */
export function rateResult(result: SearchResult, findFood: FindFood, grams?: number): ResultRating {
  if (result.kind === 'food') {
    const { food } = result;
    return { level: getFoodLevel(food, grams), groups: food.groups, tags: food.tags };
  }
  const items = itemsOfDish(result.dish, findFood);
  const tags = result.dish.ingredients.flatMap(({ foodId }) => findFood(foodId)?.tags ?? []);
  return {
    level: mealLevel(items),
    groups: listActiveGroups(items),
    tags: FOOD_TAGS.filter((tag) => tags.includes(tag)),
  };
}

export function filterResults(
  results: SearchResult[],
  filter: FoodFilter,
  findFood: FindFood
): SearchResult[] {
  if (filter === 'all') return results;
  return results.filter((result) => {
    const { level, groups } = rateResult(result, findFood);
    return filter === 'low' ? level === 'low' : groups.includes(filter);
  });
}

/** Orders `foods` from high to low at their usual serving. The sort is stable. */
export function sortByLevel(foods: Food[]): Food[] {
  return LEVELS_DESCENDING.flatMap((level) => foods.filter((food) => getFoodLevel(food) === level));
}

/** A food becomes one item of `grams`, by default its serving. A dish expands into its ingredients. */
export function createMealAddition(
  result: SearchResult,
  findFood: FindFood,
  grams?: number
): MealAddition {
  if (result.kind === 'dish') {
    return { name: result.dish.name, items: itemsOfDish(result.dish, findFood) };
  }
  return { items: [itemOf(result.food, grams)] };
}

export function findDishesWithFood(food: Food, dishes: Dish[]): Dish[] {
  return dishes.filter((dish) => dish.ingredients.some(({ foodId }) => foodId === food.id));
}

/** Returns the low-FODMAP substitutes for `food`, omitting gluten when `conditions` has coeliac. */
export function findSwaps(food: Food, findFood: FindFood, conditions: Condition[]): Food[] {
  return food.swaps
    .flatMap((foodId) => findFood(foodId) ?? [])
    .filter((swap) => !cautionsFor(swap.tags, conditions).includes('gluten'));
}
