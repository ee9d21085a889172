import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { findSuspects } from '@/rules/reintroduction/suspects';
import type { TriggerCandidate } from '@/types/triggers';
import { findFoodByName } from '@tumwell/common/foods/table';

import { describeSuspect } from './challengeText';
import { type IngredientListProps, IngredientRow } from './IngredientRow';

interface IngredientSuggestionsProps extends IngredientListProps {
  candidates: TriggerCandidate[];
}

/** One representative food for each of the five FODMAP groups. */
const STARTER_FOOD_NAMES = ['milk', 'honey', 'garlic', 'chickpeas', 'avocado'];

export function IngredientSuggestions({
  candidates,
  ...listProps
}: IngredientSuggestionsProps): ReactElement {
  const suspects = findSuspects(candidates, listProps.challenges);
  const suspectIds = suspects.map((suspect) => suspect.ingredientId);
  const starterFoods = STARTER_FOOD_NAMES.map((name) => findFoodByName(name))
    .filter((food) => food !== undefined)
    .filter((food) => !suspectIds.includes(food.id));
  return (
    <>
      {suspects.length > 0 && (
        <Section title="Your suspects">
          {suspects.map((suspect) => (
            <IngredientRow
              key={suspect.ingredientId}
              ingredientId={suspect.ingredientId}
              label={suspect.name}
              subtitle={describeSuspect(suspect)}
              {...listProps}
            />
          ))}
        </Section>
      )}
      {starterFoods.length > 0 && (
        <Section title="Common first tests">
          {starterFoods.map((food) => (
            <IngredientRow key={food.id} ingredientId={food.id} label={food.name} {...listProps} />
          ))}
        </Section>
      )}
    </>
  );
}
