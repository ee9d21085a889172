import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import { Section } from '@/components/layout/Section';
import { useIsFirstSync } from '@/hooks/useHealth';
import { FirstSyncProgress } from '@/screens/healthSync/FirstSyncProgress';
import { HealthSyncRow } from '@/screens/healthSync/HealthSyncRow';
import { useSyncStatus } from '@/screens/healthSync/useSyncStatus';

const EXAMPLE_QUESTIONS = [
  {
    emblem: METRIC_EMBLEMS.sleep,
    title: 'Sleep',
    subtitle: 'Is your gut worse after a short night?',
  },
  {
    emblem: METRIC_EMBLEMS.steps,
    title: 'Steps and exercise',
    subtitle: 'Are active days better or worse?',
  },
  {
    emblem: METRIC_EMBLEMS.hr,
    title: 'Heart rate and variability',
    subtitle: 'Do symptoms come with signs of strain?',
  },
];

function SyncState(): ReactElement {
  const isFirstSync = useIsFirstSync();
  const syncStatus = useSyncStatus();
  if (isFirstSync) return <FirstSyncProgress />;
  if (!syncStatus) return <HealthSyncRow />;
  const { emblem, title, message, actions } = syncStatus;
  return (
    <BlankSlate emblem={emblem} title={title} message={message}>
      {actions.map((action, index) => (
        <Button key={index} {...action} variant={index === 0 ? 'primary' : 'text'} />
      ))}
    </BlankSlate>
  );
}

export function NoHealthData(): ReactElement {
  return (
    <>
      <SyncState />
      <Section title="What you can find out">
        {EXAMPLE_QUESTIONS.map((question) => (
          <ListRow key={question.title} {...question} />
        ))}
      </Section>
    </>
  );
}
