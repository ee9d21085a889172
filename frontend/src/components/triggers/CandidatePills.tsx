import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { CautionPills } from '@/components/food/CautionPills';
import { Row } from '@/components/layout/Flex';
import { isQuickReaction } from '@/rules/triggers/transit';
import type { Tone } from '@/theme';
import type { IngredientStatus } from '@/types/program';
import type { Confidence, TriggerCandidate } from '@/types/triggers';
import { describeConfidence } from '@/utils/describeTrigger';
import type { FoodTag } from '@tumwell/common/foods/types';

interface CandidatePillsProps {
  candidate: TriggerCandidate;
  status: IngredientStatus;
  cautions: FoodTag[];
}

const CONFIDENCE_TONES: Record<Confidence, Tone> = {
  high: 'high',
  medium: 'moderate',
  low: 'neutral',
};

export function CandidatePills({ candidate, status, cautions }: CandidatePillsProps): ReactElement {
  const label = describeConfidence(candidate);
  return (
    <Row wrap gap="xs">
      {isQuickReaction(candidate) ? (
        <Pill label={label} tone="high" icon="flash-outline" />
      ) : (
        <Pill label={label} tone={CONFIDENCE_TONES[candidate.confidence]} />
      )}
      {status === 'confirmed' && (
        <Pill label="Confirmed by a test" tone="red" icon="flask-outline" />
      )}
      {status === 'tolerated' && (
        <Pill label="Tolerated in a test" tone="green" icon="flask-outline" />
      )}
      {candidate.alwaysWith.length > 0 && <Pill label="Can’t be told apart yet" />}
      <CautionPills tags={cautions} />
    </Row>
  );
}
