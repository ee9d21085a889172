import type { ReactElement } from 'react';

import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { ConfidencePill } from '@/components/triggers/ConfidencePill';
import { VERDICT_EMBLEMS } from '@/components/triggers/emblems';
import { QualifierPills } from '@/components/triggers/QualifierPills';
import { RateComparison } from '@/components/triggers/RateComparison';
import { useChallenges } from '@/hooks/useChallenges';
import { useItemCautions } from '@/hooks/useFoods';
import { statusOf } from '@/rules/reintroduction/status';
import type { TriggerCandidate } from '@/types/triggers';
import { describeTrigger } from '@/utils/describeTrigger';

interface CandidateCardProps {
  candidate: TriggerCandidate;
  title: string;
  /** The foods that the card stands for, whose cautions it shows. */
  foods: Pick<TriggerCandidate, 'ingredientId'>[];
  onPress?(): void;
}

export function CandidateCard({
  candidate,
  title,
  foods,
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
          <Row wrap gap="xs">
            <ConfidencePill candidate={candidate} />
            <QualifierPills
              status={statusOf(candidate.ingredientId, challenges)}
              isGrouped={candidate.alwaysWith.length > 0}
              cautions={foods.flatMap(getCautions)}
            />
          </Row>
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
