import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { Field } from '@/components/base/Field';
import { Column } from '@/components/layout/Flex';
import { useLatest } from '@/hooks/useDiary';
import { usualItems, usualMeals } from '@/rules/habits';
import { hourOfDay } from '@/rules/moments';
import { BoundTextField } from '@/screens/entryForm/boundFields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { WhenField } from '@/screens/entryForm/WhenField';
import { CaptureButtons } from '@/screens/mealPhoto/CaptureButtons';
import { MealPhoto } from '@/screens/mealPhoto/MealPhoto';
import { space } from '@/theme';

import { FoodSearch } from './FoodSearch';
import { MealRow } from './MealRow';
import { ownName } from './mealValues';
import { Suggestions } from './Suggestions';
import { type MealFormParams, useMealForm } from './useMealForm';

const UNSELECTED_FOOD_MESSAGE = 'This is not in the meal yet. Pick it below, or clear the search.';

export function MealFormScreen({
  route: { params },
}: StaticScreenProps<MealFormParams>): ReactElement {
  const form = useMealForm(params);
  const { editor, control, items } = form;
  const latestMeals = useLatest('meal');
  const hour = hourOfDay(editor.time.resolve());
  const suggestedMeals = useMemo(() => usualMeals(latestMeals, hour), [latestMeals, hour]);
  const suggestedItems = useMemo(() => usualItems(latestMeals, hour), [latestMeals, hour]);

  const [isSearching, setSearching] = useState(false);
  const [isSaveBlocked, setSaveBlocked] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const searchOffsetY = useRef(0);
  const { height } = useWindowDimensions();

  // Scrolls the search field to the top, so that the keyboard does not cover its results.
  useEffect(() => {
    if (isSearching) scrollRef.current?.scrollTo({ y: searchOffsetY.current - space.sm });
    else setSaveBlocked(false);
  }, [isSearching]);

  // Saving with search text pending would silently drop the food that was typed.
  const save = isSearching ? () => setSaveBlocked(true) : editor.save;

  return (
    <EntryPage
      kind="meal"
      editor={{ ...editor, save }}
      hasTypedWork={form.isDirty || isSearching}
      scrollRef={scrollRef}
    >
      {form.photo && <MealPhoto {...form.photo} onRemove={form.removePhoto} />}
      <BoundTextField
        control={control}
        name="name"
        label="Name"
        placeholder={ownName(items) || 'Such as lunch'}
      />
      <WhenField time={editor.time} />
      <Column
        onLayout={(event) => (searchOffsetY.current = event.nativeEvent.layout.y)}
        style={isSearching && { minHeight: height / 2 }}
      >
        <Field label="Ingredients" error={form.itemsError}>
          <FoodSearch
            prefill={params.search}
            error={isSaveBlocked ? UNSELECTED_FOOD_MESSAGE : undefined}
            onSearchingChange={setSearching}
            onSelect={form.add}
          />
          {!isSearching && <CaptureButtons />}
        </Field>
        <Column style={isSearching && { display: 'none' }}>
          {editor.isNew && (
            <Suggestions
              recentMeals={suggestedMeals}
              recentItems={suggestedItems}
              items={items}
              onAdd={form.add}
              onRemove={form.removeItem}
            />
          )}
          <Column gap="sm">
            {form.rowKeys.map((key, index) => {
              const item = items[index];
              if (!item) return null;
              return (
                <MealRow
                  key={key}
                  control={control}
                  index={index}
                  item={item}
                  onRemove={form.removeItem}
                />
              );
            })}
          </Column>
        </Column>
      </Column>
    </EntryPage>
  );
}
