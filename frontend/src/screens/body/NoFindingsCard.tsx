import type { ReactElement } from 'react';

import { StatusCard } from '@/components/base/StatusCard';
import { PairedDaysProgress } from '@/components/health/PairedDaysProgress';
import { MIN_PAIRED_DAYS } from '@/rules/health/verdict';
import type { HealthLink } from '@/types/health';
import { countOf } from '@/utils/format';

export function NoFindingsCard({ links }: { links: HealthLink[] }): ReactElement {
  const pairedDays = Math.max(...links.map((link) => link.pairedDays));
  if (pairedDays >= MIN_PAIRED_DAYS) {
    return (
      <StatusCard
        emblem={{ icon: 'checkmark-circle-outline', tone: 'green' }}
        title="No clear link so far"
        message="That is worth knowing: none of these stands out from chance. A faint link can take months to show, so Tumwell keeps looking."
      />
    );
  }
  return (
    <StatusCard
      emblem={{ icon: 'hourglass-outline', tone: 'blue' }}
      title={`${countOf(MIN_PAIRED_DAYS - pairedDays, 'more day')} to go`}
      message={`It takes ${MIN_PAIRED_DAYS} days to start telling a link from chance.`}
    >
      <PairedDaysProgress pairedDays={pairedDays} />
    </StatusCard>
  );
}
