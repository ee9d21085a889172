import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useStored } from '@/hooks/useStored';
import { ingredientKey } from '@/rules/mealItems';
import type { MealItem } from '@/types/entries';
import { summariseItems } from '@/utils/describeEntry';

interface DuplicateItemsNoticeProps {
  photoUri: string;
  items: MealItem[];
  onRemove(indexes: number[]): void;
}

/** Warns about `items` that the user added to the saved meal while the analysis was queued. */
export function DuplicateItemsNotice({
  photoUri,
  items,
  onRemove,
}: DuplicateItemsNoticeProps): ReactElement | null {
  const { data: meal } = useStored({
    key: ['mealWithPhoto', photoUri],
    topics: ['diary'],
    read: ({ assistant }) => assistant.photos.findMeal(photoUri),
  });
  const savedKeys = new Set(meal?.items.map(ingredientKey));
  const duplicates = items.filter((item) => savedKeys.has(ingredientKey(item)));
  if (duplicates.length === 0) return null;
  const removeDuplicates = (): void => onRemove(duplicates.map((item) => items.indexOf(item)));
  return (
    <Notice
      tone="amber"
      title="Already in this meal"
      message={`${summariseItems(duplicates)} would count twice.`}
      actions={[{ label: 'Leave out the repeats', onPress: removeDuplicates }]}
    />
  );
}
