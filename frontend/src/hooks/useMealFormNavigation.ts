import type { MealAddition } from '@/types/entries';
import type { Moment } from '@/types/time';

import { useStack } from './useStack';

interface MealFormNavigation {
  /** `at` sets the meal's time only when no form is open and a new one is created. */
  addToMeal(addition: MealAddition, at?: Moment): void;
  openFoodSearch(): void;
}

/** Returns to the open meal form, or replaces the current screen with a new one. */
export function useMealFormNavigation(): MealFormNavigation {
  const stack = useStack();
  return {
    addToMeal(addition, at) {
      // The second tap of a double tap arrives after this screen has lost focus.
      if (stack.isFocused()) stack.popTo('MealForm', { addition, at }, { merge: true });
    },
    openFoodSearch: () => stack.popTo('MealForm', { search: { text: '' } }, { merge: true }),
  };
}
