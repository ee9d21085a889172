import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { type ScrollView, type TextInput, useWindowDimensions } from 'react-native';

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
import type { MealAddition } from '@/types/entries';

import { FoodSearch } from './FoodSearch';
import { MealRow } from './MealRow';
import { ownName } from './mealValues';
import { Suggestions } from './Suggestions';
import { type MealFormParams, useMealForm } from './useMealForm';

const UNPICKED_FOOD = 'This is not in the meal yet. Pick it below, or clear the search.';

export function MealFormScreen({
  route: { params },
}: StaticScreenProps<MealFormParams>): ReactElement {
  const meal = useMealForm(params);
  const { editor, control, items, add } = meal;
  const latest = useLatest('meal');
  const hour = hourOfDay(editor.time.resolve());
  const [meals, recent] = useMemo(
    () => [usualMeals(latest, hour), usualItems(latest, hour)],
    [latest, hour]
  );

  const [search, setSearch] = useState({ text: '', blockedSave: false });
  const isSearching = search.text.trim() !== '';
  const searchInput = useRef<TextInput>(null);
  const scroll = useRef<ScrollView>(null);
  const searchTop = useRef(0);
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (!params.search) return;
    setSearch({ text: params.search.text, blockedSave: false });
    searchInput.current?.focus();
  }, [params.search]);

  // Lifts the search field to the top, so that its results are not under the keyboard.
  useEffect(() => {
    if (isSearching) scroll.current?.scrollTo({ y: searchTop.current - space.sm });
  }, [isSearching]);

  const pick = useCallback(
    (addition: MealAddition) => {
      add(addition);
      setSearch({ text: '', blockedSave: false });
    },
    [add]
  );
  // Saving over a food that was typed but never picked would silently drop it.
  const save = isSearching ? () => setSearch({ ...search, blockedSave: true }) : editor.save;

  return (
    <EntryPage
      kind="meal"
      editor={{ ...editor, save }}
      hasTypedWork={meal.isDirty || isSearching}
      scrollRef={scroll}
    >
      {meal.photo && <MealPhoto {...meal.photo} onRemove={meal.removePhoto} />}
      <BoundTextField
        control={control}
        name="name"
        label="Name"
        placeholder={ownName(items) || 'Such as lunch'}
      />
      <WhenField time={editor.time} />
      <Column
        onLayout={(event) => (searchTop.current = event.nativeEvent.layout.y)}
        style={isSearching && { minHeight: height / 2 }}
      >
        <Field label="Ingredients" error={meal.itemsError}>
          <FoodSearch
            text={search.text}
            recent={recent}
            error={search.blockedSave ? UNPICKED_FOOD : undefined}
            inputRef={searchInput}
            onChangeText={(text) => setSearch({ text, blockedSave: false })}
            onPick={pick}
          />
          {!isSearching && <CaptureButtons />}
        </Field>
        <Column style={isSearching && { display: 'none' }}>
          {editor.isNew && (
            <Suggestions
              meals={meals}
              recent={recent}
              items={items}
              onAdd={add}
              onRemove={meal.removeItem}
            />
          )}
          {meal.rowKeys.map((key, index) => {
            const item = items[index];
            return (
              item && (
                <MealRow
                  key={key}
                  control={control}
                  index={index}
                  item={item}
                  onRemove={meal.removeItem}
                />
              )
            );
          })}
        </Column>
      </Column>
    </EntryPage>
  );
}
