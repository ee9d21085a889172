import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { FindingCaveats } from '@/components/health/FindingCaveats';
import { GroupComparison } from '@/components/health/GroupComparison';
import { LinkHeader } from '@/components/health/LinkHeader';
import { PairedDaysProgress } from '@/components/health/PairedDaysProgress';
import { isFinding } from '@/rules/health/sameFinding';
import { TrendPart } from '@/screens/trends/TrendPanel';
import type { HealthLink } from '@/types/health';
import { describeLink, describeSplit } from '@/utils/describeHealthLink';

function describeVerdict(link: HealthLink): string {
  if (isFinding(link)) return describeLink(link);
  if (link.verdict === 'tooFewDays') return 'There are not enough days to compare yet.';
  if (!link.groups) return 'This has varied too little from day to day for a link to show.';
  return `Over ${link.pairedDays} days, any difference is small enough to be chance, a weekend or a passing flare.`;
}

export function VerdictCard({ link }: { link: HealthLink }): ReactElement {
  return (
    <Card>
      <LinkHeader link={link} title="With symptoms" />
      <Text>{describeVerdict(link)}</Text>
      {link.verdict === 'tooFewDays' && <PairedDaysProgress pairedDays={link.pairedDays} />}
      {link.groups && (
        <TrendPart title="Average symptom load" note={describeSplit(link)}>
          <GroupComparison link={link} />
        </TrendPart>
      )}
      <FindingCaveats link={link} />
    </Card>
  );
}
