import type { ReactElement } from 'react';

import type { ListRowProps } from '@/components/base/ListRow';
import { useRuntime } from '@/hooks/useRuntime';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepPage';

const REASONS: ListRowProps[] = [
  {
    emblem: { icon: 'moon-outline', tone: 'indigo' },
    title: 'Five measures',
    subtitle: 'Sleep, steps, exercise, heart rate and heart rate variability',
  },
  {
    emblem: { icon: 'eye-outline', tone: 'green' },
    title: 'Read only',
    subtitle: 'Tumwell never changes your health data',
  },
];

export function HealthStep({ onNext }: StepProps): ReactElement {
  const { health } = useRuntime();
  return (
    <PermissionStep
      emblem={{ icon: 'heart-outline', tone: 'red' }}
      title="It is not always food"
      lead="With your phone’s health data, Tumwell can show whether your symptoms go with short nights or quiet days."
      reasons={REASONS}
      allowLabel="Allow health access"
      withoutIt="Body insights stay off until you turn on health sync in Settings."
      ask={health.getState().turnOn}
      onNext={onNext}
    />
  );
}
