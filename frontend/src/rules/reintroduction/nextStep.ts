import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { dayOf, dayStartWallMs, shiftDay } from '@/rules/days';
import { wallMs } from '@/rules/moments';
import type { ChallengeDay, EatenPortion } from '@/types/program';
import type { Moment } from '@/types/time';

import { lastPortion, mayReactAt } from './challengeDays';

/** Keeps a portion at 23:30 from being followed by the next one at midnight. */
const LEAST_HOURS_APART = 12;

export type ChallengeStep = { day: ChallengeDay } & (
  | { kind: 'eat'; /** When it was due, if that day has gone by. */ missedAt?: Moment }
  | { kind: 'wait'; until: Moment }
  | {
      kind: 'checkIn';
      eaten: EatenPortion;
      /** A symptom felt now would not count. */ isLate: boolean;
    }
);

/** On a later diary day, and on the hour. */
function dueAfter(portionAt: Moment, now: Moment, dayStartHour: number): Moment {
  const offsetMs = wallMs(now) - now.epochMs;
  const nextDay = dayStartWallMs(shiftDay(dayOf(portionAt, dayStartHour), 1), dayStartHour);
  const hour = Math.ceil((portionAt.epochMs + offsetMs) / millisecondsInHour) + LEAST_HOURS_APART;
  return { ...now, epochMs: Math.max(nextDay, hour * millisecondsInHour) - offsetMs };
}

/** The first thing that these days still lack. */
export function nextStep(
  days: ChallengeDay[],
  now: Moment,
  dayStartHour: number
): ChallengeStep | undefined {
  const day = days.find(({ checkedIn }) => !checkedIn);
  if (!day) return undefined;

  const { eaten } = day;
  if (eaten) {
    const isLate = eaten.meal !== lastPortion(days) || !mayReactAt(eaten.meal, now);
    return { kind: 'checkIn', day, eaten, isLate };
  }

  const before = lastPortion(days.slice(0, day.number))?.at;
  if (!before) return { kind: 'eat', day };
  const until = dueAfter(before, now, dayStartHour);
  if (now.epochMs < until.epochMs) return { kind: 'wait', day, until };

  const dayLater = { ...before, epochMs: before.epochMs + millisecondsInDay };
  const wasMissed = dayOf(dayLater, dayStartHour) < dayOf(now, dayStartHour);
  return { kind: 'eat', day, missedAt: wasMissed ? dayLater : undefined };
}
