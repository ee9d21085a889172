import { getOppositeSide, NONZERO_THRESHOLD } from '@/rules/health/groups';
import { isFinding } from '@/rules/health/sameFinding';
import { MIN_PAIRED_DAYS } from '@/rules/health/verdict';
import type { HealthFinding, HealthLink, HealthMetric, LinkSide } from '@/types/health';

import { formatMeasure, getMeasureName } from './describeHealth';
import { countOf, inSentence } from './format';

const NO_BREAK_SPACE = '\u00a0';

const GROUP_NAMES: Record<HealthMetric, Record<LinkSide, string>> = {
  sleep: { lower: 'shorter nights', higher: 'longer nights' },
  steps: { lower: 'fewer steps', higher: 'more steps' },
  exercise: { lower: 'less exercise', higher: 'more exercise' },
  hr: { lower: 'a slower pulse', higher: 'a faster pulse' },
  hrv: { lower: 'lower variability', higher: 'higher variability' },
};
const ANY_EXERCISE_GROUP_NAMES = { lower: 'no exercise', higher: 'exercise' };

function isSplitByAnyExercise({ metric, groups }: HealthLink): boolean {
  return metric === 'exercise' && groups?.threshold === NONZERO_THRESHOLD;
}

/** "After shorter nights" or "Days with fewer steps". */
export function getGroupLabel(link: HealthLink, side: LinkSide): string {
  const names = isSplitByAnyExercise(link) ? ANY_EXERCISE_GROUP_NAMES : GROUP_NAMES[link.metric];
  // Sleep is dated by waking, so at lag 0 it already precedes the symptoms.
  const prefixByLag =
    link.metric === 'sleep' ? ['After', 'Second day after'] : ['Days with', 'After days with'];
  return `${prefixByLag[link.lagDays]} ${names[side]}`;
}

/** "Split at 6 h 30"; null when the group labels already say where. */
export function describeSplit(link: HealthLink): string | null {
  if (!link.groups || isSplitByAnyExercise(link)) return null;
  return `Split at ${formatMeasure(link.metric, link.groups.threshold)}`;
}

/** "under 6 h 30" or "9,000 steps or more". */
function describeWorseValues({ metric, groups, worseWhen }: HealthFinding): string {
  const threshold = formatMeasure(metric, groups.threshold).replaceAll(' ', NO_BREAK_SPACE);
  return worseWhen === 'lower' ? `under ${threshold}` : `${threshold} or more`;
}

function describeWorseNights(link: HealthFinding): string {
  const values = describeWorseValues(link);
  if (link.basis === 'inBed') return `nights with ${values} in bed`;
  return link.worseWhen === 'lower' ? `nights ${values}` : `nights of ${values}`;
}

function describeWorseDay(link: HealthFinding): string {
  const values = describeWorseValues(link);
  if (isSplitByAnyExercise(link)) {
    return link.worseWhen === 'lower' ? 'you did no exercise' : 'you exercised';
  }
  if (link.metric === 'exercise') return `you exercised for ${values}`;
  if (link.metric === 'steps') return `you took ${values}`;
  return `your ${inSentence(getMeasureName(link))} was ${values}`;
}

/** When symptoms were worse, as a clause that implies no cause. */
export function describeCondition(link: HealthFinding): string {
  const isSameDay = link.lagDays === 0;
  if (link.metric === 'sleep') {
    return `${isSameDay ? 'after' : 'on the second day after'} ${describeWorseNights(link)}`;
  }
  return `${isSameDay ? 'on days when' : 'the day after'} ${describeWorseDay(link)}`;
}

function describeRatio(ratio: number): string {
  if (ratio < 1.15) return 'a little stronger';
  if (ratio < 1.85) return `about ${Math.round((ratio - 1) * 10) * 10}% stronger`;
  if (ratio < 2.5) return 'about twice as strong';
  if (ratio < 5.5) return `about ${Math.round(ratio)} times as strong`;
  return 'more than 5 times as strong';
}

/** A caption for a link whose verdict is `none` or `tooFewDays`. */
export function describeNonFinding({ verdict, pairedDays }: HealthLink): string {
  if (verdict === 'tooFewDays') return `${pairedDays} of ${MIN_PAIRED_DAYS} days needed`;
  return `No clear link in ${countOf(pairedDays, 'day')}`;
}

/** One sentence for a link of any verdict. */
export function describeLink(link: HealthLink): string {
  if (!isFinding(link)) return `${describeNonFinding(link)}.`;

  const worseLoad = link.groups[link.worseWhen].meanLoad;
  const betterLoad = link.groups[getOppositeSide(link.worseWhen)].meanLoad;
  if (betterLoad === 0) return `You only had symptoms ${describeCondition(link)}.`;
  return `Your symptoms were ${describeRatio(worseLoad / betterLoad)} ${describeCondition(link)}.`;
}
