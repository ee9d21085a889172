import type { HealthLink, HealthMetric } from '@/types/health';

import { getOppositeSide, splitIntoGroups } from './groups';
import type { PairedDay } from './pairs';
import { getCriticalZScore } from './significance';

export const MIN_PAIRED_DAYS = 14;
/** With fewer days of nonzero load, the normal approximation gives false positives. */
const MIN_SYMPTOM_DAYS = 4;
/** A finding compares the third of days on its `worseWhen` side with the rest. */
const LOWER_FRACTIONS = { lower: 1 / 3, higher: 2 / 3 };

/** One measure against the symptom load at one lag. */
export interface Comparison extends Pick<HealthLink, 'metric' | 'basis' | 'lagDays' | 'worseWhen'> {
  pairs: PairedDay[];
  absoluteZScore: number;
}

export interface RankedLink {
  link: HealthLink;
  /** Orders links of the same verdict, highest first. */
  priority: number;
}

export function evaluateComparison(
  comparison: Comparison,
  testedMetrics: HealthMetric[]
): RankedLink {
  const { pairs, absoluteZScore, ...fields } = comparison;
  const { metric, worseWhen, lagDays } = fields;
  const base = { ...fields, pairedDays: pairs.length, sameFindingAs: null };
  if (pairs.length < MIN_PAIRED_DAYS) {
    return { link: { ...base, verdict: 'tooFewDays', groups: null }, priority: pairs.length };
  }

  const groups = splitIntoGroups(pairs, metric, LOWER_FRACTIONS[worseWhen]);
  const isSignificant = absoluteZScore >= getCriticalZScore('possible', fields, testedMetrics);
  const hasEnoughSymptoms = pairs.filter(({ load }) => load > 0).length >= MIN_SYMPTOM_DAYS;
  // The unadjusted means are what the user sees, so they must agree with the adjusted test.
  const meansAgree =
    groups !== null && groups[worseWhen].meanLoad > groups[getOppositeSide(worseWhen)].meanLoad;
  if (!isSignificant || !hasEnoughSymptoms || !meansAgree) {
    const halves = splitIntoGroups(pairs, metric, 1 / 2);
    return { link: { ...base, verdict: 'none', groups: halves }, priority: -lagDays };
  }

  const margin = absoluteZScore - getCriticalZScore('clear', fields, testedMetrics);
  const verdict = margin >= 0 ? 'clear' : 'possible';
  return { link: { ...base, verdict, groups }, priority: margin };
}
