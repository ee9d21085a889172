import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/base/Notice';
import { ALCOHOL_WARNING } from '@/config/foods';
import { useFoods } from '@/hooks/useFoods';
import { createFoodResult } from '@tumwell/common/foods/results';

import { FoodList } from './FoodList';

export function AlcoholSection(): ReactElement {
  const { foods } = useFoods();
  const results = useMemo(
    () => foods.filter((food) => food.isAlcohol).map(createFoodResult),
    [foods]
  );
  return (
    <FoodList
      results={results}
      rowVariant="alcohol"
      header={<Notice tone="amber" message={ALCOHOL_WARNING} />}
    />
  );
}
