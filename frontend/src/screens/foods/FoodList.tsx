import { type ReactElement, useCallback, type Ref } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { FoodRow, type FoodRowVariant } from '@/components/food/FoodRow';
import { TAB_PAGE_END } from '@/components/layout/TabPage';
import { useFoods } from '@/hooks/useFoods';
import { useOpenFoodDetail } from '@/hooks/useOpenFoodDetail';
import { useSettings } from '@/hooks/useSettings';
import { SCREEN_EDGE, space } from '@/theme';
import type { SearchResult } from '@tumwell/common/foods/types';

interface FoodListProps {
  results: SearchResult[];
  rowVariant?: FoodRowVariant;
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlatList<SearchResult>>;
}

/** Index keys let a keystroke update the mounted rows instead of remounting them. */
function getRowKey(_result: SearchResult, index: number): string {
  return String(index);
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised list whose rows open their detail screen. */
export function FoodList({
  results,
  rowVariant,
  header,
  emptyState,
  ref,
}: FoodListProps): ReactElement {
  const { findFood } = useFoods();
  const { conditions } = useSettings();
  const openDetail = useOpenFoodDetail();
  const renderRow = useCallback<ListRenderItem<SearchResult>>(
    ({ item }) => (
      <FoodRow
        result={item}
        variant={rowVariant}
        conditions={conditions}
        findFood={findFood}
        onPress={openDetail}
      />
    ),
    [conditions, findFood, openDetail, rowVariant]
  );
  return (
    <FlatList
      ref={ref}
      data={results}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      initialNumToRender={8}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_EDGE, paddingBottom: TAB_PAGE_END },
  header: { gap: space.md, marginBottom: space.md },
  separator: { height: space.sm },
});
