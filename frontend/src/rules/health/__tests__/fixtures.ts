import { daysIn, rangeEnding } from '@/rules/days';
import type { DiaryDay } from '@/types/diary';
import type { HealthDay } from '@/types/health';
import { runInSlices } from '@/utils/background';
import { symptom } from '@tumwell/test/support/entries';

import { findHealthLinks } from '../links';

export const TODAY = '2027-01-07';

/** An irregular pattern, so that it lines up with neither weekends nor its own previous day. */
const SHORT_NIGHT_PATTERN = '10011000100';

export function isShortNight(index: number) {
  return SHORT_NIGHT_PATTERN.at(index % SHORT_NIGHT_PATTERN.length) === '1';
}

export function buildHealthDay(date: string, measures = {}): HealthDay {
  return {
    date,
    sleep: null,
    steps: null,
    exercise: null,
    hr: null,
    hrv: null,
    bases: {},
    ...measures,
  };
}

export function buildDiaryDay(day: string, load: number): DiaryDay {
  const entries = load > 0 ? [symptom(`${day}T12:00`, load)] : [];
  return { day, entries, noSymptoms: load === 0, waterGoalMl: 2000 };
}

/** A diary that ends the day before `TODAY`. `buildRow` returns each day's `load` and measures. */
export function buildDiary(dayCount: number, buildRow) {
  const dates = daysIn(rangeEnding('2027-01-06', dayCount));
  const rows = dates.map((date, index) => ({ date, ...buildRow(index, date) }));
  return {
    days: rows.map(({ date, load }) => buildDiaryDay(date, load)),
    healthDays: rows.map(({ date, load, ...measures }) => buildHealthDay(date, measures)),
  };
}

/** Load 8 after 5 h 30 of sleep, and load 2 after 7 h 30. */
export function buildSleepRow(index: number) {
  return isShortNight(index) ? { sleep: 330, load: 8 } : { sleep: 450, load: 2 };
}

export function findLinks({ days, healthDays }, today = TODAY) {
  return runInSlices(findHealthLinks(days, healthDays, today));
}
