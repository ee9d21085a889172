import { extent, quantile } from 'simple-statistics';

import type { HealthDay, HealthFinding, HealthLink, HealthMetric, Measure } from '@/types/health';
import type { DayKey } from '@/types/time';

import { shiftDay } from '../days';
import { getSide } from './groups';
import { isPartial } from './pairs';
import { isFinding } from './sameFinding';

export const MIN_USUAL_RANGE_DAYS = 7;

/** One measure's value on one date. */
export interface Figure extends Measure {
  date: DayKey;
  value: number;
}

/** `low` and `high` are the first and third quartiles. */
export interface UsualRange {
  min: number;
  low: number;
  high: number;
  max: number;
}

/** A finding, with the figure that puts a day on its `worseWhen` side. */
export interface ActiveLink {
  link: HealthFinding;
  figure: Figure;
}

export function getFigures(healthDays: HealthDay[], metric: HealthMetric): Figure[] {
  return healthDays.flatMap((day) => {
    const value = day[metric];
    return value === null ? [] : { metric, basis: day.bases[metric], date: day.date, value };
  });
}

/** Returns null with fewer than `MIN_USUAL_RANGE_DAYS` complete figures. */
export function calculateUsualRange(figures: Figure[], today: DayKey): UsualRange | null {
  const values = figures
    .filter((figure) => !isPartial(figure, figure.date, today))
    .map(({ value }) => value);
  if (values.length < MIN_USUAL_RANGE_DAYS) return null;
  const [min, max] = extent(values);
  return { min, low: quantile(values, 0.25), high: quantile(values, 0.75), max };
}

/** False for a partial figure, and for one on a different basis from `link`. */
export function isOnWorseSide(link: HealthFinding, figure: Figure, today: DayKey): boolean {
  if (figure.basis !== link.basis || isPartial(figure, figure.date, today)) return false;
  return getSide(figure.value, link.groups.threshold) === link.worseWhen;
}

/** The first clear link in `links` that applies to the symptoms of `today`. */
export function findActiveLink(
  links: HealthLink[],
  healthDays: HealthDay[],
  today: DayKey
): ActiveLink | null {
  const clearLinks = links.filter(isFinding).filter(({ verdict }) => verdict === 'clear');
  for (const link of clearLinks) {
    const measureDate = shiftDay(today, -link.lagDays);
    const figure = getFigures(healthDays, link.metric).find(({ date }) => date === measureDate);
    if (figure && isOnWorseSide(link, figure, today)) return { link, figure };
  }
  return null;
}
