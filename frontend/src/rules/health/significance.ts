import { probit, sum } from 'simple-statistics';

import type { HealthMetric, LinkSide } from '@/types/health';

/**
 * Nominal family-wise error rates. Fisher's z is approximate for skewed symptom loads, so `clear`
 * is set under the 5% that the measured rate must not exceed.
 */
const ERROR_RATES = { clear: 0.035, possible: 0.2 };

/**
 * Each comparison's weight in the error rate, by the side on which symptoms are worse. The expected
 * side gets most. Heart rate gets double: it changes so slowly that its two lags are nearly one test.
 */
const WEIGHTS: Record<HealthMetric, Record<LinkSide, number>> = {
  sleep: { lower: 0.95, higher: 0.05 },
  steps: { lower: 0.65, higher: 0.35 },
  exercise: { lower: 0.65, higher: 0.35 },
  hr: { lower: 0.1, higher: 1.9 },
  hrv: { lower: 0.95, higher: 0.05 },
};

/**
 * The absolute z-score that `verdict` requires (weighted Bonferroni correction).
 * `testedMetrics` has one item for each comparison made, so a metric appears once per lag.
 */
export function getCriticalZScore(
  verdict: keyof typeof ERROR_RATES,
  { metric, worseWhen }: { metric: HealthMetric; worseWhen: LinkSide },
  testedMetrics: HealthMetric[]
): number {
  const totalWeight = sum(testedMetrics.flatMap((tested) => Object.values(WEIGHTS[tested])));
  return -probit((ERROR_RATES[verdict] * WEIGHTS[metric][worseWhen]) / totalWeight);
}
