import { sum } from 'simple-statistics';

import { dayOf } from '@/rules/days';
import { ingredientKey } from '@/rules/mealItems';
import { byTime, hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { ChallengeDay, ChallengeRecord } from '@/types/program';
import type { DayKey } from '@/types/time';

/** How long after a portion a symptom may still be a reaction to it. */
export const REACTION_HOURS = 48;

/** The part of the diary that challenges are judged on. */
export interface Evidence {
  meals: Meal[];
  symptoms: Symptom[];
  noSymptomDays: DayKey[];
  dayStartHour: number;
  today: DayKey;
}

function gramsIn(meal: Meal, ingredientId: string): number {
  const items = meal.items.filter((item) => ingredientKey(item) === ingredientId);
  return sum(items.map((item) => item.grams));
}

function isReactionTo(meal: Meal, symptom: Symptom): boolean {
  const hours = hoursBetween(meal.at, symptom.at);
  return hours >= 0 && hours <= REACTION_HOURS;
}

/** Today's tap may be older than the portion, so only a day that is over speaks for it. */
function wasSymptomFree(day: DayKey, evidence: Evidence): boolean {
  const { noSymptomDays, symptoms, dayStartHour, today } = evidence;
  const isOnDay = (symptom: Symptom): boolean => dayOf(symptom.at, dayStartHour) === day;
  return day < today && noSymptomDays.includes(day) && !symptoms.some(isOnDay);
}

export function challengeDaysOf(record: ChallengeRecord, evidence: Evidence): ChallengeDay[] {
  const { mealIds, ingredientId, dayPortionsGrams, clearDays } = record;
  const latestFirst = evidence.meals
    .filter((meal) => mealIds.includes(meal.id) && gramsIn(meal, ingredientId) > 0)
    .sort(byTime)
    .reverse();

  return ([0, 1, 2] as const).map((index) => {
    const place = { number: index + 1, mealId: mealIds[index] };
    const meal = latestFirst.find(({ id }) => id === place.mealId);
    if (!meal) return { ...place, grams: dayPortionsGrams[index], symptoms: [], checkedIn: false };

    const day = dayOf(meal.at, evidence.dayStartHour);
    const symptoms = evidence.symptoms
      .filter((symptom) => latestFirst.find((one) => isReactionTo(one, symptom)) === meal)
      .sort(byTime);
    const checkedIn =
      symptoms.length > 0 || clearDays.includes(place.number) || wasSymptomFree(day, evidence);
    return {
      ...place,
      grams: gramsIn(meal, ingredientId),
      eaten: { meal, day },
      symptoms,
      checkedIn,
    };
  });
}

export function lastPortion(days: ChallengeDay[]): Meal | undefined {
  return days
    .flatMap(({ eaten }) => eaten?.meal ?? [])
    .sort(byTime)
    .at(-1);
}
