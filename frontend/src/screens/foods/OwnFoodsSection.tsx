import { type ReactElement, useMemo, useState } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { CATEGORY_EMBLEMS } from '@/components/food/categoryEmblems';
import { useFoods } from '@/hooks/useFoods';
import { OwnFoodSheet } from '@/screens/ownFood/OwnFoodSheet';
import { createFoodResult, sortByName } from '@tumwell/common/foods/results';

import { FoodList } from './FoodList';

export function OwnFoodsSection(): ReactElement {
  const { foods } = useFoods();
  const [isAdding, setAdding] = useState(false);
  const results = useMemo(
    () => sortByName(foods.filter((food) => food.category === 'own').map(createFoodResult)),
    [foods]
  );
  const addButton = (
    <Button label="Add a food" icon="add" variant="tinted" onPress={() => setAdding(true)} />
  );
  const emptyState = (
    <BlankSlate
      emblem={CATEGORY_EMBLEMS.own}
      title="No foods of your own yet"
      message="Anything you log that is not in our list is kept here, ready for next time."
    >
      {addButton}
    </BlankSlate>
  );
  return (
    <>
      <FoodList
        results={results}
        header={results.length > 0 ? addButton : undefined}
        emptyState={emptyState}
      />
      {isAdding && <OwnFoodSheet onClose={() => setAdding(false)} />}
    </>
  );
}
