import { probit, sum } from 'simple-statistics';

import type { HealthMetric, LinkSide } from '@/types/health';

/** The most people with no real link who may be shown one, over all of their comparisons. */
const FALSE_ALARM_RATES = { clear: 0.05, possible: 0.2 };

/**
 * How that allowance is shared out, by the side on which symptoms are worse. The expected side gets
 * most. Heart rate gets double, as it moves so slowly that its two comparisons are nearly one.
 */
const SHARES: Record<HealthMetric, Record<LinkSide, number>> = {
  sleep: { lower: 0.95, higher: 0.05 },
  steps: { lower: 0.65, higher: 0.35 },
  exercise: { lower: 0.65, higher: 0.35 },
  hr: { lower: 0.1, higher: 1.9 },
  hrv: { lower: 0.95, higher: 0.05 },
};

/** The evidence that a verdict needs (weighted Bonferroni). `compared` has one item a comparison. */
export function proofNeeded(
  verdict: keyof typeof FALSE_ALARM_RATES,
  { metric, worseWhen }: { metric: HealthMetric; worseWhen: LinkSide },
  compared: { metric: HealthMetric }[]
): number {
  const total = sum(compared.flatMap((one) => Object.values(SHARES[one.metric])));
  return -probit((FALSE_ALARM_RATES[verdict] * SHARES[metric][worseWhen]) / total);
}
