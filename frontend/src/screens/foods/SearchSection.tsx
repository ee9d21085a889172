import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { useFoods } from '@/hooks/useFoods';
import { filterResults } from '@/rules/foodResults';
import { OwnFoodSheet } from '@/screens/ownFood/OwnFoodSheet';
import type { SearchResult } from '@tumwell/common/foods/types';

import { FilterBar, type FilterProps } from './FilterBar';
import { FoodList } from './FoodList';
import { NoFilterMatches } from './NoFilterMatches';

interface SearchSectionProps extends FilterProps {
  query: string;
  matches: SearchResult[];
}

export const SearchSection = memo(function SearchSection({
  query,
  matches,
  filter,
  onChangeFilter,
}: SearchSectionProps): ReactElement {
  const { findFood } = useFoods();
  const [isAdding, setAdding] = useState(false);
  const listRef = useRef<FlatList<SearchResult>>(null);
  const results = useMemo(
    () => filterResults(matches, filter, findFood),
    [filter, findFood, matches]
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const emptyState =
    matches.length > 0 ? (
      <NoFilterMatches onClearFilter={() => onChangeFilter('all')} />
    ) : (
      <BlankSlate
        emblem={{ icon: 'search-outline', tone: 'blue' }}
        title="No food by that name"
        message="Try its main ingredient, or keep it as a food of your own."
      >
        <Button label="Add as your own food" variant="tinted" onPress={() => setAdding(true)} />
      </BlankSlate>
    );
  return (
    <>
      <FoodList
        ref={listRef}
        results={results}
        rowVariant="compact"
        header={<FilterBar filter={filter} onChangeFilter={onChangeFilter} />}
        emptyState={emptyState}
      />
      {isAdding && <OwnFoodSheet initialName={query} onClose={() => setAdding(false)} />}
    </>
  );
});
