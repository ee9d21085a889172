import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { METRIC_EMBLEMS } from '@/components/health/emblems';
import { FindingCaveats } from '@/components/health/FindingCaveats';
import { GroupComparison } from '@/components/health/GroupComparison';
import { LinkHeader } from '@/components/health/LinkHeader';
import { SymptomLoadChart } from '@/components/health/SymptomLoadChart';
import { Column } from '@/components/layout/Flex';
import { rangeEnding } from '@/rules/days';
import { buildTimeline } from '@/rules/health/timeline';
import type { HealthAnalysis, HealthFinding } from '@/types/health';
import { getMeasureName } from '@/utils/describeHealth';
import { describeLink } from '@/utils/describeHealthLink';

interface FindingCardProps {
  analysis: HealthAnalysis;
  link: HealthFinding;
  onPress(): void;
}

const CHART_DAY_COUNT = 14;

export function FindingCard({ analysis, link, onPress }: FindingCardProps): ReactElement {
  const lastDay = analysis.days.at(-1)?.day ?? analysis.today;
  const hasChart = link.verdict === 'clear' && !link.sameFindingAs;
  return (
    <Card onPress={onPress}>
      <LinkHeader link={link} title={getMeasureName(link)} hasChevron />
      <Text>{describeLink(link)}</Text>
      <GroupComparison link={link} />
      <FindingCaveats link={link} />
      {hasChart && (
        <Column gap="xxs">
          <Text variant="caption" color="secondary">
            Symptom load by day
          </Text>
          <SymptomLoadChart
            link={link}
            timeline={buildTimeline(analysis, link, rangeEnding(lastDay, CHART_DAY_COUNT))}
            tone={METRIC_EMBLEMS[link.metric].tone}
          />
        </Column>
      )}
    </Card>
  );
}
