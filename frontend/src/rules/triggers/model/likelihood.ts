import type { ExposureTerm } from './exposureTerms';

export interface TriggerParameters {
  /** Probability that an exposure causes a logged reaction. */
  reactionProbability: number;
  /** Index into an episode's `profileRatios`. */
  profileIndex: number;
}

const MIN_BACKGROUND_FRACTION = 0.3;

/**
 * Null hypothesis: episodes are a Poisson process at the baseline rate. Alternative: each exposure
 * also causes at most one episode, and the baseline is scaled down to keep the expected total.
 * `terms` has one item for each exposure, all for the same delay distribution.
 */
export function calculateLogLikelihoodRatio(
  terms: ExposureTerm[],
  { reactionProbability, profileIndex }: TriggerParameters,
  episodeCount: number
): number {
  let expectedReactionCount = 0;
  for (const term of terms) expectedReactionCount += reactionProbability * term.observedProbability;
  const backgroundFraction = Math.max(
    MIN_BACKGROUND_FRACTION,
    1 - expectedReactionCount / episodeCount
  );
  // The Poisson log-likelihood ratio of the scaled baseline against the full one.
  let logRatio = episodeCount * (Math.log(backgroundFraction) + 1 - backgroundFraction);

  // An episode has one cause. This holds the probability that no earlier exposure was that cause.
  const unassigned = new Float64Array(episodeCount).fill(1);
  const weight = reactionProbability / backgroundFraction;
  for (const { observedProbability, matches } of terms) {
    // Either no reaction was logged, or the reaction is one of `matches`.
    let exposureRatio = 1 - reactionProbability * observedProbability;
    for (const { index, timingRatio, profileRatios } of matches) {
      exposureRatio += weight * timingRatio * profileRatios[profileIndex]! * unassigned[index]!;
    }
    for (const { index, timingRatio, profileRatios } of matches) {
      const matchRatio = weight * timingRatio * profileRatios[profileIndex]! * unassigned[index]!;
      unassigned[index]! *= 1 - matchRatio / exposureRatio;
    }
    logRatio += Math.log(exposureRatio);
  }
  return logRatio;
}
