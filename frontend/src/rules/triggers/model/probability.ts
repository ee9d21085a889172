import { cumulativeStdNormalProbability, sum } from 'simple-statistics';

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

export function calculateIntervalProbability(
  { mean, standardDeviation }: NormalDistribution,
  lowerBound: number,
  upperBound: number
): number {
  return (
    cumulativeStdNormalProbability((upperBound - mean) / standardDeviation) -
    cumulativeStdNormalProbability((lowerBound - mean) / standardDeviation)
  );
}

/** Returns log(Σ exp(value)) without overflow. */
export function calculateLogSumExp(logValues: number[]): number {
  const maximum = Math.max(...logValues);
  return maximum + Math.log(sum(logValues.map((value) => Math.exp(value - maximum))));
}
