import { daysInWeek } from 'date-fns/constants';

import type { ChartPoint } from '@/components/charts/types';
import { type CalendarDay, type DailyMeasure, measureOn } from '@/rules/trends/daily';
import { formatAverage } from '@/utils/describePeriod';
import { countOf, formatDay } from '@/utils/format';

/** One point for each day, and a gap where it was not logged. A week is labelled by weekday. */
export function dailyPoints(
  calendar: CalendarDay[],
  measure: DailyMeasure
): (ChartPoint & CalendarDay)[] {
  const isWeek = calendar.length <= daysInWeek;
  return calendar.map((date) => ({
    ...date,
    label: isWeek ? formatDay(date.day, 'name').slice(0, 3) : formatDay(date.day),
    value: measureOn(date, measure),
  }));
}

/** A chart of days in words, for a screen reader. */
export function describeSpan(name: string, points: ChartPoint[]): string {
  const values = points.flatMap(({ value }) => value ?? []);
  const lowest = formatAverage(Math.min(...values));
  const highest = formatAverage(Math.max(...values));
  const latest = formatAverage(values.at(-1) ?? null);
  return `${name} on ${countOf(values.length, 'day')}: lowest ${lowest}, highest ${highest}, latest ${latest}.`;
}
