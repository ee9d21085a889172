import { SYMPTOM_TYPES } from '@/types/entries';
import type { Work } from '@/types/work';

import { DELAY_DISTRIBUTIONS, type DelayDistribution } from './delays';
import type { ExposureTerm } from './exposureTerms';
import { calculateLogLikelihoodRatio, type TriggerParameters } from './likelihood';
import { calculateLogSumExp } from './probability';
import { MIXED_PROFILE_INDEX } from './symptomProfile';

interface TriggerModelFit {
  /** log(P(diary | the food is a trigger) / P(diary | background symptoms only)). */
  logBayesFactor: number;
  /** The delay distribution with the highest posterior probability. */
  delay: DelayDistribution;
}

interface DelayFit {
  delay: DelayDistribution;
  terms: ExposureTerm[];
  /** log(prior × likelihood ratio). */
  logWeight: number;
}

const REACTION_PROBABILITIES = [
  { reactionProbability: 0.7, prior: 0.9 },
  { reactionProbability: 0.35, prior: 0.1 },
];

const PARAMETER_GRID = REACTION_PROBABILITIES.flatMap(({ reactionProbability, prior }) =>
  SYMPTOM_TYPES.map((_, profileIndex) => ({
    parameters: { reactionProbability, profileIndex },
    prior: prior / SYMPTOM_TYPES.length,
  }))
);

// For speed, each delay is screened at one parameter value, and only the best get the full grid.
// Dropping the others makes the Bayes factor a slight underestimate.
const SCREENING_PARAMETERS: TriggerParameters = {
  reactionProbability: 0.6,
  profileIndex: MIXED_PROFILE_INDEX,
};
const SHORTLIST_SIZE = 3;

function sortByWeight(fits: DelayFit[]): DelayFit[] {
  return fits.sort((a, b) => b.logWeight - a.logWeight);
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

  const screenedFits: DelayFit[] = [];
  for (const [delayIndex, delay] of DELAY_DISTRIBUTIONS.entries()) {
    const terms = termsByExposure.map((exposureTerms) => exposureTerms[delayIndex]!);
    const logRatio = calculateLogLikelihoodRatio(terms, SCREENING_PARAMETERS, episodeCount);
    screenedFits.push({ delay, terms, logWeight: Math.log(delay.prior) + logRatio });
  }

  const fits: DelayFit[] = [];
  for (const { delay, terms } of sortByWeight(screenedFits).slice(0, SHORTLIST_SIZE)) {
    yield;
    const logWeights = PARAMETER_GRID.map(
      ({ parameters, prior }) =>
        Math.log(delay.prior * prior) + calculateLogLikelihoodRatio(terms, parameters, episodeCount)
    );
    fits.push({ delay, terms, logWeight: calculateLogSumExp(logWeights) });
  }
  return {
    logBayesFactor: calculateLogSumExp(fits.map(({ logWeight }) => logWeight)),
    delay: sortByWeight(fits)[0]!.delay,
  };
}
