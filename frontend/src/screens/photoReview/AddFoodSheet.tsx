import type { ReactElement } from 'react';

import { Sheet } from '@/components/base/Sheet';
import { FoodSearch } from '@/screens/mealForm/FoodSearch';
import type { MealItem } from '@/types/entries';

interface AddFoodSheetProps {
  onPick(items: MealItem[]): void;
  onClose(): void;
}

const EMPTY_PREFILL = { text: '' };

export function AddFoodSheet({ onPick, onClose }: AddFoodSheetProps): ReactElement {
  return (
    <Sheet title="Add a food" onClose={onClose}>
      <FoodSearch
        prefill={EMPTY_PREFILL}
        onSelect={({ items }) => {
          onPick(items);
          onClose();
        }}
      />
    </Sheet>
  );
}
