import type { Emblem } from '@/components/icons/IconTile';
import type { Challenge, ChallengeResult } from '@/types/program';

export const RESULT_EMBLEMS: Record<ChallengeResult, Emblem> = {
  tolerated: { icon: 'checkmark-circle-outline', tone: 'green' },
  partial: { icon: 'contrast-outline', tone: 'amber' },
  not_tolerated: { icon: 'close-circle-outline', tone: 'red' },
};

const ABANDONED_EMBLEM: Emblem = { icon: 'stop-circle-outline', tone: 'neutral' };

export function getOutcomeEmblem({ result }: Challenge): Emblem {
  return result ? RESULT_EMBLEMS[result] : ABANDONED_EMBLEM;
}
