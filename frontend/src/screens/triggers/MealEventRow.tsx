import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/base/ListRow';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { dayOf } from '@/rules/days';
import type { Meal } from '@/types/entries';
import { describeEntry } from '@/utils/describeEntry';
import { formatRelativeDay, formatTime } from '@/utils/format';

interface MealEventRowProps extends Pick<ListRowProps, 'emblem' | 'children'> {
  meal: Meal;
}

/** Shows the name, day and time of `meal`, and opens it for editing. */
export function MealEventRow({ meal, ...rowProps }: MealEventRowProps): ReactElement {
  const entryForms = useOpenEntryForm();
  const { dayStartHour, volumeUnit } = useSettings();
  const day = formatRelativeDay(dayOf(meal.at, dayStartHour), useToday());
  return (
    <ListRow
      {...rowProps}
      title={describeEntry(meal, volumeUnit).title}
      subtitle={`${day} · ${formatTime(meal.at)}`}
      onPress={() => entryForms.edit(meal)}
    />
  );
}
