import { daysIn } from '@/rules/days';
import { hasMeal, ofKind, symptomLoad, symptomsKnown, waterDrunk } from '@/rules/diaryDays';
import { highItemsEaten, scoreDay } from '@/rules/score';
import type { DiaryDay } from '@/types/diary';
import type { DayKey, DayRange } from '@/types/time';

import { averageOf } from './tally';

function getMaxSeverity(day: DiaryDay): number {
  return Math.max(0, ...ofKind(day.entries, 'symptom').map(({ severity }) => severity));
}

/** One getter for each measure. It returns null, never 0, when `day` has no data for the measure. */
export const DAILY = {
  score: (day) => scoreDay(day)?.score ?? null,
  symptomLoad: (day) => (symptomsKnown(day) ? symptomLoad(day) : null),
  maxSeverity: (day) => (symptomsKnown(day) ? getMaxSeverity(day) : null),
  highPortions: (day) => (hasMeal(day) ? highItemsEaten(day).length : null),
  waterMl: (day) => waterDrunk(day) || null,
  mood: (day) => averageOf(ofKind(day.entries, 'mood').map(({ mood }) => mood)),
  stress: (day) => averageOf(ofKind(day.entries, 'mood').map(({ stress }) => stress)),
} satisfies Record<string, (day: DiaryDay) => number | null>;

export type DailyMeasure = keyof typeof DAILY;

export interface CalendarDay {
  day: DayKey;
  logged?: DiaryDay;
}

/** Every day of the range, the unlogged ones too. */
export function calendarOf(range: DayRange, days: DiaryDay[]): CalendarDay[] {
  const logged = new Map(days.map((day) => [day.day, day]));
  return daysIn(range).map((day) => ({ day, logged: logged.get(day) }));
}

export function measureOn({ logged }: CalendarDay, measure: DailyMeasure): number | null {
  return logged ? DAILY[measure](logged) : null;
}

export function metWaterGoal(day: DiaryDay): boolean {
  return waterDrunk(day) >= day.waterGoalMl;
}
