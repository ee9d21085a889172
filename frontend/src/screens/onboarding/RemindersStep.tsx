import type { ReactElement } from 'react';

import type { ListRowProps } from '@/components/base/ListRow';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { useRuntime } from '@/hooks/useRuntime';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepPage';

const REASONS: ListRowProps[] = [
  {
    emblem: { icon: 'moon-outline', tone: 'indigo' },
    title: 'An evening nudge',
    subtitle: 'At 20:00, only if nothing is logged that day',
  },
  {
    emblem: ENTRY_EMBLEMS.symptom,
    title: 'A timely check-in',
    subtitle: 'An hour before your symptoms usually come',
  },
  {
    emblem: ENTRY_EMBLEMS.supplement,
    title: 'Supplements and medicines',
    subtitle: 'At the times that you choose',
  },
];

export function RemindersStep({ onNext }: StepProps): ReactElement {
  const { reminders } = useRuntime();
  return (
    <PermissionStep
      emblem={{ icon: 'notifications-outline', tone: 'amber' }}
      title="A few gentle reminders"
      lead="They are discreet, and never name a symptom on your lock screen."
      reasons={REASONS}
      allowLabel="Allow notifications"
      withoutIt="Reminders stay off until you turn them on in Settings."
      ask={reminders.getState().turnOnAll}
      onNext={onNext}
    />
  );
}
