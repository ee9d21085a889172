import { daysInWeek } from 'date-fns/constants';
import {
  linearRegression,
  linearRegressionLine,
  mean,
  sampleCorrelation,
  standardDeviation,
  sum,
} from 'simple-statistics';

import type { PairedDay } from './pairs';

/** Added before the square root, or the step from no symptom to one would outweigh all others. */
const LOAD_OFFSET = 4;
const OUTLIER_DEVIATIONS = 3.5;
/** Flares last for days, even when a short diary happens not to show it. */
const LEAST_CARRY_OVER = 0.2;
/** A drift this sure is the diary getting better or worse, and more than a flare. */
const STEADY_DRIFT_SCORE = 4.5;
const FLAT_DEVIATION = 1e-9;
/** Day 0 was a Thursday. */
const WEEKEND_DAYS = [2, 3];

/** Zero where a series does not vary. */
export function correlation(a: number[], b: number[]): number {
  const varies = (values: number[]): boolean => standardDeviation(values) > FLAT_DEVIATION;
  return a.length > 1 && varies(a) && varies(b) ? sampleCorrelation(a, b) : 0;
}

function within(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Fisher's z: standard normal when the two are unrelated. */
function scoreOf(a: number[], b: number[]): number {
  return Math.atanh(within(correlation(a, b), -0.999, 0.999)) * Math.sqrt(a.length - 4);
}

function clipOutliers(values: number[]): number[] {
  const [centre, reach] = [mean(values), OUTLIER_DEVIATIONS * standardDeviation(values)];
  return values.map((value) => within(value, centre - reach, centre + reach));
}

function withoutEffectOf(values: number[], cause: number[]): number[] {
  const points = values.map((value, index): [number, number] => [cause[index] ?? 0, value]);
  const expected = linearRegressionLine(linearRegression(points));
  return points.map(([x, value]) => value - expected(x));
}

/** Each day's value of the day before, or the average (zero) after a gap. */
function yesterdays(centred: number[], days: number[]): number[] {
  return days.map((day, index) => (days[index - 1] === day - 1 ? (centred[index - 1] ?? 0) : 0));
}

function carryOverOf(centred: number[], days: number[]): number {
  const before = yesterdays(centred, days);
  const shared = sum(centred.map((value, index) => value * (before[index] ?? 0)));
  return shared / sum(centred.map((value) => value ** 2)) || 0;
}

function withoutCarryOver(centred: number[], days: number[], share: number): number[] {
  const before = yesterdays(centred, days);
  return centred.map((value, index) => value - share * (before[index] ?? 0));
}

/**
 * How surely symptoms rise (above zero) or fall (below it) with the measure, in standard deviations,
 * once weekends, a steady drift and yesterday's carry-over are taken out of both series.
 */
export function evidenceOf(pairs: PairedDay[]): number {
  const days = pairs.map((pair) => pair.dayNumber);
  const rootLoads = clipOutliers(pairs.map(({ load }) => Math.sqrt(load + LOAD_OFFSET)));
  const weekends = days.map((day) => Number(WEEKEND_DAYS.includes(day % daysInWeek)));
  const drifts = Math.abs(scoreOf(rootLoads, days)) > STEADY_DRIFT_SCORE;
  const sharedCauses = drifts ? [weekends, withoutEffectOf(days, weekends)] : [weekends];

  const loads = sharedCauses.reduce(withoutEffectOf, rootLoads);
  const values = sharedCauses.reduce(
    withoutEffectOf,
    clipOutliers(pairs.map(({ value }) => value))
  );
  const share = Math.max(LEAST_CARRY_OVER, carryOverOf(loads, days));
  return scoreOf(withoutCarryOver(loads, days, share), withoutCarryOver(values, days, share));
}
