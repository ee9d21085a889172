import { memo, type ReactElement, useCallback } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { FoodRow } from '@/components/food/FoodRow';
import { Column } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useFoods } from '@/hooks/useFoods';
import { useSettings } from '@/hooks/useSettings';
import { useTask } from '@/hooks/useTask';
import { createMealAddition } from '@/rules/foodResults';
import { itemOf } from '@/rules/mealItems';
import { getQueryGrams } from '@/rules/servings';
import type { MealAddition } from '@/types/entries';
import { nameKey } from '@tumwell/common/foods/nameKey';
import { getFoodOrDish } from '@tumwell/common/foods/results';
import type { SearchResult } from '@tumwell/common/foods/types';

interface FoodResultsProps {
  query: string;
  results: SearchResult[];
  onSelect(addition: MealAddition): void;
}

const MAX_RESULT_COUNT = 6;

export const FoodResults = memo(function FoodResults({
  query,
  results,
  onSelect,
}: FoodResultsProps): ReactElement {
  const { addOwnFood, findFood } = useFoods();
  const { conditions } = useSettings();
  const adding = useTask();
  const visibleResults = results.slice(0, MAX_RESULT_COUNT);
  const hasExactName = visibleResults.some(
    (result) => nameKey(getFoodOrDish(result).name) === nameKey(query)
  );

  const handleSelect = useCallback(
    (result: SearchResult, grams?: number) => onSelect(createMealAddition(result, findFood, grams)),
    [findFood, onSelect]
  );

  function handleAddOwnFood(): void {
    adding.start(async () => onSelect({ items: [itemOf(await addOwnFood(query))] }));
  }

  return (
    <Column gap="xs">
      {visibleResults.map((result, index) => (
        // Index keys let a keystroke update the mounted rows instead of remounting them.
        <FoodRow
          key={index}
          variant="compact"
          result={result}
          grams={result.kind === 'food' ? getQueryGrams(query, result.food.serving) : undefined}
          conditions={conditions}
          findFood={findFood}
          onPress={handleSelect}
        />
      ))}
      {!hasExactName && (
        <ListRow
          emblem={{ icon: 'add', tone: 'blue' }}
          title={`Add “${query}”`}
          subtitle="As a food of your own, kept for next time"
          onPress={handleAddOwnFood}
        />
      )}
      {!!adding.error && <Notice tone="red" message={SAVE_FAILED} />}
    </Column>
  );
});
