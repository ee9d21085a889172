import { dayOf } from '@/rules/days';
import { byTime, hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { ChallengeDay, ChallengeRecord } from '@/types/program';
import type { DayKey, Moment } from '@/types/time';

import { gramsIn } from './portions';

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

export function mayReactAt(meal: Meal, moment: Moment): boolean {
  const hours = hoursBetween(meal.at, moment);
  return hours >= 0 && hours <= REACTION_HOURS;
}

function wasSymptomFree(day: DayKey, { noSymptomDays, symptoms, dayStartHour }: Evidence): boolean {
  return noSymptomDays.includes(day) && !symptoms.some(({ at }) => dayOf(at, dayStartHour) === day);
}

export function challengeDaysOf(record: ChallengeRecord, evidence: Evidence): ChallengeDay[] {
  const { ingredientId, dayPortionsGrams, portions } = record;
  const latestFirst = evidence.meals
    .filter((meal) => portions.some(({ mealId }) => mealId === meal.id))
    .filter((meal) => gramsIn(meal, ingredientId) > 0)
    .sort(byTime)
    .reverse();

  return dayPortionsGrams.map((target, index) => {
    const number = index + 1;
    const portion = portions.find((one) => one.number === number);
    const meal = latestFirst.find(({ id }) => id === portion?.mealId);
    if (!portion || !meal) return { number, grams: target, symptoms: [], checkedIn: false };

    const day = dayOf(meal.at, evidence.dayStartHour);
    const symptoms = evidence.symptoms
      .filter(({ at }) => latestFirst.find((one) => mayReactAt(one, at)) === meal)
      .sort(byTime);
    const wasClear = portion.clear || (!portion.tappedBefore && wasSymptomFree(day, evidence));
    const checkedIn = symptoms.length > 0 || wasClear;
    return {
      number,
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
