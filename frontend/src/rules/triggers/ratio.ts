import { sum } from 'simple-statistics';

import { hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { Confidence, TransitProfile, TriggerVerdict } from '@/types/triggers';

import { selectFollowing } from './timeSearch';

type TransitRange = Pick<TransitProfile, 'lowHours' | 'highHours'>;

// Weights 1 and 0.3 as integer tenths, so that floating-point error cannot move a ratio below 0.7.
const INSIDE_RANGE_WEIGHT = 10;
const OUTSIDE_RANGE_WEIGHT = 3;

function getExposureWeight(exposure: Meal, symptoms: Symptom[], transit: TransitRange): number {
  const weights = selectFollowing(symptoms, exposure.at).map(({ at }) => {
    const delayHours = hoursBetween(exposure.at, at);
    const isInsideRange = delayHours >= transit.lowHours && delayHours <= transit.highHours;
    return isInsideRange ? INSIDE_RANGE_WEIGHT : OUTSIDE_RANGE_WEIGHT;
  });
  return Math.max(0, ...weights);
}

/** Each exposure counts once, at its highest weight over the symptoms of the next 48 hours. */
export function calculateRatio(
  exposures: Meal[],
  symptoms: Symptom[],
  transit: TransitRange
): number {
  const weights = exposures.map((exposure) => getExposureWeight(exposure, symptoms, transit));
  return sum(weights) / (INSIDE_RANGE_WEIGHT * exposures.length);
}

/** `ratio` and `exposureCount` set the upper bound. `verdict` can only lower the level. */
export function getConfidence(
  ratio: number,
  exposureCount: number,
  verdict: TriggerVerdict
): Confidence {
  if (verdict === 'standsOut' && ratio >= 0.7 && exposureCount >= 5) return 'high';
  return verdict !== 'noLink' && ratio >= 0.5 ? 'medium' : 'low';
}
