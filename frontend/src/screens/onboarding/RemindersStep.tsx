import type { ReactElement } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { REMINDER_ROWS, REMINDERS_EMBLEM } from '@/screens/reminders/kinds';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepPage';

export function RemindersStep({ onNext }: StepProps): ReactElement {
  const { reminders } = useRuntime();
  return (
    <PermissionStep
      emblem={REMINDERS_EMBLEM}
      title="A few gentle reminders"
      lead="They are discreet, and never name a symptom on your lock screen."
      reasons={Object.values(REMINDER_ROWS)}
      allowLabel="Allow notifications"
      withoutIt="Reminders stay off until you turn them on in Settings."
      ask={reminders.getState().turnOnAll}
      onNext={onNext}
    />
  );
}
