import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { dayOf, dayStartWallMs, shiftDay } from '@/rules/days';
import type { Challenge, ChallengeDay, EatenPortion } from '@/types/program';
import type { Moment } from '@/types/time';

import { isRunning } from './challenge';
import { lastPortion, mayReactAt } from './challengeDays';

/** Prevents a portion at 23:30 from making the next one due at midnight. */
const MIN_PORTION_INTERVAL_HOURS = 12;

export interface EatStep {
  kind: 'eat';
  day: ChallengeDay;
  /** 24 h after the previous portion. Set only when that is on a past diary day. */
  missedAt?: Moment;
}

export interface WaitStep {
  kind: 'wait';
  day: ChallengeDay;
  /** 24 h after the previous portion. The portion can be logged some hours earlier. */
  suggestedAt: Moment;
}

export interface CheckInStep {
  kind: 'checkIn';
  day: ChallengeDay;
  portion: EatenPortion;
  /** True when a symptom logged at `now` would not count for `portion`. */
  isLate: boolean;
}

/** The start of the next diary day, or the first whole hour after the minimum interval if later. */
function calculateDueEpochMs(previousAt: Moment, now: Moment, dayStartHour: number): number {
  const offsetMs = now.offsetMinutes * millisecondsInMinute;
  const nextDay = shiftDay(dayOf(previousAt, dayStartHour), 1);
  const previousWallHour = Math.ceil((previousAt.epochMs + offsetMs) / millisecondsInHour);
  const dueWallMs = Math.max(
    dayStartWallMs(nextDay, dayStartHour),
    (previousWallHour + MIN_PORTION_INTERVAL_HOURS) * millisecondsInHour
  );
  return dueWallMs - offsetMs;
}

/** A challenge superseded by a later one still accepts check-ins, but no more portions. */
function isAwaitingInput(challenge: Challenge): boolean {
  if (isRunning(challenge)) return true;
  return challenge.stoppedBy === 'laterChallenge' && challenge.days.every((day) => day.eaten);
}

/** The step for the first day without a check-in. Returns undefined once `challenge` has ended. */
export function getNextStep(
  challenge: Challenge,
  now: Moment,
  dayStartHour: number
): EatStep | WaitStep | CheckInStep | undefined {
  const { days } = challenge;
  const day = days.find(({ checkedIn }) => !checkedIn);
  if (!day || !isAwaitingInput(challenge)) return undefined;

  const portion = day.eaten;
  if (portion) {
    const isLate = portion.meal !== lastPortion(days) || !mayReactAt(portion.meal, now);
    return { kind: 'checkIn', day, portion, isLate };
  }

  const previousAt = lastPortion(days.slice(0, day.number))?.at;
  if (!previousAt) return { kind: 'eat', day };

  const suggestedAt = { ...previousAt, epochMs: previousAt.epochMs + millisecondsInDay };
  const dueEpochMs = calculateDueEpochMs(previousAt, now, dayStartHour);
  if (now.epochMs < dueEpochMs) return { kind: 'wait', day, suggestedAt };

  const isMissed = dayOf(suggestedAt, dayStartHour) < dayOf(now, dayStartHour);
  return { kind: 'eat', day, missedAt: isMissed ? suggestedAt : undefined };
}
