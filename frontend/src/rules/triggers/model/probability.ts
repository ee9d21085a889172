import { sum } from 'simple-statistics';

export interface NormalDistribution {
  mean: number;
  standardDeviation: number;
}

const SQRT_TWO_PI = Math.sqrt(2 * Math.PI);

export function calculateDensity(distribution: NormalDistribution, value: number): number {
  const { mean, standardDeviation } = distribution;
  const zScore = (value - mean) / standardDeviation;
  return Math.exp(-(zScore * zScore) / 2) / (standardDeviation * SQRT_TWO_PI);
}

/** The logistic approximation of the normal CDF. Its error is below 0.01, and it is much faster. */
function approximateCdf({ mean, standardDeviation }: NormalDistribution, value: number): number {
  return 1 / (1 + Math.exp((-1.702 * (value - mean)) / standardDeviation));
}

export function calculateIntervalProbability(
  distribution: NormalDistribution,
  lowerBound: number,
  upperBound: number
): number {
  return approximateCdf(distribution, upperBound) - approximateCdf(distribution, lowerBound);
}

/** Returns log(Σ exp(value)) without overflow. */
export function calculateLogSumExp(logValues: number[]): number {
  const maximum = Math.max(...logValues);
  return maximum + Math.log(sum(logValues.map((value) => Math.exp(value - maximum))));
}
