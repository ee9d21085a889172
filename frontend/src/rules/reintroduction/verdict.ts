import { max, mean } from 'simple-statistics';

import type { Challenge, ChallengeDay } from '@/types/program';

/** A symptom this strong ends a challenge at once. */
export const STOPPING_SEVERITY = 6;
const TOLERATED_AVERAGE = 2;

export type Verdict = Pick<Challenge, 'result' | 'toleratedGrams' | 'endedBy'>;

export function averageSeverityOf(days: ChallengeDay[]): number {
  const severities = days.flatMap((day) => day.symptoms.map((symptom) => symptom.severity));
  return severities.length > 0 ? mean(severities) : 0;
}

function severeSymptomIn(days: ChallengeDay[]): Verdict['endedBy'] {
  return days.flatMap((day) => day.symptoms).find(({ severity }) => severity >= STOPPING_SEVERITY);
}

function passed(day: ChallengeDay): boolean {
  return day.checkedIn && !severeSymptomIn([day]) && averageSeverityOf([day]) <= TOLERATED_AVERAGE;
}

function largestPortion(days: ChallengeDay[]): number | undefined {
  return days.length > 0 ? max(days.map((day) => day.grams)) : undefined;
}

/** Empty until a severe symptom, or until every day has its check-in. */
export function verdictOf(days: ChallengeDay[]): Verdict {
  const endedBy = severeSymptomIn(days);
  if (!endedBy && !days.every((day) => day.checkedIn)) return {};
  if (!endedBy && averageSeverityOf(days) <= TOLERATED_AVERAGE) {
    return { result: 'tolerated', toleratedGrams: largestPortion(days) };
  }
  const firstTrouble = days.findIndex((day) => !passed(day));
  const toleratedGrams = largestPortion(days.slice(0, firstTrouble));
  return { result: endedBy ? 'not_tolerated' : 'partial', toleratedGrams, endedBy };
}
