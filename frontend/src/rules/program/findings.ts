import { findSuspects } from '@/rules/reintroduction/suspects';
import { selectByVerdict } from '@/rules/triggers/grouping';
import type { Challenge } from '@/types/program';
import type { TriggerCandidate } from '@/types/triggers';

export interface ProgramFindings {
  /** Each ingredient's latest challenge with a result, where that result is `not_tolerated`. */
  confirmed: Challenge[];
  /** The candidates that stand out and whose status is still `suspected`. */
  likely: TriggerCandidate[];
  triggerCount: number;
}

/** `challenges` are oldest first. */
export function collectFindings(
  candidates: TriggerCandidate[],
  challenges: Challenge[]
): ProgramFindings {
  const latestByIngredient = new Map<string, Challenge>();
  for (const challenge of challenges) {
    if (challenge.result) latestByIngredient.set(challenge.ingredientId, challenge);
  }
  const confirmed = [...latestByIngredient.values()].filter(
    ({ result }) => result === 'not_tolerated'
  );
  const likely = selectByVerdict('standsOut', findSuspects(candidates, challenges));
  return { confirmed, likely, triggerCount: confirmed.length + likely.length };
}
