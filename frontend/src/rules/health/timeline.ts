import type { HealthAnalysis, HealthLink } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { daysIn, shiftDay } from '../days';
import { symptomLoad, symptomsKnown } from '../diaryDays';
import { getFigures, isOnWorseSide } from './figures';
import { isFinding } from './sameFinding';

export interface TimelineDay {
  date: DayKey;
  /** Null when the measure is missing. */
  value: number | null;
  /** Null when the symptoms are unknown. */
  load: number | null;
  /** `value` is on the finding's `worseWhen` side. */
  isWorseValue: boolean;
  /** The value from `lagDays` earlier, which `load` is paired with, is on that side. */
  followsWorseValue: boolean;
}

/** The link's measure and the symptom load for every date in `range`. */
export function buildTimeline(
  { days, healthDays, today }: HealthAnalysis,
  link: HealthLink,
  range: DayRange
): TimelineDay[] {
  const figures = getFigures(healthDays, link.metric);
  const figureByDate = new Map(figures.map((figure) => [figure.date, figure]));
  const loadByDate = new Map(days.filter(symptomsKnown).map((day) => [day.day, symptomLoad(day)]));

  function hasWorseValue(date: DayKey): boolean {
    const figure = figureByDate.get(date);
    return figure !== undefined && isFinding(link) && isOnWorseSide(link, figure, today);
  }

  return daysIn(range).map((date) => ({
    date,
    value: figureByDate.get(date)?.value ?? null,
    load: loadByDate.get(date) ?? null,
    isWorseValue: hasWorseValue(date),
    followsWorseValue: hasWorseValue(shiftDay(date, -link.lagDays)),
  }));
}
