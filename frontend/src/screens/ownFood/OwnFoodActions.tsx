import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ConfirmSheet } from '@/components/base/ConfirmSheet';
import { Notice } from '@/components/base/Notice';
import { Column } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useFoods } from '@/hooks/useFoods';
import { useStack } from '@/hooks/useStack';
import { useTask } from '@/hooks/useTask';
import type { Food } from '@tumwell/common/foods/types';

import { OwnFoodSheet } from './OwnFoodSheet';

interface OwnFoodActionsProps {
  food: Food;
}

export function OwnFoodActions({ food }: OwnFoodActionsProps): ReactElement {
  const stack = useStack();
  const { removeOwnFood } = useFoods();
  const removal = useTask();
  const [openSheet, setOpenSheet] = useState<'edit' | 'remove' | null>(null);

  function handleRemove(): void {
    setOpenSheet(null);
    removal.start(async () => {
      await removeOwnFood(food.id);
      stack.goBack();
    });
  }

  return (
    <Column gap="xs">
      {!!removal.error && <Notice tone="red" message={SAVE_FAILED} />}
      <Button
        label="Edit this food"
        icon="create-outline"
        variant="tinted"
        onPress={() => setOpenSheet('edit')}
      />
      <Button
        label="Remove from your foods"
        variant="dangerText"
        onPress={() => setOpenSheet('remove')}
      />
      {openSheet === 'edit' && <OwnFoodSheet food={food} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'remove' && (
        <ConfirmSheet
          title="Remove this food?"
          message="It will no longer come up in search. The meals that you logged it in keep it."
          confirmLabel="Remove"
          destructive
          onConfirm={handleRemove}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </Column>
  );
}
