import { memo, type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/base/Chip';
import { useLatest } from '@/hooks/useDiary';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useFoods } from '@/hooks/useFoods';
import { useStack } from '@/hooks/useStack';
import { usualMeals } from '@/rules/habits';
import { rateItems } from '@/rules/mealItems';
import { repeatOf } from '@/screens/mealForm/mealValues';
import type { Meal } from '@/types/entries';

const MAX_SUGGESTED_MEALS = 4;

const RepeatMealChip = memo(function RepeatMealChip({ meal }: { meal: Meal }): ReactElement {
  const stack = useStack();
  const { logNow } = useDiaryActions();
  const { findFood } = useFoods();
  const { name, items } = meal;
  return (
    <Chip
      icon="repeat"
      label={name}
      aria-label={`Repeat ${name}`}
      accessibilityHint="Hold to change it first"
      onPress={() =>
        logNow({ kind: 'meal', name, items: rateItems(items, findFood), source: 'manual' })
      }
      onLongPress={() => stack.navigate('MealForm', { addition: repeatOf({ name, items }) })}
    />
  );
});

export function RepeatMealChips({ hour }: { hour: number }): ReactElement[] {
  const meals = useLatest('meal');
  const suggestedMeals = useMemo(
    () => usualMeals(meals, hour).slice(0, MAX_SUGGESTED_MEALS),
    [meals, hour]
  );
  return suggestedMeals.map((meal) => <RepeatMealChip key={meal.name} meal={meal} />);
}
