import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import { Section } from '@/components/layout/Section';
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

export function NoHealthData(): ReactElement {
  const syncStatus = useSyncStatus();
  return (
    <>
      {syncStatus ? (
        <BlankSlate
          emblem={syncStatus.emblem}
          title={syncStatus.title}
          message={syncStatus.message}
        >
          {syncStatus.actions.map((action, index) => (
            <Button key={index} {...action} variant={index === 0 ? 'primary' : 'text'} />
          ))}
        </BlankSlate>
      ) : (
        <HealthSyncRow />
      )}
      <Section title="What you can find out">
        {EXAMPLE_QUESTIONS.map((question) => (
          <ListRow key={question.title} {...question} />
        ))}
      </Section>
    </>
  );
}
