import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ItemEditor } from '@/components/food/ItemEditor';
import { useFoods, useItemCautions } from '@/hooks/useFoods';
import type { MealItem } from '@/types/entries';

import type { MealControl } from './useMealForm';

interface MealRowProps {
  control: MealControl;
  index: number;
  item: MealItem;
  onRemove(index: number): void;
}

export function MealRow({ control, index, item, onRemove }: MealRowProps): ReactElement {
  const { findFood } = useFoods();
  const cautionsOf = useItemCautions();
  const { field, fieldState } = useController({ control, name: `rows.${index}.grams` });
  return (
    <ItemEditor
      item={item}
      serving={findFood(item.ingredientId ?? '')?.serving}
      cautions={cautionsOf(item)}
      gramsText={field.value}
      gramsRef={field.ref}
      error={fieldState.error?.message}
      onChangeGrams={field.onChange}
      onRemove={() => onRemove(index)}
    />
  );
}
