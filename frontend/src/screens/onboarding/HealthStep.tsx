import type { ReactElement } from 'react';

import type { ListRowProps } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { HEALTH_EMBLEM, METRIC_EMBLEMS } from '@/components/health/emblems';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { SyncStatusNotice } from '@/screens/healthSync/SyncStatusNotice';

import { PermissionStep } from './PermissionStep';
import type { StepProps } from './StepPage';

const REASONS: ListRowProps[] = [
  {
    emblem: METRIC_EMBLEMS.sleep,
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
  // After a denial, the user can still grant access in the health store and return to this step.
  const deniedNotice = useSettings().healthSync ? (
    <Notice tone="green" icon="checkmark-circle-outline" message="Health sync is on." />
  ) : (
    <SyncStatusNotice />
  );
  return (
    <PermissionStep
      emblem={HEALTH_EMBLEM}
      title="It is not always food"
      lead="With your phone’s health data, Tumwell can show whether your symptoms go with short nights or quiet days."
      reasons={REASONS}
      allowLabel="Allow health access"
      withoutIt="Body insights stay off until you turn on health sync in Settings."
      deniedNotice={deniedNotice}
      ask={health.getState().enableSync}
      onNext={onNext}
    />
  );
}
