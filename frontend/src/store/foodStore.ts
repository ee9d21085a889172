import { createStore, type StoreApi } from 'zustand/vanilla';

import { ownFood, type OwnFoodDetails } from '@/rules/ownFoods';
import {
  deleteOwnFood,
  insertOwnFoods,
  selectOwnFoods,
  upsertOwnFood,
} from '@/services/database/foodRepository';
import { seedFoodTable } from '@/services/foods/seedFoodTable';
import type { Sql } from '@/services/ports/sql';
import { createFoodSearch, type FoodSearch } from '@tumwell/common/foods/search';
import { DISHES, FOODS } from '@tumwell/common/foods/table';
import type { FindFood, Food, FoodTable } from '@tumwell/common/foods/types';

import type { Core } from './core';

/** The user's own foods followed by the bundled table, with lookup and search over both. */
interface FoodCatalogue extends FoodTable, FoodSearch {
  findFood: FindFood;
}

interface FoodState extends FoodCatalogue {
  /** Returns the existing own food, unchanged, when one already has this `name`. */
  addOwnFood(name: string, details?: Partial<OwnFoodDetails>): Promise<Food>;
  /** Inserts `food`, or replaces the own food with the same id. Saved meals are not re-rated. */
  saveOwnFood(food: Food): Promise<void>;
  removeOwnFood(id: string): Promise<void>;
}

export type FoodStore = StoreApi<FoodState>;

export async function openFoodStore({ db, lifecycle }: Core): Promise<FoodStore> {
  // The store reads the bundled assets, so start-up does not wait for seeding. A failed seed is
  // retried at the next foreground event.
  lifecycle.foreground.on(() => seedFoodTable(db).catch(() => undefined));

  async function readCatalogue(): Promise<FoodCatalogue> {
    const ownFoods = await db.read(selectOwnFoods);
    const mergedTable = { foods: [...ownFoods, ...FOODS], dishes: DISHES };
    const foodsById = new Map(mergedTable.foods.map((food) => [food.id, food]));
    return {
      ...mergedTable,
      ...createFoodSearch(mergedTable),
      findFood: (id) => foodsById.get(id),
    };
  }

  const initialCatalogue = await readCatalogue();
  return createStore<FoodState>((set, get) => {
    async function reloadCatalogue(): Promise<void> {
      set(await readCatalogue());
    }

    /** Resolves only once the state reflects the write, which `db.onChange` does not guarantee. */
    async function writeOwnFoods(write: (sql: Sql) => Promise<void>): Promise<void> {
      await db.write(['foods'], write);
      await reloadCatalogue();
    }

    db.onChange(['foods'], reloadCatalogue);
    lifecycle.erase.on(reloadCatalogue);
    return {
      ...initialCatalogue,
      async addOwnFood(name, details) {
        const food = ownFood(name, details);
        await writeOwnFoods((sql) => insertOwnFoods(sql, [food]));
        return get().findFood(food.id) ?? food;
      },
      saveOwnFood: (food) => writeOwnFoods((sql) => upsertOwnFood(sql, food)),
      removeOwnFood: (id) => writeOwnFoods((sql) => deleteOwnFood(sql, id)),
    };
  });
}
