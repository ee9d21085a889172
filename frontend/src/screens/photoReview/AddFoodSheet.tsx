import { type ReactElement, useState } from 'react';
import type { TextInput } from 'react-native';

import { Sheet } from '@/components/base/Sheet';
import { FoodSearch } from '@/screens/mealForm/FoodSearch';
import type { MealItem } from '@/types/entries';

interface AddFoodSheetProps {
  onPick(items: MealItem[]): void;
  onClose(): void;
}

const NO_RECENT_FOODS: MealItem[] = [];

function focusInput(input: TextInput | null): void {
  input?.focus();
}

export function AddFoodSheet({ onPick, onClose }: AddFoodSheetProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <Sheet title="Add a food" onClose={onClose}>
      <FoodSearch
        text={text}
        recent={NO_RECENT_FOODS}
        inputRef={focusInput}
        onChangeText={setText}
        onPick={({ items }) => {
          onPick(items);
          onClose();
        }}
      />
    </Sheet>
  );
}
