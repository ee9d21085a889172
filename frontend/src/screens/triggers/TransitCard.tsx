import type { ReactElement } from 'react';

import { StatusCard } from '@/components/base/StatusCard';
import { Text } from '@/components/base/Text';
import { TransitScale } from '@/components/triggers/TransitScale';
import { isLearned, MIN_TRANSIT_SAMPLES, MIN_TRANSIT_SEVERITY } from '@/rules/triggers/transit';
import type { TransitProfile } from '@/types/triggers';
import { describeTransit } from '@/utils/describeTrigger';

interface TransitCardProps {
  transit: TransitProfile;
}

function describeSamples(transit: TransitProfile): string {
  const { sampleCount } = transit;
  if (isLearned(transit)) {
    return `Estimated from ${sampleCount} of your stronger symptoms, and the meals 6 to 48 h before them.`;
  }
  return `It takes ${MIN_TRANSIT_SAMPLES} symptoms rated ${MIN_TRANSIT_SEVERITY} or more, each 6 to 48 h after a logged meal. You have ${sampleCount || 'none'} so far.`;
}

export function TransitCard({ transit }: TransitCardProps): ReactElement {
  return (
    <StatusCard
      emblem={{ icon: 'hourglass-outline', tone: 'blue' }}
      title="Your transit time"
      message={describeTransit(transit)}
    >
      <TransitScale transit={transit} />
      <Text variant="caption" color="secondary">
        {describeSamples(transit)}
      </Text>
    </StatusCard>
  );
}
