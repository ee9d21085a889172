import { sum } from 'simple-statistics';

import type { Confidence, TransitProfile, TriggerVerdict } from '@/types/triggers';

// Weights are in tenths, so that a ratio of exactly 0.7 is not lost to rounding.
const INSIDE_RANGE = 10;
const OUTSIDE_RANGE = 3;

/** Each exposure counts once, at its highest weight over the delays of the symptoms after it. */
export function ratioOf(delaysByExposure: number[][], transit: TransitProfile): number {
  const isInside = (hours: number): boolean =>
    hours >= transit.lowHours && hours <= transit.highHours;
  const weights = delaysByExposure
    .filter((delays) => delays.length > 0)
    .map((delays) => (delays.some(isInside) ? INSIDE_RANGE : OUTSIDE_RANGE));
  return sum(weights) / (INSIDE_RANGE * delaysByExposure.length);
}

/** The ratio sets a ceiling, which only a food that stands out can reach. */
export function confidenceOf(
  ratio: number,
  exposures: number,
  verdict: TriggerVerdict
): Confidence {
  if (verdict === 'standsOut' && ratio >= 0.7 && exposures >= 5) return 'high';
  return verdict !== 'noLink' && ratio >= 0.5 ? 'medium' : 'low';
}
