import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useDay } from '@/hooks/useDiary';
import { useDiaryActions } from '@/hooks/useDiaryActions';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { shiftDay } from '@/rules/days';
import { hasMeal, symptomsKnown } from '@/rules/diaryDays';

export function YesterdayQuestion(): ReactElement | null {
  const yesterday = shiftDay(useToday(), -1);
  const { data: day } = useDay(yesterday);
  const { symptomsAskedForDay } = useSettings();
  const changeSettings = useChangeSettings();
  const { markNoSymptoms } = useDiaryActions();
  const { add } = useOpenEntryForm();

  if (!day || !hasMeal(day) || symptomsKnown(day) || symptomsAskedForDay === yesterday) return null;
  return (
    <Notice
      icon="help-circle-outline"
      tone="teal"
      title="Any symptoms yesterday?"
      message="You logged meals, but not how you felt."
      actions={[
        { label: 'None', onPress: () => markNoSymptoms(yesterday, true) },
        { label: 'Yes, add one', onPress: () => add('symptom', yesterday) },
        { label: 'Skip', onPress: () => void changeSettings({ symptomsAskedForDay: yesterday }) },
      ]}
    />
  );
}
