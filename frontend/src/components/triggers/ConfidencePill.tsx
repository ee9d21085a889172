import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { isQuickReaction } from '@/rules/triggers/transit';
import type { Tone } from '@/theme';
import type { Confidence, TriggerCandidate } from '@/types/triggers';
import { describeConfidence } from '@/utils/describeTrigger';

interface ConfidencePillProps {
  candidate: TriggerCandidate;
}

const CONFIDENCE_TONES: Record<Confidence, Tone> = {
  high: 'high',
  medium: 'moderate',
  low: 'neutral',
};

export function ConfidencePill({ candidate }: ConfidencePillProps): ReactElement {
  const label = describeConfidence(candidate);
  if (isQuickReaction(candidate)) return <Pill label={label} tone="high" icon="flash-outline" />;
  return <Pill label={label} tone={CONFIDENCE_TONES[candidate.confidence]} />;
}
