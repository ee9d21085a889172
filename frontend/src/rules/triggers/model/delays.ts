import type { ReactionWindow } from '@/types/triggers';

import { LOOK_BACK_HOURS } from '../limits';
import { SLEEP_HOURS } from '../sleep';
import {
  calculateDensity,
  calculateIntervalProbability,
  type NormalDistribution,
} from './probability';

/** One hypothesis for the hours from a meal to the onset of a reaction. */
export interface DelayDistribution extends NormalDistribution {
  prior: number;
}

const DELAY_CLASSES = [
  // Quick reactions, such as reflux.
  { prior: 0.42, relativeDeviation: 0.3, means: [1, 2, 3, 4, 5] },
  // Normal transit, then slow transit.
  { prior: 0.52, relativeDeviation: 0.12, means: [7.5, 9.5, 12, 14.5, 17, 20, 23, 26.5, 30, 34] },
  { prior: 0.03, relativeDeviation: 0.12, means: [39, 44] },
  // Irregular transit.
  { prior: 0.03, relativeDeviation: 0.35, means: [14, 26] },
];

/** Users log times to about the nearest half hour. */
const MIN_DEVIATION_HOURS = 0.5;
const WINDOW_DEVIATIONS = 2;
/** Probability that a reaction that starts during sleep is logged at its onset. */
const NIGHT_REPORT_PROBABILITY = 0.25;
/** When it is logged otherwise, in hours since the estimated waking hour. */
const WAKING_REPORT_TIME: NormalDistribution = { mean: 0.6, standardDeviation: 1.1 };

export const DELAY_DISTRIBUTIONS: DelayDistribution[] = DELAY_CLASSES.flatMap(
  ({ prior, relativeDeviation, means }) =>
    means.map((mean) => ({
      mean,
      standardDeviation: Math.max(MIN_DEVIATION_HOURS, mean * relativeDeviation),
      prior: prior / means.length,
    }))
);

/** Returns the probability density, per hour, of a reaction being logged at `lagHours`. */
export function calculateReportDensity(
  delay: DelayDistribution,
  lagHours: number,
  hoursSinceWaking: number
): number {
  const immediateFraction = hoursSinceWaking < 0 ? NIGHT_REPORT_PROBABILITY : 1;
  const immediateDensity = immediateFraction * calculateDensity(delay, lagHours);

  const wakingLag = lagHours - hoursSinceWaking;
  const sleepOnsetProbability = calculateIntervalProbability(
    delay,
    wakingLag - SLEEP_HOURS,
    wakingLag
  );
  const deferredProbability = (1 - NIGHT_REPORT_PROBABILITY) * sleepOnsetProbability;
  return (
    immediateDensity + deferredProbability * calculateDensity(WAKING_REPORT_TIME, hoursSinceWaking)
  );
}

/** Returns the interval that holds about 95% of `delay`, widened to whole hours. */
export function getReactionWindow(delay: DelayDistribution, wakingHour: number): ReactionWindow {
  const marginHours = WINDOW_DEVIATIONS * delay.standardDeviation;
  return {
    fromHours: Math.max(0, Math.floor(delay.mean - marginHours)),
    toHours: Math.min(LOOK_BACK_HOURS, Math.ceil(delay.mean + marginHours)),
    wakingHour,
  };
}
