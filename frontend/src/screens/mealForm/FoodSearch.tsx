import { type ReactElement, type Ref, useMemo, useState } from 'react';
import type { TextInput } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { SearchField } from '@/components/base/SearchField';
import { Column } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useFoods } from '@/hooks/useFoods';
import { useSettledText } from '@/hooks/useSettledText';
import { FIELDS } from '@/rules/fields';
import { itemOf } from '@/rules/mealItems';
import type { MealAddition, MealItem } from '@/types/entries';

import { FoodResults } from './FoodResults';

interface FoodSearchProps {
  text: string;
  recent: MealItem[];
  error?: string;
  inputRef: Ref<TextInput>;
  onChangeText(text: string): void;
  onPick(addition: MealAddition): void;
}

const RESULTS_SHOWN = 6;

export function FoodSearch({
  text,
  recent,
  error,
  inputRef,
  onPick,
  ...input
}: FoodSearchProps): ReactElement {
  const foods = useFoods();
  const [hasFailed, setFailed] = useState(false);
  const query = useSettledText(text).trim();
  const results = useMemo(() => {
    const recentIds = recent.flatMap((item) => item.ingredientId ?? []);
    return query ? foods.search(query, recentIds).slice(0, RESULTS_SHOWN) : [];
  }, [foods, query, recent]);

  const typed = FIELDS.name.safeParse(text);
  const name = typed.data ?? '';
  const isListed = results.some(
    (result) => result.kind === 'food' && result.food.name.toLowerCase() === name.toLowerCase()
  );

  function addOwnFood(): void {
    setFailed(false);
    foods.addOwnFood(name).then(
      (food) => onPick({ items: [itemOf(food)] }),
      () => setFailed(true)
    );
  }

  return (
    <Column gap="sm">
      <SearchField
        {...input}
        ref={inputRef}
        label="Search foods and dishes"
        value={text}
        error={hasFailed ? SAVE_FAILED : (typed.error?.issues[0]?.message ?? error)}
      />
      {name !== '' && query !== '' && (
        <Column gap="xs">
          <FoodResults results={results} onPick={onPick} />
          {!isListed && (
            <ListRow
              emblem={{ icon: 'add', tone: 'blue' }}
              title={`Add “${name}”`}
              subtitle="As a food of your own, kept for next time"
              onPress={addOwnFood}
            />
          )}
        </Column>
      )}
    </Column>
  );
}
