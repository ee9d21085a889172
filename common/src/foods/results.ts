import type { Dish, Food, FoodTable, SearchResult } from './types';

export function createFoodResult(food: Food): SearchResult {
  return { kind: 'food', food };
}

export function createDishResult(dish: Dish): SearchResult {
  return { kind: 'dish', dish };
}

/** Wraps every food and dish of `table`, in table order. */
export function listSearchResults(table: FoodTable): SearchResult[] {
  return [...table.foods.map(createFoodResult), ...table.dishes.map(createDishResult)];
}

export function getFoodOrDish(result: SearchResult): Food | Dish {
  return result.kind === 'food' ? result.food : result.dish;
}

export function sortByName(results: SearchResult[]): SearchResult[] {
  const collator = new Intl.Collator('en-GB');
  return [...results].sort((a, b) =>
    collator.compare(getFoodOrDish(a).name, getFoodOrDish(b).name)
  );
}
