import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Loaded } from '@/components/base/Loaded';
import { SearchField } from '@/components/base/SearchField';
import { useFoods } from '@/hooks/useFoods';
import { useSettledText } from '@/hooks/useSettledText';
import { useTriggers } from '@/hooks/useTriggers';
import type { Challenge } from '@/types/program';

import { IngredientResults } from './IngredientResults';
import { IngredientSuggestions } from './IngredientSuggestions';
import { MethodHero } from './MethodHero';
import { PastChallenges } from './PastChallenges';
import { PlanSheet } from './PlanSheet';
import type { Ingredient } from './useChallengeFood';

interface IngredientPickerProps {
  challenges: Challenge[];
  /** The ingredient whose plan sheet is open. */
  selectedId?: string;
  onSelect(ingredientId: string | undefined): void;
}

export function IngredientPicker({
  challenges,
  selectedId,
  onSelect,
}: IngredientPickerProps): ReactElement {
  const { findFood } = useFoods();
  const triggers = useTriggers();
  const [searchText, setSearchText] = useState('');
  const query = useSettledText(searchText).trim();

  function findIngredient(ingredientId: string): Ingredient | undefined {
    const candidates = triggers.data?.candidates ?? [];
    const match =
      findFood(ingredientId) ??
      candidates.find((candidate) => candidate.ingredientId === ingredientId);
    return match && { ingredientId, label: match.name };
  }

  function handleSelect(ingredientId: string): void {
    Keyboard.dismiss();
    onSelect(ingredientId);
  }

  const selectedIngredient = selectedId ? findIngredient(selectedId) : undefined;
  const listProps = { challenges, onSelect: handleSelect };
  return (
    <>
      {/* First on the page, so that the field and its results stay above the keyboard. */}
      <SearchField
        label="Search for a food to test"
        value={searchText}
        onChangeText={setSearchText}
      />
      {query === '' ? (
        <>
          <MethodHero />
          <Loaded query={triggers}>
            {({ candidates }) => <IngredientSuggestions candidates={candidates} {...listProps} />}
          </Loaded>
          <PastChallenges challenges={challenges} />
        </>
      ) : (
        <IngredientResults query={query} {...listProps} />
      )}
      {selectedIngredient && (
        <PlanSheet ingredient={selectedIngredient} onClose={() => onSelect(undefined)} />
      )}
    </>
  );
}
