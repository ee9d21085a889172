import { useEffect, useMemo } from 'react';

import { inBackground, runInSlices } from '@/utils/background';
import type { SearchResult } from '@tumwell/common/foods/types';

import { useLatest } from './useDiary';
import { useFoods } from './useFoods';

/** Searches foods and dishes for `query`, ranking those of the user's recent meals first. */
export function useFoodSearch(query: string): SearchResult[] {
  const { dishes, search, prepareIndex } = useFoods();
  const recentMeals = useLatest('meal');

  // Indexing on mount keeps its cost out of both app start-up and the first keystroke.
  useEffect(() => inBackground(runInSlices(prepareIndex())), [prepareIndex]);

  const recentIds = useMemo(() => {
    const mealNames = new Set(recentMeals.map((meal) => meal.name));
    const dishIds = dishes.filter((dish) => mealNames.has(dish.name)).map((dish) => dish.id);
    const foodIds = recentMeals
      .flatMap((meal) => meal.items)
      .flatMap((item) => item.ingredientId ?? []);
    return [...new Set(foodIds), ...dishIds];
  }, [dishes, recentMeals]);
  return useMemo(() => (query ? search(query, recentIds) : []), [query, recentIds, search]);
}
