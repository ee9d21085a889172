import type { ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { symptomsKnown } from '@/rules/diaryDays';
import type { DiaryDay } from '@/types/diary';

interface NoSymptomsChipProps {
  day: DiaryDay;
}

export function NoSymptomsChip({ day }: NoSymptomsChipProps): ReactElement | null {
  const { markNoSymptoms } = useDiaryActions();
  if (symptomsKnown(day) && !day.noSymptoms) return null;
  return (
    <Chip
      role="checkbox"
      icon="checkmark"
      label="No symptoms"
      checked={day.noSymptoms}
      onPress={() => markNoSymptoms(day.day, !day.noSymptoms)}
    />
  );
}
