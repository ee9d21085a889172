// UNBUILT
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FodmapLevel } from '@tumwell/common/fodmap';
import { FOODS } from '@tumwell/common/foods/table';
import type { Food, SearchResult } from '@tumwell/common/foods/types';

import type { Core } from './core';

interface FoodState {
  findFood(id: string): Food | undefined;
  /** Best first. Of the foods that match well, those in `recentIds` lead. */
  search(query: string, recentIds?: string[]): SearchResult[];
  addOwnFood(name: string, level?: FodmapLevel): Promise<Food>;
}

export type FoodStore = StoreApi<FoodState>;

export async function openFoodStore(_core: Core): Promise<FoodStore> {
  return createStore<FoodState>(() => ({
    findFood: (id) => FOODS.find((food) => food.id === id),
    search: (query) =>
      FOODS.filter((food) => food.name.toLowerCase().includes(query.toLowerCase())).map((food) => ({
        kind: 'food',
        food,
      })),
    addOwnFood: () => Promise.reject(new Error('unbuilt')),
  }));
}
