import { mean } from 'simple-statistics';

import { symptomLoad, symptomsKnown } from '@/rules/diaryDays';
import { weeksOf } from '@/rules/trends/weeks';
import type { WorseningWeek } from '@/types/alerts';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';

/** A week is worse when its daily load rises by both this factor and this many points. */
export const WORSENING = { factor: 1.5, points: 3, knownDays: 4 } as const;

function dailyLoad(days: DiaryDay[]): number | null {
  const known = days.filter(symptomsKnown);
  return known.length >= WORSENING.knownDays ? mean(known.map(symptomLoad)) : null;
}

export function findWorseningWeeks(range: DayRange, days: DiaryDay[]): WorseningWeek[] {
  const weeks = weeksOf(range, days).map((week) => ({ ...week, load: dailyLoad(week.days) }));
  return weeks.flatMap(({ from, to, load }, index) => {
    const loadBefore = weeks[index - 1]?.load ?? null;
    if (load === null || loadBefore === null) return [];
    const threshold = Math.max(loadBefore * WORSENING.factor, loadBefore + WORSENING.points);
    return load >= threshold ? { kind: 'worseningWeek', from, to, load, loadBefore } : [];
  });
}
