import { useStore } from 'zustand';

import { cautionsFor } from '@/rules/cautions';
import type { FoodStore } from '@/store/foodStore';
import type { MealItem } from '@/types/entries';
import type { FoodTag } from '@tumwell/common/foods/types';

import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

export function useFoods(): ReturnType<FoodStore['getState']> {
  return useStore(useRuntime().foods);
}

/** The tags of an item's food that matter for the user's conditions. */
export function useItemCautions(): (item: Pick<MealItem, 'ingredientId'>) => FoodTag[] {
  const { findFood } = useFoods();
  const { conditions } = useSettings();
  return ({ ingredientId = '' }) => cautionsFor(findFood(ingredientId)?.tags ?? [], conditions);
}
