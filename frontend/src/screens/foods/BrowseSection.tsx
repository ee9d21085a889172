import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/base/Notice';
import { GROUP_DESCRIPTIONS } from '@/config/foods';
import { useFoods } from '@/hooks/useFoods';
import { filterResults, sortByLevel } from '@/rules/foodResults';
import { createFoodResult } from '@tumwell/common/foods/results';

import { CategoryGrid } from './CategoryGrid';
import { FilterBar, type FilterProps } from './FilterBar';
import { FoodList } from './FoodList';

const FILTER_DESCRIPTIONS = {
  ...GROUP_DESCRIPTIONS,
  low: 'Low at the serving shown. A larger portion may not be.',
};

/** Shows the categories, or every food that passes `filter`. */
export function BrowseSection({ filter, onChangeFilter }: FilterProps): ReactElement {
  const { foods, findFood } = useFoods();
  const results = useMemo(() => {
    if (filter === 'all') return [];
    return filterResults(sortByLevel(foods).map(createFoodResult), filter, findFood);
  }, [filter, findFood, foods]);
  const header = (
    <>
      <FilterBar filter={filter} onChangeFilter={onChangeFilter} />
      {filter !== 'all' && <Notice message={FILTER_DESCRIPTIONS[filter]} />}
    </>
  );
  return <FoodList results={results} header={header} emptyState={<CategoryGrid />} />;
}
