import { daysInWeek } from 'date-fns/constants';

import type { ChartPoint } from '@/components/charts/types';
import { type CalendarDay, type DailyMeasure, measureOn } from '@/rules/trends/daily';
import { formatAverage } from '@/utils/describePeriod';
import { countOf, formatDay } from '@/utils/format';

/** Returns one point for each day of `calendar`. `value` is null where `measure` was not logged. */
export function buildDailyPoints(
  calendar: CalendarDay[],
  measure: DailyMeasure
): (ChartPoint & CalendarDay)[] {
  const isWeek = calendar.length <= daysInWeek;
  return calendar.map((calendarDay) => ({
    ...calendarDay,
    label: formatDay(calendarDay.day, isWeek ? 'shortName' : 'short'),
    value: measureOn(calendarDay, measure),
  }));
}

function describePoint({ label, value }: ChartPoint): string {
  return `${label} ${value === null ? 'not logged' : formatAverage(value)}`;
}

/** Returns a chart's accessibility label: every value for up to 7 points, else min, max and last. */
export function describeSeries(name: string, points: ChartPoint[]): string {
  if (points.length <= daysInWeek) return `${name}: ${points.map(describePoint).join(', ')}.`;
  const values = points.flatMap(({ value }) => value ?? []);
  const lowest = formatAverage(Math.min(...values));
  const highest = formatAverage(Math.max(...values));
  const latest = formatAverage(values.at(-1) ?? null);
  return `${name} on ${countOf(values.length, 'day')}: lowest ${lowest}, highest ${highest}, latest ${latest}.`;
}
