import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { MIN_PAIRED_DAYS } from '@/rules/health/verdict';
import type { HealthLink } from '@/types/health';

export function VerdictPill({ link }: { link: HealthLink }): ReactElement {
  switch (link.verdict) {
    case 'clear':
      return <Pill label="Clear link" tone="blue" />;
    case 'possible':
      return <Pill label="Possible link" tone="amber" />;
    case 'none':
      return <Pill label="No clear link" />;
    case 'tooFewDays':
      return <Pill label={`${link.pairedDays} of ${MIN_PAIRED_DAYS} days`} />;
  }
}
