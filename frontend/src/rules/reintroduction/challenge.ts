import { dayOf, rangeEnding, shiftDay } from '@/rules/days';
import { byTime } from '@/rules/moments';
import type { Challenge, ChallengeDay, ChallengeRecord } from '@/types/program';
import type { DayRange } from '@/types/time';

import { challengeDaysOf, type Evidence, lastPortion } from './challengeDays';
import { averageSeverityOf, type Verdict, verdictOf } from './verdict';

export const WASHOUT_DAYS = 3;

interface ChallengeContext {
  isLatest: boolean;
  /** The ingredient contains gluten and the user has coeliac disease. */
  isBarred: boolean;
}

function getStopReason(
  record: ChallengeRecord,
  { result }: Verdict,
  { isLatest, isBarred }: ChallengeContext
): Challenge['stoppedBy'] {
  if (record.abandoned) return 'user';
  if (isBarred && result !== 'not_tolerated') return 'coeliac';
  // An older challenge that loses its result must not become a second active one.
  if (!result && !isLatest) return 'laterChallenge';
  return undefined;
}

/**
 * The `WASHOUT_DAYS` after the last portion or the severe symptom, whichever is later.
 * Returns undefined when no portion was eaten, or when `today` is past the range.
 */
function getPendingWashout(
  days: ChallengeDay[],
  { endedBy }: Verdict,
  { dayStartHour, today }: Evidence
): DayRange | undefined {
  const entries = [endedBy, lastPortion(days)].filter((entry) => entry !== undefined);
  const lastEntry = entries.sort(byTime).at(-1);
  if (!lastEntry) return undefined;
  const endDay = shiftDay(dayOf(lastEntry.at, dayStartHour), WASHOUT_DAYS);
  return today <= endDay ? rangeEnding(endDay, WASHOUT_DAYS) : undefined;
}

function evaluateChallenge(
  record: ChallengeRecord,
  evidence: Evidence,
  context: ChallengeContext
): Challenge {
  const days = challengeDaysOf(record, evidence);
  const startDate = days[0]?.eaten?.day ?? dayOf(record.startedAt, evidence.dayStartHour);
  const base = { ...record, startDate, days, averageSeverity: averageSeverityOf(days) };

  const verdict = verdictOf(days);
  const stoppedBy = getStopReason(record, verdict, context);
  if (!stoppedBy && !verdict.result) {
    return { ...base, state: lastPortion(days) ? 'active' : 'planned' };
  }

  const washout = context.isLatest ? getPendingWashout(days, verdict, evidence) : undefined;
  if (stoppedBy) return { ...base, state: 'abandoned', stoppedBy, washout };

  const toleratedGrams = context.isBarred ? undefined : verdict.toleratedGrams;
  return { ...base, ...verdict, toleratedGrams, state: washout ? 'washout' : 'done', washout };
}

/** `records` are oldest first, and must end with the latest stored record. */
export function evaluateChallenges(
  records: ChallengeRecord[],
  evidence: Evidence,
  barredIds: string[]
): Challenge[] {
  return records.map((record) =>
    evaluateChallenge(record, evidence, {
      isLatest: record === records.at(-1),
      isBarred: barredIds.includes(record.ingredientId),
    })
  );
}

export function isRunning({ state }: Challenge): boolean {
  return state === 'planned' || state === 'active';
}

/** True while `challenge` is running or in its washout, which blocks a new challenge. */
export function isCurrent(challenge: Challenge): boolean {
  return isRunning(challenge) || challenge.washout !== undefined;
}
