import type { DiaryDay } from '@/types/diary';
import type { HealthDay, HealthLink, Measure } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { dayNumber, rangeEnding } from '../days';
import { symptomLoad, symptomsKnown } from '../diaryDays';

export const LINK_WINDOW_DAYS = 180;

/** A day whose symptoms are known, beside a measure of that date or of the one before. */
export interface PairedDay {
  day: DiaryDay;
  dayNumber: number;
  load: number;
  value: number;
}

export type Pairing = (link: Pick<HealthLink, 'metric' | 'basis' | 'lagDays'>) => PairedDay[];

/** It ends with the diary and not with the calendar, so that a resting diary keeps its answers. */
export function linkWindow(loggedDays: DayKey[], today: DayKey): DayRange {
  return rangeEnding(loggedDays.findLast((day) => day <= today) ?? today, LINK_WINDOW_DAYS);
}

/** Such a measure says little until its day is over. */
export function buildsAllDay({ metric, basis }: Measure): boolean {
  return metric === 'steps' || metric === 'exercise' || basis === 'average';
}

export function pairingOf(days: DiaryDay[], healthDays: HealthDay[], today: DayKey): Pairing {
  const logged = days.map(({ day }) => day);
  const { from, to } = linkWindow(logged, today);
  const known = days
    .filter((day) => day.day >= from && day.day <= to && symptomsKnown(day))
    .map((day) => ({ day, dayNumber: dayNumber(day.day), load: symptomLoad(day) }));
  const measured = new Map(
    healthDays.filter(({ date }) => date >= from).map((day) => [dayNumber(day.date), day])
  );

  return (link) =>
    known.flatMap((day) => {
      const health = measured.get(day.dayNumber - link.lagDays);
      const value = health?.[link.metric] ?? null;
      const isUnfinished = health?.date === today && buildsAllDay(link);
      return value === null || isUnfinished ? [] : { ...day, value };
    });
}
