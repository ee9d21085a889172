import { millisecondsInHour } from 'date-fns/constants';

import { groupIntoDays } from '@/rules/diaryDays';
import { analyseTriggers } from '@/rules/triggers/analyseTriggers';
import type { Entry, Meal, MealItem, SymptomType } from '@/types/entries';
import { runInSlices } from '@/utils/background';

import { at, meal, symptom, water } from './entries';

const DAY_ONE_MS = Date.parse('2026-10-01T00:00Z');
const BASIS = { dayStartHour: 0, waterGoalMl: 2000, pastWaterGoals: [] };

/** Returns the ISO time of `hour` on `day`. Day 1 is 1 October 2026, in UTC. */
export function getTime(day: number, hour: number) {
  return new Date(DAY_ONE_MS + ((day - 1) * 24 + hour) * millisecondsInHour).toISOString();
}

export function listDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => index + 1);
}

/** Returns one water entry for each of the first `dayCount` days, which makes them logged days. */
export function createLoggedDays(dayCount: number) {
  return listDays(dayCount).map((day) => water(getTime(day, 9)));
}

export function createMeals(
  days: number[],
  hour: number,
  foods: (string | MealItem)[],
  name = 'Dinner'
) {
  return days.map((day) => meal(getTime(day, hour), foods, name));
}

/** Returns one symptom `delayHours` after each of `meals`. */
export function createReactions(
  meals: Meal[],
  delayHours: number,
  type: SymptomType = 'bloating',
  severity = 6
) {
  return meals.map(({ at: { epochMs } }) =>
    symptom(new Date(epochMs + delayHours * millisecondsInHour).toISOString(), severity, type)
  );
}

/** Ten logged days with garlic five times, and bloating of severity 6 at 20 h after the first four. */
export function createGarlicDiary(foods: (string | MealItem)[] = ['garlic']): Entry[] {
  const meals = createMeals([1, 3, 5, 7, 9], 19, foods);
  return [...createLoggedDays(10), ...meals, ...createReactions(meals.slice(0, 4), 20)];
}

export function groupEntries(entries: Entry[]) {
  return groupIntoDays({ entries, noSymptomDays: [] }, BASIS);
}

export function analyseEntries(entries: Entry[], now = getTime(400, 0)) {
  return runInSlices(analyseTriggers(groupEntries(entries), at(now), 0));
}

export async function analyseFood(name: string, entries: Entry[], now?: string) {
  const { candidates } = await analyseEntries(entries, now);
  return candidates.find((candidate) => candidate.name === name);
}
