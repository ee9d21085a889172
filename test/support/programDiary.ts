import { daysIn, shiftDay } from '@/rules/days';

import { meal, symptom } from './entries';

interface ProgramDiaryOptions {
  from: string;
  to: string;
  /** Days in the range that get no entry. */
  skippedDays?: string[];
  /** Days with garlic at 19:00, each followed by bloating 20 h later. */
  garlicDays?: string[];
}

/** Diary records in which each day has a rice lunch and a "no symptoms" tap. */
export function buildProgramDiary({
  from,
  to,
  skippedDays = [],
  garlicDays = [],
}: ProgramDiaryOptions) {
  const days = daysIn({ from, to }).filter((day) => !skippedDays.includes(day));
  const lunches = days.map((day) => meal(`${day}T12:00`, ['rice']));
  const garlicMeals = garlicDays.map((day) => meal(`${day}T19:00`, ['garlic']));
  const symptoms = garlicDays.map((day) => symptom(`${shiftDay(day, 1)}T15:00`, 6));
  return { entries: [...lunches, ...garlicMeals, ...symptoms], noSymptomDays: days };
}

export const GARLIC_DAYS = ['2027-01-08', '2027-01-11', '2027-01-14', '2027-01-17', '2027-01-20'];
