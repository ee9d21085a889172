import { GROUP_LABELS, SYMPTOM_LABELS } from '@/config/labels';
import { calendarDateOf, daysBetween } from '@/rules/days';
import type { Challenge } from '@/types/program';
import type { DayKey, DayRange, Moment } from '@/types/time';
import type { TriggerCandidate } from '@/types/triggers';
import { describeConfidence, describeLinkedSymptoms } from '@/utils/describeTrigger';
import {
  capitalise,
  countOf,
  formatDay,
  formatNumber,
  formatTime,
  inSentence,
  listOf,
} from '@/utils/format';
import { describePortion, formatAmount } from '@/utils/portions';
import type { Food } from '@tumwell/common/foods/types';

export const NO_GLUTEN_CHALLENGE =
  'With coeliac disease, gluten harms the gut even when you feel fine, so no amount is safe to test.';

const STOP_MESSAGES: Record<NonNullable<Challenge['stoppedBy']>, string> = {
  user: 'You stopped this challenge, so it has no result.',
  coeliac: `Eat no more of it. ${NO_GLUTEN_CHALLENGE}`,
  laterChallenge: 'Its entries changed after your next challenge began, which left it unfinished.',
};

export function describeGroups({ groups, ownLevel, isUntested }: Food): string {
  if (groups.length > 0) {
    const groupLabels = groups.map((group) => inSentence(GROUP_LABELS[group]));
    return capitalise(listOf(groupLabels));
  }
  if (ownLevel) return 'Your own food';
  return isUntested ? 'FODMAP level unknown' : 'No FODMAP group';
}

/** For example "High confidence · Bloating and gas". */
export function describeSuspect(candidate: TriggerCandidate): string {
  return `${describeConfidence(candidate)} · ${describeLinkedSymptoms(candidate)}`;
}

/** For example "1.5 g (½ clove)". */
export function describeAmount(food: Food, grams: number): string {
  return `${formatAmount(food.serving, grams)} (${describePortion(food.serving, grams)})`;
}

/** For example "Friday at 09:00". */
export function formatWeekdayAndTime(moment: Moment): string {
  return `${formatDay(calendarDateOf(moment), 'name')} at ${formatTime(moment)}`;
}

/** Counts the days of `washout` after `today`: "2 days left", or "last day". */
export function formatWashoutCountdown(washout: DayRange, today: DayKey): string {
  const remainingDayCount = daysBetween(today, washout.to);
  return remainingDayCount > 0 ? `${countOf(remainingDayCount, 'day')} left` : 'last day';
}

function describeSymptoms({ endedBy, averageSeverity }: Challenge): string {
  if (endedBy) {
    return `${SYMPTOM_LABELS[endedBy.type]} at ${endedBy.severity} of 10 ended this challenge.`;
  }
  if (averageSeverity === 0) return 'No symptom followed any portion.';
  // Rounded up, so that a partial result (above 2) never displays as 2.
  const roundedAverage = Math.ceil(averageSeverity * 10) / 10;
  return `Your symptoms averaged ${formatNumber(roundedAverage)} of 10.`;
}

/** The reason for the outcome of an ended `challenge`, with the portion that was tolerated. */
export function explainOutcome(challenge: Challenge, food: Food): string {
  const { stoppedBy, toleratedGrams } = challenge;
  if (stoppedBy) return STOP_MESSAGES[stoppedBy];
  const tolerance = toleratedGrams
    ? `You tolerated ${describeAmount(food, toleratedGrams)}.`
    : 'No amount counts as tolerated.';
  return `${describeSymptoms(challenge)} ${tolerance}`;
}
