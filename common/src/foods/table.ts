import { nameKey } from './nameKey';
import { createDish, createFood, type FoodRecord } from './records';
import type { Dish, Food, FoodCategory } from './types';
import breakfasts from '../../assets/dishes/breakfasts.json';
import lunches from '../../assets/dishes/lunches.json';
import mains from '../../assets/dishes/mains.json';
import sides from '../../assets/dishes/sides.json';
import treats from '../../assets/dishes/treats.json';
import alcohol from '../../assets/foods/alcohol.json';
import dairy from '../../assets/foods/dairy.json';
import desserts from '../../assets/foods/desserts.json';
import drinks from '../../assets/foods/drinks.json';
import fish from '../../assets/foods/fish.json';
import fruit from '../../assets/foods/fruit.json';
import grains from '../../assets/foods/grains.json';
import meat from '../../assets/foods/meat.json';
import nuts from '../../assets/foods/nuts.json';
import pulses from '../../assets/foods/pulses.json';
import sauces from '../../assets/foods/sauces.json';
import seasonings from '../../assets/foods/seasonings.json';
import snacks from '../../assets/foods/snacks.json';
import sweeteners from '../../assets/foods/sweeteners.json';
import vegetables from '../../assets/foods/vegetables.json';

/** A checksum of `FOODS` and `DISHES`, verified by a test. The app reseeds SQLite when it changes. */
export const TABLE_CHECKSUM = '0f7c87159aec';

const RECORDS_BY_CATEGORY = {
  vegetables,
  fruit,
  grains,
  dairy,
  meat,
  fish,
  pulses,
  nuts,
  sauces,
  seasonings,
  sweeteners,
  snacks,
  desserts,
  drinks,
  alcohol,
};

export const FOODS: Food[] = Object.entries(RECORDS_BY_CATEGORY).flatMap(([category, records]) =>
  (records as FoodRecord[]).map((record) => createFood(record, category as FoodCategory))
);

export const DISHES: Dish[] = [...breakfasts, ...lunches, ...mains, ...sides, ...treats].map(
  createDish
);

let foodsByName: Map<string, Food> | undefined;

/** Returns the food with exactly this name or alias, ignoring case and spacing. */
export function findFoodByName(name: string): Food | undefined {
  foodsByName ??= new Map(
    FOODS.flatMap((food) => [food.name, ...food.aliases].map((alias) => [nameKey(alias), food]))
  );
  return foodsByName.get(nameKey(name));
}
