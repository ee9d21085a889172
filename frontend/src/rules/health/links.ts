import type { DiaryDay } from '@/types/diary';
import {
  HEALTH_METRICS,
  type HealthDay,
  type HealthLink,
  type LinkVerdict,
  type Measure,
} from '@/types/health';
import type { DayKey } from '@/types/time';
import type { Work } from '@/types/work';

import { calculateAssociation } from './association';
import { measureIn } from './healthDays';
import { createPairing, LINK_WINDOW_DAYS, type PairDays } from './pairs';
import { markSameFindings } from './sameFinding';
import { type Comparison, evaluateComparison, MIN_PAIRED_DAYS, type RankedLink } from './verdict';

export const LAG_DAYS = [0, 1];
const VERDICT_RANKS: Record<LinkVerdict, number> = {
  clear: 0,
  possible: 1,
  none: 2,
  tooFewDays: 3,
};

function buildComparison(measure: Measure, lagDays: number, pairDays: PairDays): Comparison {
  const pairs = pairDays({ ...measure, lagDays });
  const zScore = pairs.length >= MIN_PAIRED_DAYS ? calculateAssociation(pairs) : 0;
  const worseWhen = zScore > 0 ? 'higher' : 'lower';
  return { ...measure, lagDays, worseWhen, pairs, absoluteZScore: Math.abs(zScore) };
}

function compareByStrength(a: RankedLink, b: RankedLink): number {
  return VERDICT_RANKS[a.link.verdict] - VERDICT_RANKS[b.link.verdict] || b.priority - a.priority;
}

function selectStrongestPerMetric(rankedLinks: RankedLink[]): HealthLink[] {
  const links: HealthLink[] = [];
  for (const { link } of [...rankedLinks].sort(compareByStrength)) {
    if (!links.some(({ metric }) => metric === link.metric)) links.push(link);
  }
  return links;
}

/** One link for each of the five metrics, strongest first. */
export function* findHealthLinks(
  days: DiaryDay[],
  healthDays: HealthDay[],
  today: DayKey
): Work<HealthLink[]> {
  const pairDays = createPairing(days, healthDays, today);
  const comparisons: Comparison[] = [];
  for (const metric of HEALTH_METRICS) {
    for (const lagDays of LAG_DAYS) {
      yield;
      comparisons.push(buildComparison(measureIn(healthDays, metric), lagDays, pairDays));
    }
  }

  const testedMetrics = comparisons
    .filter(({ pairs }) => pairs.length >= MIN_PAIRED_DAYS)
    .map(({ metric }) => metric);
  const rankedLinks: RankedLink[] = [];
  for (const comparison of comparisons) {
    yield;
    rankedLinks.push(evaluateComparison(comparison, testedMetrics));
  }

  const links = selectStrongestPerMetric(rankedLinks);
  return markSameFindings(links, healthDays.slice(-LINK_WINDOW_DAYS));
}
