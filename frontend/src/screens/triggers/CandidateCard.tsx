import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { CandidatePills } from '@/components/triggers/CandidatePills';
import { VERDICT_EMBLEMS } from '@/components/triggers/emblems';
import { RateComparison } from '@/components/triggers/RateComparison';
import { useChallenges } from '@/hooks/useChallenges';
import { useItemCautions } from '@/hooks/useFoods';
import { statusOf } from '@/rules/reintroduction/status';
import type { TriggerCandidate } from '@/types/triggers';
import { describeTrigger, formatTriggerTitle } from '@/utils/describeTrigger';

interface CandidateCardProps {
  candidate: TriggerCandidate;
  /** Defaults to the names of the candidate's foods. */
  title?: string;
  onPress?(): void;
}

export function CandidateCard({
  candidate,
  title = formatTriggerTitle(candidate),
  onPress,
}: CandidateCardProps): ReactElement {
  const challenges = useChallenges().data ?? [];
  const getCautions = useItemCautions();
  const emblem = VERDICT_EMBLEMS[candidate.verdict];
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...emblem} size={48} />
        <Column gap="xs" grow>
          <Text variant="section">{title}</Text>
          <CandidatePills
            candidate={candidate}
            status={statusOf(candidate.ingredientId, challenges)}
            cautions={[candidate, ...candidate.alwaysWith].flatMap(getCautions)}
          />
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      <Text>{describeTrigger(candidate)}</Text>
      {candidate.counts.followedCount > 0 && (
        <RateComparison counts={candidate.counts} tone={emblem.tone} />
      )}
    </Card>
  );
}
