import type { TriggerCandidate, TriggerVerdict } from '@/types/triggers';

/** Returns the `candidates` with `verdict`, keeping only the first of each `alwaysWith` group. */
export function selectByVerdict(
  verdict: TriggerVerdict,
  candidates: TriggerCandidate[]
): TriggerCandidate[] {
  const selected: TriggerCandidate[] = [];
  const representedIds = new Set<string>();
  for (const candidate of candidates) {
    if (candidate.verdict !== verdict || representedIds.has(candidate.ingredientId)) continue;
    selected.push(candidate);
    for (const { ingredientId } of candidate.alwaysWith) representedIds.add(ingredientId);
  }
  return selected;
}
