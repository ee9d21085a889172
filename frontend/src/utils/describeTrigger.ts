import { minutesInHour } from 'date-fns/constants';

import { SYMPTOM_LABELS } from '@/config/labels';
import { isLearned, isQuickReaction } from '@/rules/triggers/transit';
import type {
  TransitProfile,
  TriggerCandidate,
  TriggerCounts,
  TriggerVerdict,
} from '@/types/triggers';

import { capitalise, countOf, inSentence, listOf } from './format';

export const VERDICT_HEADINGS: Record<TriggerVerdict, string> = {
  standsOut: 'Likely triggers',
  leans: 'Worth watching',
  noLink: 'No clear link',
};

/** "45 min" or "14 h". */
export function formatDelay(hours: number): string {
  const minutes = Math.max(1, Math.round(hours * minutesInHour));
  return minutes < minutesInHour ? `${minutes} min` : `${Math.round(hours)} h`;
}

/** "Garlic", or "Garlic and onion" when `alwaysWith` is not empty. */
export function formatTriggerTitle({ name, alwaysWith }: TriggerCandidate): string {
  return capitalise(listOf([name, ...alwaysWith.map((other) => inSentence(other.name))]));
}

/** "High confidence", or "Quick reaction". */
export function describeConfidence(candidate: TriggerCandidate): string {
  return isQuickReaction(candidate)
    ? 'Quick reaction'
    : `${capitalise(candidate.confidence)} confidence`;
}

/** "4 of 5 times". */
export function describeFollowed({ followedCount, observedCount }: TriggerCounts): string {
  return `${followedCount} of ${countOf(observedCount, 'time')}`;
}

/** "4 of 5 times, against 1 in 10 usually". */
function describeCounts(counts: TriggerCounts): string {
  const followed = describeFollowed(counts);
  if (counts.baselineRate === null) return followed;
  if (counts.baselineRate === 0) return `${followed}, and not at those hours otherwise`;
  const tenths = Math.round(counts.baselineRate * 10);
  if (tenths === 0) return `${followed}, and hardly ever otherwise`;
  return `${followed}, against ${tenths} in 10 usually`;
}

/** "Bloating and gas". */
export function describeLinkedSymptoms({ linkedSymptomTypes }: TriggerCandidate): string {
  return capitalise(listOf(linkedSymptomTypes.map((type) => inSentence(SYMPTOM_LABELS[type]))));
}

/** "Bloating followed about 20 h later: 4 of 5 times, against 1 in 10 usually." */
export function describeTrigger(candidate: TriggerCandidate): string {
  const { usualDelayHours, counts } = candidate;
  if (usualDelayHours === null) return 'No symptom has followed it at any steady delay.';
  const delay = formatDelay(usualDelayHours);
  return `${describeLinkedSymptoms(candidate)} followed about ${delay} later: ${describeCounts(counts)}.`;
}

/** "8 to 32 h". */
function describeTransitRange({ lowHours, highHours }: TransitProfile): string {
  return `${Math.round(lowHours)} to ${formatDelay(highHours)}`;
}

export function describeTransit(transit: TransitProfile): string {
  const estimate = `${formatDelay(transit.meanHours)}, with a range of ${describeTransitRange(transit)}`;
  return isLearned(transit) ? `About ${estimate}` : `Not learned yet, so taken as ${estimate}`;
}
