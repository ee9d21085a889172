import { mean, sum } from 'simple-statistics';

import { SYMPTOM_TYPES } from '@/types/entries';

import type { Episode } from '../episodes';
import { calculateDensity } from './probability';

/**
 * A symptom profile is a hypothesis for the types of a trigger's reactions. Profile `i` has the
 * primary type `SYMPTOM_TYPES[i]`. The last profile, at this index, has no primary type.
 */
export const MIXED_PROFILE_INDEX = SYMPTOM_TYPES.length;

/** Fraction of a trigger's reactions that have its primary symptom type. */
const PRIMARY_TYPE_FRACTION = 0.7;
const TYPE_PSEUDO_COUNT = 10;
const UNIFORM_TYPE_PROBABILITY = 1 / SYMPTOM_TYPES.length;
/** Mean severity of a reaction minus the mean over all episodes. */
const SEVERITY_SHIFT = 0.9;
const SEVERITY_DEVIATION = 1.9;

/**
 * Returns a function that gives the likelihood ratio, reaction against background, of an episode's
 * type and severity. It has one value for each symptom profile.
 */
export function fitSymptomProfile(episodes: Episode[]): (episode: Episode) => number[] {
  const typeCounts = new Map<string, number>();
  for (const { types } of episodes) {
    for (const type of types) typeCounts.set(type, (typeCounts.get(type) ?? 0) + 1 / types.length);
  }
  const severities = {
    mean: sum(episodes.map(({ severity }) => severity)) / episodes.length,
    standardDeviation: SEVERITY_DEVIATION,
  };

  return ({ types, severity }) => {
    const severityRatio =
      calculateDensity(severities, severity - SEVERITY_SHIFT) /
      calculateDensity(severities, severity);

    const leaveOneOutCount = mean(types.map((type) => typeCounts.get(type)!)) - 1 / types.length;
    const backgroundProbability =
      (leaveOneOutCount + TYPE_PSEUDO_COUNT * UNIFORM_TYPE_PROBABILITY) /
      (episodes.length - 1 + TYPE_PSEUDO_COUNT);
    const secondaryProbability =
      (1 - PRIMARY_TYPE_FRACTION) * mean([backgroundProbability, UNIFORM_TYPE_PROBABILITY]);

    const primaryTypeRatios = SYMPTOM_TYPES.map((primaryType) => {
      const primaryProbability = types.includes(primaryType)
        ? PRIMARY_TYPE_FRACTION / types.length
        : 0;
      return (severityRatio * (primaryProbability + secondaryProbability)) / backgroundProbability;
    });
    return [...primaryTypeRatios, mean(primaryTypeRatios)];
  };
}
