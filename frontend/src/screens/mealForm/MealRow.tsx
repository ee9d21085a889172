import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { ItemEditor } from '@/components/food/ItemEditor';
import { useFoods, useItemCautions } from '@/hooks/useFoods';
import { OwnFoodSheet } from '@/screens/ownFood/OwnFoodSheet';
import type { MealItem } from '@/types/entries';

import type { MealControl } from './useMealForm';

interface MealRowProps {
  control: MealControl;
  index: number;
  item: MealItem;
  onRemove(index: number): void;
}

export function MealRow({ control, index, item, onRemove }: MealRowProps): ReactElement {
  const food = useFoods().findFood(item.ingredientId ?? '');
  const getCautions = useItemCautions();
  const { field, fieldState } = useController({ control, name: `rows.${index}.grams` });
  const [isEditingFood, setEditingFood] = useState(false);
  const editAction = {
    label: item.level === 'unknown' ? 'Set level' : 'Change level',
    onPress: () => setEditingFood(true),
  };
  return (
    <>
      <ItemEditor
        item={item}
        serving={food?.serving}
        cautions={getCautions(item)}
        gramsText={field.value}
        gramsRef={field.ref}
        error={fieldState.error?.message}
        action={food?.category === 'own' ? editAction : undefined}
        onChangeGrams={field.onChange}
        onRemove={() => onRemove(index)}
      />
      {isEditingFood && <OwnFoodSheet food={food} onClose={() => setEditingFood(false)} />}
    </>
  );
}
