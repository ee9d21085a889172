import type { TriggerCandidate, TriggerVerdict } from '@/types/triggers';

/** The candidates to show under a verdict. The first of foods always eaten together stands for all. */
export function shownAs(
  verdict: TriggerVerdict,
  candidates: TriggerCandidate[]
): TriggerCandidate[] {
  return candidates.filter(
    (candidate, place) =>
      candidate.verdict === verdict &&
      !candidate.alwaysWith.some(
        ({ ingredientId }) => ingredientId === candidates[place - 1]?.ingredientId
      )
  );
}
