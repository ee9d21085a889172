import { nameKey } from './nameKey';
import type { Dish, Food } from './types';
import foods from '../../assets/foods.json';

export const TABLE_EDITION = '1';

export const FOODS = foods.map((food) => ({
  category: 'vegetables',
  swaps: [],
  ...food,
})) as Food[];
export const DISHES: Dish[] = [];

let foodsByName: Map<string, Food> | undefined;

/** The table's food with exactly this name or alias, whatever its case. */
export function foodNamed(name: string): Food | undefined {
  foodsByName ??= new Map(
    FOODS.flatMap((food) => [food.name, ...food.aliases].map((known) => [nameKey(known), food]))
  );
  return foodsByName.get(nameKey(name));
}
