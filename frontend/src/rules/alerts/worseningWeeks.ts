import { daysInWeek } from 'date-fns/constants';
import { mean } from 'simple-statistics';

import { symptomLoad, symptomsKnown } from '@/rules/diaryDays';
import { splitIntoPeriods } from '@/rules/trends/periods';
import type { WorseningWeek } from '@/types/alerts';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';

/** The mean daily load must rise by both this factor and `MIN_LOAD_INCREASE`. */
export const MIN_LOAD_FACTOR = 1.5;
export const MIN_LOAD_INCREASE = 3;
const MIN_KNOWN_DAYS = 4;

/** Returns null when fewer than `MIN_KNOWN_DAYS` have a symptom or a "no symptoms" tap. */
function calculateMeanLoad(days: DiaryDay[]): number | null {
  const knownDays = days.filter(symptomsKnown);
  return knownDays.length >= MIN_KNOWN_DAYS ? mean(knownDays.map(symptomLoad)) : null;
}

function isWorsening(load: number, loadBefore: number): boolean {
  return load >= loadBefore * MIN_LOAD_FACTOR && load >= loadBefore + MIN_LOAD_INCREASE;
}

export function findWorseningWeeks(range: DayRange, days: DiaryDay[]): WorseningWeek[] {
  const alerts: WorseningWeek[] = [];
  let loadBefore: number | null = null;
  for (const week of splitIntoPeriods(range, days, daysInWeek)) {
    const load = calculateMeanLoad(week.days);
    if (load !== null && loadBefore !== null && isWorsening(load, loadBefore)) {
      alerts.push({ kind: 'worseningWeek', from: week.from, to: week.to, load, loadBefore });
    }
    loadBefore = load;
  }
  return alerts;
}
