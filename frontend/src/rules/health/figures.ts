import { extent, quantile } from 'simple-statistics';

import type { HealthDay, HealthLink, HealthMetric, Measure } from '@/types/health';
import type { DayKey } from '@/types/time';

import { shiftDay } from '../days';
import { sideOf } from './groups';
import { measureIn } from './healthDays';
import { buildsAllDay } from './pairs';

export const DAYS_FOR_USUAL_RANGE = 7;

export interface Figure extends Measure {
  date: DayKey;
  value: number;
}

/** The middle half of the days lie from `low` to `high`. */
export interface UsualRange {
  min: number;
  low: number;
  high: number;
  max: number;
}

export function figuresOf(healthDays: HealthDay[], metric: HealthMetric): Figure[] {
  const measure = measureIn(healthDays, metric);
  return healthDays.flatMap(({ date, [metric]: value }) =>
    value === null ? [] : { ...measure, date, value }
  );
}

export function isUnfinished(figure: Figure, today: DayKey): boolean {
  return figure.date >= today && buildsAllDay(figure);
}

export function usualRangeOf(figures: Figure[], today: DayKey): UsualRange | null {
  const values = figures.filter((one) => !isUnfinished(one, today)).map(({ value }) => value);
  if (values.length < DAYS_FOR_USUAL_RANGE) return null;
  const [min, max] = extent(values);
  return { min, low: quantile(values, 0.25), high: quantile(values, 0.75), max };
}

/** The strongest clear link whose worse side today is on, with the figure that puts it there. */
export function linkInForce(
  links: HealthLink[],
  healthDays: HealthDay[],
  today: DayKey
): { link: HealthLink; figure: Figure } | null {
  for (const link of links) {
    const date = shiftDay(today, -link.lagDays);
    const figure = figuresOf(healthDays, link.metric).find((one) => one.date === date);
    if (link.verdict !== 'clear' || !link.groups || !figure) continue;
    const isComparable = figure.basis === link.basis && !isUnfinished(figure, today);
    if (isComparable && sideOf(figure.value, link.groups.threshold) === link.worseWhen) {
      return { link, figure };
    }
  }
  return null;
}
