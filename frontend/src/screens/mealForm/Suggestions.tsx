import type { ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Notice } from '@/components/base/Notice';
import { Row } from '@/components/layout/Flex';
import { Rail } from '@/components/layout/Rail';
import { ingredientKey } from '@/rules/mealItems';
import type { Meal, MealAddition, MealItem } from '@/types/entries';

import { repeatOf } from './mealValues';

interface SuggestionsProps {
  meals: Meal[];
  recent: MealItem[];
  /** What the meal holds already. */
  items: MealItem[];
  onAdd(addition: MealAddition): void;
  onRemove(index: number): void;
}

const FOODS_SHOWN = 8;
const MEALS_SHOWN = 12;

export function Suggestions({
  meals,
  recent,
  items,
  onAdd,
  onRemove,
}: SuggestionsProps): ReactElement {
  const keys = items.map(ingredientKey);
  const isEmpty = items.length === 0;
  return (
    <>
      {recent.length > 0 && (
        <Field label="Recent foods">
          <Row wrap>
            {recent.slice(0, FOODS_SHOWN).map((item) => {
              const index = keys.indexOf(ingredientKey(item));
              return (
                <Chip
                  key={ingredientKey(item)}
                  role="checkbox"
                  label={item.label}
                  checked={index >= 0}
                  onPress={() => (index >= 0 ? onRemove(index) : onAdd({ items: [item] }))}
                />
              );
            })}
          </Row>
        </Field>
      )}
      {isEmpty && meals.length > 0 && (
        <Field label="Or start from an earlier meal">
          <Rail>
            {meals.slice(0, MEALS_SHOWN).map((meal) => (
              <Chip
                key={meal.id}
                icon="repeat"
                label={meal.name}
                aria-label={`Start from ${meal.name}`}
                onPress={() => onAdd(repeatOf(meal))}
              />
            ))}
          </Rail>
        </Field>
      )}
      {isEmpty && meals.length === 0 && (
        <Notice
          icon="bulb-outline"
          tone="neutral"
          message="Search for a dish, such as lasagne, and it opens into its ingredients. Short of time? A name alone is enough."
        />
      )}
    </>
  );
}
