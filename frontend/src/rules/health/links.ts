import type { DiaryDay } from '@/types/diary';
import {
  HEALTH_METRICS,
  type HealthDay,
  type HealthLink,
  type LinkVerdict,
  type Measure,
} from '@/types/health';
import type { DayKey } from '@/types/time';

import { evidenceOf } from './evidence';
import { groupsOf, otherSide } from './groups';
import { measureIn } from './healthDays';
import { LINK_WINDOW_DAYS, type PairedDay, type Pairing, pairingOf } from './pairs';
import { proofNeeded } from './proof';
import { markSameFindings } from './sameFinding';

export const MIN_PAIRED_DAYS = 14;
/** Fewer bad days than this can line up with a measure by luck alone. */
const MIN_SYMPTOM_DAYS = 4;
const LAGS = [0, 1];
const VERDICT_ORDER: LinkVerdict[] = ['clear', 'possible', 'none', 'tooFewDays'];

/** One measure against the symptoms of the same day, or of the next. */
interface Comparison extends Pick<HealthLink, 'metric' | 'basis' | 'lagDays' | 'worseWhen'> {
  pairs: PairedDay[];
  evidence: number;
}

function hasEnoughDays({ pairs }: Pick<Comparison, 'pairs'>): boolean {
  return pairs.length >= MIN_PAIRED_DAYS;
}

function compare(measure: Measure, lagDays: number, pairing: Pairing): Comparison {
  const pairs = pairing({ ...measure, lagDays });
  const score = hasEnoughDays({ pairs }) ? evidenceOf(pairs) : 0;
  const worseWhen = score > 0 ? 'higher' : 'lower';
  return { ...measure, lagDays, worseWhen, pairs, evidence: Math.abs(score) };
}

/** The link that a comparison gives, and its strength among links of the same verdict. */
function judge(comparison: Comparison, made: Comparison[]): { link: HealthLink; strength: number } {
  const { pairs, evidence, ...subject } = comparison;
  const { metric, worseWhen, lagDays } = subject;
  const facts = { ...subject, pairedDays: pairs.length, sameFindingAs: null };
  if (!hasEnoughDays(comparison)) {
    return { link: { ...facts, verdict: 'tooFewDays', groups: null }, strength: pairs.length };
  }

  const groups = groupsOf(pairs, metric, worseWhen === 'lower' ? 1 / 3 : 2 / 3);
  const isLinked =
    evidence >= proofNeeded('possible', subject, made) &&
    pairs.filter(({ load }) => load > 0).length >= MIN_SYMPTOM_DAYS &&
    // A link must also show in the plain averages that the user sees.
    groups !== null &&
    groups[worseWhen].meanLoad > groups[otherSide(worseWhen)].meanLoad;
  if (!isLinked) {
    const halves = groupsOf(pairs, metric, 1 / 2);
    return { link: { ...facts, verdict: 'none', groups: halves }, strength: -lagDays };
  }

  const strength = evidence - proofNeeded('clear', subject, made);
  return { link: { ...facts, verdict: strength >= 0 ? 'clear' : 'possible', groups }, strength };
}

/** One link for each of the five measures, strongest first. */
export function findHealthLinks(
  days: DiaryDay[],
  healthDays: HealthDay[],
  today: DayKey
): HealthLink[] {
  const pairing = pairingOf(days, healthDays, today);
  const comparisons = HEALTH_METRICS.flatMap((metric) =>
    LAGS.map((lagDays) => compare(measureIn(healthDays, metric), lagDays, pairing))
  );
  const made = comparisons.filter(hasEnoughDays);
  const rank = (link: HealthLink): number => VERDICT_ORDER.indexOf(link.verdict);
  const bestOfEach = comparisons
    .map((comparison) => judge(comparison, made))
    .sort((a, b) => rank(a.link) - rank(b.link) || b.strength - a.strength)
    .map(({ link }) => link)
    .filter((link, index, all) => all.findIndex(({ metric }) => metric === link.metric) === index);
  return markSameFindings(bestOfEach, healthDays.slice(-LINK_WINDOW_DAYS));
}
