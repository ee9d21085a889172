import type { Challenge } from '@/types/program';
import type { TriggerCandidate } from '@/types/triggers';

import { statusOf } from './status';

/** The `candidates` linked to symptoms that no challenge has confirmed or found tolerated. */
export function findSuspects(
  candidates: TriggerCandidate[],
  challenges: Challenge[]
): TriggerCandidate[] {
  function isSuspected({ ingredientId }: { ingredientId: string }): boolean {
    return statusOf(ingredientId, challenges) === 'suspected';
  }
  return candidates
    .filter((candidate) => candidate.verdict !== 'noLink' && isSuspected(candidate))
    .map((candidate) => ({ ...candidate, alwaysWith: candidate.alwaysWith.filter(isSuspected) }));
}
