import { findSuspects } from '@/rules/reintroduction/suspects';
import { selectByVerdict } from '@/rules/triggers/grouping';
import type { Challenge } from '@/types/program';
import type { TriggerCandidate } from '@/types/triggers';

import { PROGRAM_DAYS } from './progress';

type ProgramConclusion = 'triggerFound' | 'noTrigger' | 'insufficientData';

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

/** A `triggerCount` of 0 is conclusive only if `daysLogged` is at least half of the program. */
export function getConclusion(triggerCount: number, daysLogged: number): ProgramConclusion {
  if (triggerCount > 0) return 'triggerFound';
  return daysLogged >= PROGRAM_DAYS / 2 ? 'noTrigger' : 'insufficientData';
}
