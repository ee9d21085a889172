import { useCallback, useEffect, useMemo } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';

import { useFoods } from '@/hooks/useFoods';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { type EntryEditor, useEntryForm } from '@/screens/entryForm/useEntryForm';
import type { EntryDetails, Meal, MealAddition, MealItem } from '@/types/entries';

import { liveItems, mealSchema, type MealValues, rowOf, valuesOf } from './mealValues';

export type MealFormParams = EntryFormParams<Meal> & {
  /** Each new value is added to the meal once. */
  addition?: MealAddition;
  /** Each new value puts its text in the search field, and the cursor after it. */
  search?: { text: string };
};

export type MealControl = Control<MealValues, unknown, EntryDetails>;

interface MealForm {
  editor: EntryEditor;
  control: MealControl;
  items: MealItem[];
  /** Stable keys, in the order of `items`. */
  rowKeys: string[];
  photo: MealValues['photo'];
  itemsError?: string;
  isDirty: boolean;
  add(addition: MealAddition): void;
  removeItem(index: number): void;
  removePhoto(): void;
}

const CHANGED = { shouldDirty: true };

export function useMealForm(params: MealFormParams): MealForm {
  const { findFood } = useFoods();
  const schema = useMemo(() => mealSchema(findFood), [findFood]);
  const { form, editor } = useEntryForm({ params, schema, defaultValues: valuesOf(params.entry) });
  const { control, getValues, setValue, clearErrors } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'rows' });
  const [rows, photo] = useWatch({ control, name: ['rows', 'photo'] });
  const { isDirty, errors } = useFormState({ control });

  const add = useCallback(
    ({ name, items, source, photoUri, inflammatoryScore }: MealAddition) => {
      if (name && !getValues('name')) setValue('name', name, CHANGED);
      if (source) setValue('source', source, CHANGED);
      if (photoUri) setValue('photo', { photoUri, inflammatoryScore }, CHANGED);
      append(items.map(rowOf), { shouldFocus: false });
      clearErrors('name');
    },
    [append, clearErrors, getValues, setValue]
  );

  useEffect(() => {
    if (params.addition) add(params.addition);
  }, [add, params.addition]);

  return {
    editor,
    control,
    items: liveItems(rows, findFood),
    rowKeys: fields.map((field) => field.id),
    photo,
    itemsError: (errors.rows?.root ?? errors.rows)?.message,
    isDirty,
    add,
    removeItem: remove,
    removePhoto: () => setValue('photo', null, CHANGED),
  };
}
