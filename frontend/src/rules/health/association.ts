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

/** Added before the square root, so that the step from load 0 to 1 does not outweigh all others. */
const LOAD_OFFSET = 4;
const OUTLIER_DEVIATIONS = 3.5;
/** Flares last for days, even when the estimate from a short diary is lower. */
const MIN_AUTOCORRELATION = 0.2;
/** Above this z-score, the change of load over time is a trend and not a flare. */
const TREND_Z_SCORE = 4.5;
const MIN_DEVIATION = 1e-9;
/** Keeps Fisher's transform finite. */
const MAX_CORRELATION = 0.999;
/** Values of `dayNumber % 7`; day 0 was a Thursday. */
const WEEKEND_REMAINDERS = [2, 3];

/** Pearson's r, or 0 when either series is constant. */
export function calculateCorrelation(xs: number[], ys: number[]): number {
  if (xs.length < 2) return 0;
  const hasVariance = [xs, ys].every((values) => standardDeviation(values) > MIN_DEVIATION);
  return hasVariance ? sampleCorrelation(xs, ys) : 0;
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Standard normal when `xs` and `ys` are independent. One degree of freedom pays for weekends. */
function calculateFisherZ(xs: number[], ys: number[]): number {
  const correlation = clamp(calculateCorrelation(xs, ys), -MAX_CORRELATION, MAX_CORRELATION);
  return Math.atanh(correlation) * Math.sqrt(xs.length - 4);
}

function clipOutliers(values: number[]): number[] {
  const average = mean(values);
  const limit = OUTLIER_DEVIATIONS * standardDeviation(values);
  return values.map((value) => clamp(value, average - limit, average + limit));
}

/** The residuals of a linear regression of `values` on `predictor`. */
function regressOut(values: number[], predictor: number[]): number[] {
  const points = values.map((value, index): [number, number] => [predictor[index] ?? 0, value]);
  const predict = linearRegressionLine(linearRegression(points));
  return points.map(([x, value]) => value - predict(x));
}

/** The previous day's residual at each index, or the mean (0) after a gap in `dayNumbers`. */
function getLaggedResiduals(residuals: number[], dayNumbers: number[]): number[] {
  return dayNumbers.map((dayNumber, index) =>
    dayNumbers[index - 1] === dayNumber - 1 ? (residuals[index - 1] ?? 0) : 0
  );
}

function estimateAutocorrelation(residuals: number[], dayNumbers: number[]): number {
  const lagged = getLaggedResiduals(residuals, dayNumbers);
  const sumOfProducts = sum(residuals.map((value, index) => value * (lagged[index] ?? 0)));
  const sumOfSquares = sum(residuals.map((value) => value ** 2));
  return sumOfSquares === 0 ? 0 : sumOfProducts / sumOfSquares;
}

function prewhiten(residuals: number[], dayNumbers: number[], autocorrelation: number): number[] {
  const lagged = getLaggedResiduals(residuals, dayNumbers);
  return residuals.map((value, index) => value - autocorrelation * (lagged[index] ?? 0));
}

/**
 * The z-score of the association between `load` and `value`; positive when they rise together.
 * The weekend effect, any trend and the lag-1 autocorrelation are removed from both series first.
 */
export function calculateAssociation(pairs: PairedDay[]): number {
  const dayNumbers = pairs.map((pair) => pair.dayNumber);
  const loads = clipOutliers(pairs.map(({ load }) => Math.sqrt(load + LOAD_OFFSET)));
  const values = clipOutliers(pairs.map(({ value }) => value));

  const weekends = dayNumbers.map((day) => Number(WEEKEND_REMAINDERS.includes(day % daysInWeek)));
  const hasTrend = Math.abs(calculateFisherZ(loads, dayNumbers)) > TREND_Z_SCORE;
  const confounders = hasTrend ? [weekends, regressOut(dayNumbers, weekends)] : [weekends];
  const loadResiduals = confounders.reduce(regressOut, loads);
  const valueResiduals = confounders.reduce(regressOut, values);

  const autocorrelation = Math.max(
    MIN_AUTOCORRELATION,
    estimateAutocorrelation(loadResiduals, dayNumbers)
  );
  return calculateFisherZ(
    prewhiten(loadResiduals, dayNumbers, autocorrelation),
    prewhiten(valueResiduals, dayNumbers, autocorrelation)
  );
}
