import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { SearchField } from '@/components/base/SearchField';
import { Column } from '@/components/layout/Flex';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useSettledText } from '@/hooks/useSettledText';
import { FIELDS } from '@/rules/fields';
import type { MealAddition } from '@/types/entries';
import { summariseItems } from '@/utils/describeEntry';

import { FoodResults } from './FoodResults';

interface FoodSearchProps {
  /** Each new object replaces the search text and focuses the field. */
  prefill?: { text: string };
  error?: string;
  onSearchingChange?(isSearching: boolean): void;
  onSelect(addition: MealAddition): void;
}

/** Holds the search text itself, so that a keystroke does not re-render the rest of the form. */
export function FoodSearch({
  prefill,
  error,
  onSearchingChange,
  onSelect,
}: FoodSearchProps): ReactElement {
  const [text, setText] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const inputRef = useRef<TextInput>(null);
  const query = useSettledText(text).trim();
  const results = useFoodSearch(query);
  const lengthError = FIELDS.name.safeParse(text).error?.issues[0]?.message;

  const changeText = useCallback(
    (nextText: string) => {
      setText(nextText);
      setConfirmation('');
      onSearchingChange?.(nextText.trim() !== '');
    },
    [onSearchingChange]
  );

  const handleSelect = useCallback(
    (addition: MealAddition) => {
      onSelect(addition);
      changeText('');
      // The keyboard stays open for the next food, and may cover the rows just added.
      setConfirmation(`${summariseItems(addition.items)} added below.`);
    },
    [changeText, onSelect]
  );

  useEffect(() => {
    if (!prefill) return;
    changeText(prefill.text);
    inputRef.current?.focus();
  }, [changeText, prefill]);

  return (
    <Column gap="sm">
      <SearchField
        ref={inputRef}
        label="Search foods and dishes"
        value={text}
        hint={confirmation}
        onBlur={() => setConfirmation('')}
        error={lengthError ?? error}
        onChangeText={changeText}
      />
      {text !== '' && query !== '' && !lengthError && (
        <FoodResults query={query} results={results} onSelect={handleSelect} />
      )}
    </Column>
  );
}
