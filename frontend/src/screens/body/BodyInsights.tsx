import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { useHealthState } from '@/hooks/useHealth';
import { useStack } from '@/hooks/useStack';
import { isFinding } from '@/rules/health/sameFinding';
import { LastSyncedLink } from '@/screens/healthSync/LastSyncedLink';
import { SyncStatusNotice } from '@/screens/healthSync/SyncStatusNotice';
import type { HealthAnalysis, HealthLink } from '@/types/health';

import { FindingCard } from './FindingCard';
import { LatestFigures } from './LatestFigures';
import { MeasureRow } from './MeasureRow';
import { NoFindingsCard } from './NoFindingsCard';

export function BodyInsights({ analysis }: { analysis: HealthAnalysis }): ReactElement {
  const stack = useStack();
  // A partial grant may be deliberate, so its notice goes under the results.
  const isPartialGrant = useHealthState((state) => state.problem === 'partial');
  const findings = analysis.links.filter(isFinding);
  const otherLinks = analysis.links.filter((link) => !isFinding(link));
  const openMeasure = ({ metric }: HealthLink): void => stack.navigate('HealthMeasure', { metric });
  return (
    <>
      {!isPartialGrant && <SyncStatusNotice />}
      <LatestFigures analysis={analysis} />
      {findings.length === 0 && <NoFindingsCard links={analysis.links} />}
      {findings.map((link) => (
        <FindingCard
          key={link.metric}
          analysis={analysis}
          link={link}
          onPress={() => openMeasure(link)}
        />
      ))}
      <Column gap="sm">
        {otherLinks.map((link) => (
          <MeasureRow
            key={link.metric}
            analysis={analysis}
            link={link}
            onPress={() => openMeasure(link)}
          />
        ))}
      </Column>
      {isPartialGrant && <SyncStatusNotice />}
      <LastSyncedLink />
      <Text variant="caption" color="secondary" centered>
        {NOT_A_DIAGNOSIS}
      </Text>
    </>
  );
}
