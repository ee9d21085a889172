import { dayOf, rangeEnding, shiftDay } from '@/rules/days';
import type { Challenge, ChallengeRecord } from '@/types/program';

import { challengeDaysOf, type Evidence, lastPortion } from './challengeDays';
import { averageSeverityOf, type Verdict, verdictOf } from './verdict';

export const WASHOUT_DAYS = 3;

interface Standing {
  isLatest: boolean;
  /** Its ingredient has gluten, and the user has coeliac disease. */
  isBarred: boolean;
}

function stopperOf(
  record: ChallengeRecord,
  { result }: Verdict,
  { isLatest, isBarred }: Standing
): Challenge['stoppedBy'] {
  if (record.abandoned) return 'user';
  if (isBarred && result !== 'not_tolerated') return 'coeliac';
  // Taking back an old result must not make two challenges active.
  return result || isLatest ? undefined : 'laterChallenge';
}

function challengeOf(record: ChallengeRecord, evidence: Evidence, standing: Standing): Challenge {
  const { dayStartHour, today } = evidence;
  const days = challengeDaysOf(record, evidence);
  const startDate = days[0]?.eaten?.day ?? dayOf(record.startedAt, dayStartHour);
  const facts = { ...record, startDate, days, averageSeverity: averageSeverityOf(days) };

  const verdict = verdictOf(days);
  const stoppedBy = stopperOf(record, verdict, standing);
  const lastEvent = verdict.endedBy ?? lastPortion(days);
  if (!stoppedBy && !verdict.result) return { ...facts, state: lastEvent ? 'active' : 'planned' };

  const lastRestDay = lastEvent && shiftDay(dayOf(lastEvent.at, dayStartHour), WASHOUT_DAYS);
  const isResting = lastRestDay && today <= lastRestDay && standing.isLatest;
  const washout = isResting ? rangeEnding(lastRestDay, WASHOUT_DAYS) : undefined;
  if (stoppedBy) return { ...facts, state: 'abandoned', stoppedBy, washout };

  const toleratedGrams = standing.isBarred ? undefined : verdict.toleratedGrams;
  return { ...facts, ...verdict, toleratedGrams, state: washout ? 'washout' : 'done', washout };
}

/** `records` are oldest first, and end with the latest one. */
export function challengesOf(
  records: ChallengeRecord[],
  evidence: Evidence,
  barredIds: string[]
): Challenge[] {
  return records.map((record) =>
    challengeOf(record, evidence, {
      isLatest: record === records.at(-1),
      isBarred: barredIds.includes(record.ingredientId),
    })
  );
}

export function isRunning({ state }: Challenge): boolean {
  return state === 'planned' || state === 'active';
}

/** Running or in its washout, so that no other may begin. */
export function isCurrent(challenge: Challenge): boolean {
  return isRunning(challenge) || challenge.washout !== undefined;
}
