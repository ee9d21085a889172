import { createStore, type StoreApi } from 'zustand/vanilla';

import { ownFood, type OwnFoodDetails } from '@/rules/ownFoods';
import { insertOwnFoods, selectOwnFoods } from '@/services/database/foodRepository';
import { loadFoodTable } from '@/services/foods/loadFoodTable';
import { createFoodSearch, type FoodSearch } from '@tumwell/common/foods/search';
import type { FindFood, Food, FoodTable } from '@tumwell/common/foods/types';

import type { Core } from './core';

/** The user's own foods, then the table's. */
interface KnownFoods extends FoodTable, FoodSearch {
  findFood: FindFood;
}

interface FoodState extends KnownFoods {
  /** Gives the food that the user already has under this name, if there is one. */
  addOwnFood(name: string, details?: Partial<OwnFoodDetails>): Promise<Food>;
}

export type FoodStore = StoreApi<FoodState>;

export async function openFoodStore({ db, lifecycle }: Core): Promise<FoodStore> {
  const table = await loadFoodTable(db);

  async function readFoods(): Promise<KnownFoods> {
    const known = { ...table, foods: [...(await db.read(selectOwnFoods)), ...table.foods] };
    const byId = new Map(known.foods.map((food) => [food.id, food]));
    return { ...known, ...createFoodSearch(known), findFood: (id) => byId.get(id) };
  }

  const initial = await readFoods();
  return createStore<FoodState>((set, get) => {
    const reload = async (): Promise<void> => set(await readFoods());
    db.onChange(['foods'], reload);
    lifecycle.erase.on(reload);
    return {
      ...initial,
      async addOwnFood(name, details) {
        const food = ownFood(name, details);
        await db.write(['foods'], (sql) => insertOwnFoods(sql, [food]));
        await reload();
        return get().findFood(food.id) ?? food;
      },
    };
  });
}
