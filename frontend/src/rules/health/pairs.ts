import type { DiaryDay } from '@/types/diary';
import type { HealthDay, HealthLink, Measure } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { dayNumber, rangeEnding } from '../days';
import { symptomLoad, symptomsKnown } from '../diaryDays';

export const LINK_WINDOW_DAYS = 180;

/** A day whose symptoms are known, with the measure's `value` from `lagDays` earlier. */
export interface PairedDay {
  day: DiaryDay;
  dayNumber: number;
  load: number;
  value: number;
}

export type PairDays = (measure: Pick<HealthLink, 'metric' | 'basis' | 'lagDays'>) => PairedDay[];

/** Ends on the last logged day up to `today`, so that an unchanged diary keeps its result. */
export function getLinkWindow(loggedDays: DayKey[], today: DayKey): DayRange {
  return rangeEnding(loggedDays.findLast((day) => day <= today) ?? today, LINK_WINDOW_DAYS);
}

/** True for a measure that accumulates over `date`, while that date has not ended. */
export function isPartial({ metric, basis }: Measure, date: DayKey, today: DayKey): boolean {
  return date >= today && (metric === 'steps' || metric === 'exercise' || basis === 'average');
}

/** Indexes `days` and `healthDays` once, for pairing with several measures and lags. */
export function createPairing(days: DiaryDay[], healthDays: HealthDay[], today: DayKey): PairDays {
  const loggedDays = days.map(({ day }) => day);
  const { from, to } = getLinkWindow(loggedDays, today);
  const knownDays = days
    .filter((day) => day.day >= from && day.day <= to && symptomsKnown(day))
    .map((day) => ({ day, dayNumber: dayNumber(day.day), load: symptomLoad(day) }));
  const healthByDayNumber = new Map(
    healthDays.filter(({ date }) => date >= from).map((day) => [dayNumber(day.date), day])
  );

  return (measure) =>
    knownDays.flatMap((knownDay) => {
      const healthDay = healthByDayNumber.get(knownDay.dayNumber - measure.lagDays);
      if (!healthDay || isPartial(measure, healthDay.date, today)) return [];
      const value = healthDay[measure.metric];
      return value === null ? [] : { ...knownDay, value };
    });
}
