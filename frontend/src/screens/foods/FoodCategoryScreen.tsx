import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { type BrowseCategory, CATEGORY_LABELS } from '@/config/foods';
import { useFoods } from '@/hooks/useFoods';
import { filterResults, type FoodFilter } from '@/rules/foodResults';
import { SCREEN_EDGE, space } from '@/theme';
import { createDishResult, createFoodResult, sortByName } from '@tumwell/common/foods/results';

import { FilterBar } from './FilterBar';
import { FoodList } from './FoodList';
import { NoFilterMatches } from './NoFilterMatches';

export function FoodCategoryScreen({
  route,
}: StaticScreenProps<{ category: BrowseCategory }>): ReactElement {
  const { category } = route.params;
  const { foods, dishes, findFood } = useFoods();
  const [filter, setFilter] = useState<FoodFilter>('all');
  const results = useMemo(() => {
    const categoryResults =
      category === 'dishes'
        ? dishes.map(createDishResult)
        : foods.filter((food) => food.category === category).map(createFoodResult);
    return sortByName(filterResults(categoryResults, filter, findFood));
  }, [category, dishes, filter, findFood, foods]);

  return (
    <Page title={CATEGORY_LABELS[category]} scrolls={false}>
      <View style={styles.filters}>
        <FilterBar filter={filter} onChangeFilter={setFilter} />
      </View>
      <FoodList
        key={filter}
        results={results}
        emptyState={<NoFilterMatches onClearFilter={() => setFilter('all')} />}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_EDGE, paddingTop: space.md },
});
