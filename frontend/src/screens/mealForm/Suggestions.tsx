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
  recentMeals: Meal[];
  recentItems: MealItem[];
  /** The items already in the form. */
  items: MealItem[];
  onAdd(addition: MealAddition): void;
  onRemove(index: number): void;
}

const MAX_FOOD_COUNT = 8;
const MAX_MEAL_COUNT = 12;

export function Suggestions({
  recentMeals,
  recentItems,
  items,
  onAdd,
  onRemove,
}: SuggestionsProps): ReactElement {
  const suggestedItems = recentItems.slice(0, MAX_FOOD_COUNT);
  const suggestedKeys = suggestedItems.map(ingredientKey);
  const itemKeys = items.map(ingredientKey);
  const isEmpty = items.length === 0;
  // The chips keep their positions while they are the only source of items. After that they
  // collapse into one line, which leaves room for the item rows.
  const isCollapsed = itemKeys.some((key) => !suggestedKeys.includes(key));

  const foodChips = suggestedItems.map((item) => {
    const index = itemKeys.indexOf(ingredientKey(item));
    return (
      <Chip
        key={ingredientKey(item)}
        role="checkbox"
        label={item.label}
        checked={index >= 0}
        onPress={() => (index >= 0 ? onRemove(index) : onAdd({ items: [item] }))}
      />
    );
  });
  return (
    <>
      {foodChips.length > 0 && (
        <Field label="Recent foods">
          {isCollapsed ? <Rail>{foodChips}</Rail> : <Row wrap>{foodChips}</Row>}
        </Field>
      )}
      {isEmpty && recentMeals.length > 0 && (
        <Field label="Or start from an earlier meal">
          <Rail>
            {recentMeals.slice(0, MAX_MEAL_COUNT).map((meal) => (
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
      {isEmpty && recentMeals.length === 0 && (
        <Notice
          icon="bulb-outline"
          tone="neutral"
          message="Search for a dish, such as lasagne, and it opens into its ingredients. Short of time? A name alone is enough."
        />
      )}
    </>
  );
}
