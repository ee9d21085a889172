import type { Dish, Food, FoodTable, SearchResult } from './types';

/** Wraps every food and dish of `table`, in table order. */
export function listSearchResults(table: FoodTable): SearchResult[] {
  return [
    ...table.foods.map((food) => ({ kind: 'food' as const, food })),
    ...table.dishes.map((dish) => ({ kind: 'dish' as const, dish })),
  ];
}

export function getFoodOrDish(result: SearchResult): Food | Dish {
  return result.kind === 'food' ? result.food : result.dish;
}
