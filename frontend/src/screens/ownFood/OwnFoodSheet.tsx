import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { Button } from '@/components/base/Button';
import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { TextField } from '@/components/base/TextField';
import { Row } from '@/components/layout/Flex';
import { LEVEL_LABELS } from '@/config/labels';
import { SAVE_FAILED } from '@/config/messages';
import { useFoods } from '@/hooks/useFoods';
import { useTask } from '@/hooks/useTask';
import { ownFoodSchema } from '@/rules/ownFoods';
import { FODMAP_GROUPS, FODMAP_LEVELS } from '@tumwell/common/fodmap';
import { type Food, FOOD_TAGS } from '@tumwell/common/foods/types';

import { ChipChecklist } from './ChipChecklist';

interface OwnFoodSheetProps {
  /** The food to edit. Its name is fixed, because its id derives from it. Omit to add a food. */
  food?: Food;
  initialName?: string;
  onClose(): void;
}

export function OwnFoodSheet({ food, initialName = '', onClose }: OwnFoodSheetProps): ReactElement {
  const { findFood, saveOwnFood } = useFoods();
  const saving = useTask();
  const { control, handleSubmit, setError } = useForm<z.input<typeof ownFoodSchema>, unknown, Food>(
    {
      resolver: standardSchemaResolver(ownFoodSchema),
      defaultValues: food ?? { name: initialName, ownLevel: 'unknown', groups: [], tags: [] },
    }
  );
  const name = useController({ control, name: 'name' });
  const level = useController({ control, name: 'ownLevel' }).field;
  const groups = useController({ control, name: 'groups' }).field;
  const tags = useController({ control, name: 'tags' }).field;

  function saveFood(editedFood: Food): void {
    if (!food && findFood(editedFood.id)) {
      setError(
        'name',
        { message: 'You already have a food with this name.' },
        { shouldFocus: true }
      );
      return;
    }
    saving.start(() => saveOwnFood(editedFood).then(onClose));
  }

  const footer = (
    <>
      {!!saving.error && <Notice tone="red" message={SAVE_FAILED} />}
      <Button
        label="Save food"
        busy={saving.isRunning}
        onPress={() => void handleSubmit(saveFood)()}
      />
    </>
  );
  return (
    <Sheet title={food?.name ?? 'Add a food'} footer={footer} onClose={onClose}>
      {!food && (
        <TextField
          label="Food name"
          ref={name.field.ref}
          value={name.field.value}
          error={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
        />
      )}
      <Field label="FODMAP level" hint={food && 'Meals already saved keep the level they had.'}>
        <Row wrap>
          {FODMAP_LEVELS.map((option) => (
            <Chip
              key={option}
              label={LEVEL_LABELS[option]}
              checked={option === level.value}
              onPress={() => level.onChange(option)}
            />
          ))}
        </Row>
      </Field>
      <ChipChecklist
        label="FODMAP groups, if you know them"
        options={FODMAP_GROUPS}
        value={groups.value}
        onChange={groups.onChange}
      />
      <ChipChecklist
        label="Also worth noting"
        options={FOOD_TAGS}
        value={tags.value}
        onChange={tags.onChange}
      />
    </Sheet>
  );
}
