import type { Dish, Food, FoodCategory } from './types';

/** An element of a JSON file in assets/foods. Fields with a default value are omitted. */
export type FoodRecord = Pick<Food, 'id' | 'name' | 'serving'> & Partial<Food>;

/** An element of a JSON file in assets/dishes. */
interface DishRecord {
  id: string;
  name: string;
  aliases?: string[];
  /** Grams in one serving, keyed by food id. */
  grams: Partial<Record<string, number>>;
}

export function createFood(record: FoodRecord, category: FoodCategory): Food {
  return {
    aliases: [],
    groups: [],
    lowMaxGrams: 0,
    highMinGrams: 0,
    tags: [],
    swaps: [],
    ...record,
    category,
    isAlcohol: category === 'alcohol',
  };
}

export function createDish(record: DishRecord): Dish {
  const { id, name, aliases = [] } = record;
  const ingredients = Object.entries(record.grams).map(([foodId, grams = 0]) => ({
    foodId,
    grams,
  }));
  return { id, name, aliases, ingredients };
}
