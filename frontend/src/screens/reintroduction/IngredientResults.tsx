import { type ReactElement, useMemo } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Column } from '@/components/layout/Flex';
import { useFoods } from '@/hooks/useFoods';

import { type IngredientListProps, IngredientRow } from './IngredientRow';

interface IngredientResultsProps extends IngredientListProps {
  query: string;
}

const MAX_RESULT_COUNT = 8;

/** Search results without dishes, because a challenge tests a single ingredient. */
export function IngredientResults({ query, ...listProps }: IngredientResultsProps): ReactElement {
  const foods = useFoods();
  const results = useMemo(
    () => foods.search(query).filter((result) => result.kind === 'food'),
    [foods, query]
  );

  if (results.length === 0) {
    return (
      <BlankSlate
        emblem={{ icon: 'search-outline', tone: 'blue' }}
        title="No such food yet"
        message="Try a single ingredient. A food of your own appears here once you have added it to a meal."
      />
    );
  }
  return (
    <Column gap="sm">
      {results.slice(0, MAX_RESULT_COUNT).map(({ food }) => (
        <IngredientRow key={food.id} ingredientId={food.id} label={food.name} {...listProps} />
      ))}
    </Column>
  );
}
