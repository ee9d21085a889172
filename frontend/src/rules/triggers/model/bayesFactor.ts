import { SYMPTOM_TYPES } from '@/types/entries';
import type { Work } from '@/types/work';

import { DELAY_DISTRIBUTIONS, type DelayDistribution } from './delays';
import type { ExposureTerm } from './exposureTerms';
import { calculateLogSumExp } from './probability';

interface TriggerModelFit {
  /** log(P(diary | the food is a trigger) / P(diary | background symptoms only)). */
  logBayesFactor: number;
  /** The delay distribution with the highest posterior probability. */
  delay: DelayDistribution;
}

interface TriggerParameters {
  /** Probability that an exposure causes a logged reaction. */
  reactionProbability: number;
  /** Index into `SYMPTOM_TYPES`. */
  primaryTypeIndex: number;
  prior: number;
}

const REACTION_PROBABILITIES = [
  { reactionProbability: 0.7, prior: 0.9 },
  { reactionProbability: 0.35, prior: 0.1 },
];

const PARAMETER_GRID: TriggerParameters[] = REACTION_PROBABILITIES.flatMap(
  ({ reactionProbability, prior }) =>
    SYMPTOM_TYPES.map((_, primaryTypeIndex) => ({
      reactionProbability,
      primaryTypeIndex,
      prior: prior / SYMPTOM_TYPES.length,
    }))
);

const MIN_BACKGROUND_FRACTION = 0.3;

/**
 * Null hypothesis: episodes are a Poisson process at the baseline rate. Alternative: each exposure
 * also causes at most one episode, and the baseline is scaled down to keep the expected total.
 */
function calculateLogLikelihoodRatio(
  terms: ExposureTerm[],
  { reactionProbability, primaryTypeIndex }: TriggerParameters,
  episodeCount: number
): number {
  let expectedReactionCount = 0;
  for (const term of terms) expectedReactionCount += reactionProbability * term.observedProbability;
  const backgroundFraction = Math.max(
    MIN_BACKGROUND_FRACTION,
    1 - expectedReactionCount / episodeCount
  );
  let logRatio = episodeCount * (Math.log(backgroundFraction) + 1 - backgroundFraction);

  // An episode has one cause, so each exposure can claim only what earlier ones left unassigned.
  const unassigned = new Float64Array(episodeCount).fill(1);
  const reactionWeight = reactionProbability / backgroundFraction;
  for (const { observedProbability, matches } of terms) {
    // Either no reaction was logged, or the reaction is one of `matches`.
    let exposureRatio = 1 - reactionProbability * observedProbability;
    for (const { episodeIndex, ratios } of matches) {
      exposureRatio += reactionWeight * ratios[primaryTypeIndex]! * unassigned[episodeIndex]!;
    }
    for (const { episodeIndex, ratios } of matches) {
      const matchRatio = reactionWeight * ratios[primaryTypeIndex]! * unassigned[episodeIndex]!;
      unassigned[episodeIndex]! *= 1 - matchRatio / exposureRatio;
    }
    logRatio += Math.log(exposureRatio);
  }
  return logRatio;
}

/**
 * Averages the likelihood ratio over the priors for delay, reaction probability and symptom type.
 * `termsByExposure` holds the result of `calculateExposureTerms` for each exposure.
 */
export function* fitTriggerModel(
  termsByExposure: ExposureTerm[][],
  episodeCount: number
): Work<TriggerModelFit> {
  if (episodeCount === 0) return { logBayesFactor: 0, delay: DELAY_DISTRIBUTIONS.at(-1)! };

  const logWeights: number[] = [];
  for (const [delayIndex, delay] of DELAY_DISTRIBUTIONS.entries()) {
    const terms = termsByExposure.map((exposureTerms) => exposureTerms[delayIndex]!);
    const weightedRatios = PARAMETER_GRID.map(
      (parameters) =>
        Math.log(parameters.prior) + calculateLogLikelihoodRatio(terms, parameters, episodeCount)
    );
    logWeights.push(Math.log(delay.prior) + calculateLogSumExp(weightedRatios));
    yield;
  }
  const bestIndex = logWeights.indexOf(Math.max(...logWeights));
  return { logBayesFactor: calculateLogSumExp(logWeights), delay: DELAY_DISTRIBUTIONS[bestIndex]! };
}
