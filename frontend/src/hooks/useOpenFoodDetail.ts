import { useCallback } from 'react';

import type { SearchResult } from '@tumwell/common/foods/types';

import { useStack } from './useStack';

/** The callback pushes a new screen, so that Back from a swap returns to the original food. */
export function useOpenFoodDetail(): (result: SearchResult) => void {
  const stack = useStack();
  return useCallback(
    (result) => {
      if (result.kind === 'food') stack.push('FoodDetail', { foodId: result.food.id });
      else stack.push('DishDetail', { dish: result.dish });
    },
    [stack]
  );
}
