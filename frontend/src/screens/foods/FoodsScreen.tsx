import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/base/SearchField';
import { Segments } from '@/components/base/Segments';
import { TabPage } from '@/components/layout/TabPage';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useSettledText } from '@/hooks/useSettledText';
import type { FoodFilter } from '@/rules/foodResults';
import { SCREEN_EDGE } from '@/theme';

import { AlcoholSection } from './AlcoholSection';
import { BrowseSection } from './BrowseSection';
import { OwnFoodsSection } from './OwnFoodsSection';
import { SearchSection } from './SearchSection';

const SECTIONS = [
  { value: 'browse', label: 'Browse' },
  { value: 'alcohol', label: 'Alcohol' },
  { value: 'own', label: 'Your foods' },
] as const;

type SectionName = (typeof SECTIONS)[number]['value'];

export function FoodsScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [section, setSection] = useState<SectionName>('browse');
  const [filter, setFilter] = useState<FoodFilter>('all');
  const query = useSettledText(searchText).trim();
  const matches = useFoodSearch(query);
  // Search covers all three sections, so it replaces them while there is a query.
  const visibleSection = query ? 'search' : section;

  return (
    <TabPage title="Foods" scrolls={false}>
      <SearchField
        label="Search foods and drinks"
        value={searchText}
        onChangeText={setSearchText}
      />
      {visibleSection !== 'search' && (
        <Segments<SectionName>
          label="Food lists"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      )}
      <View style={styles.list}>
        {visibleSection === 'search' && (
          <SearchSection
            query={query}
            matches={matches}
            filter={filter}
            onChangeFilter={setFilter}
          />
        )}
        {visibleSection === 'browse' && (
          <BrowseSection filter={filter} onChangeFilter={setFilter} />
        )}
        {visibleSection === 'alcohol' && <AlcoholSection />}
        {visibleSection === 'own' && <OwnFoodsSection />}
      </View>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SCREEN_EDGE },
});
