import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { useFoods } from '@/hooks/useFoods';
import {
  liveItems,
  mealSchema,
  type MealValues,
  rowOf,
  valuesOf,
} from '@/screens/mealForm/mealValues';
import type { MealControl } from '@/screens/mealForm/useMealForm';
import type { EntryDetails, MealItem } from '@/types/entries';

interface ReviewList {
  control: MealControl;
  items: MealItem[];
  /** Stable keys, in the order of `items`. */
  rowKeys: string[];
  addItems(items: MealItem[]): void;
  removeItems(index: number | number[]): void;
  /** Returns whether every amount is valid, and shows an error on each row that is not. */
  validateAmounts(): Promise<boolean>;
}

/** Holds an editable copy of `initialItems`, validated with the meal form's schema. */
export function useReviewList(initialItems: MealItem[]): ReviewList {
  const { findFood } = useFoods();
  const { control, trigger } = useForm<MealValues, unknown, EntryDetails>({
    mode: 'onChange',
    resolver: standardSchemaResolver(mealSchema(findFood)),
    defaultValues: { ...valuesOf(), rows: initialItems.map(rowOf) },
  });
  const { fields, prepend, remove } = useFieldArray({ control, name: 'rows' });
  return {
    control,
    items: liveItems(useWatch({ control, name: 'rows' }), findFood),
    rowKeys: fields.map((field) => field.id),
    addItems: (items) => prepend(items.map(rowOf), { shouldFocus: false }),
    removeItems: remove,
    validateAmounts: () => trigger('rows'),
  };
}
