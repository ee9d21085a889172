import type { ChartPoint } from '@/components/charts/types';
import { calculateDailyMean, type DailyMeasure } from '@/rules/trends/daily';
import { countDays, type Period } from '@/rules/trends/periods';
import { formatAverage } from '@/utils/describePeriod';
import { countOf, formatDay } from '@/utils/format';

/** Up to this many points are labelled by weekday, and read out individually. */
const MAX_SHORT_SERIES_LENGTH = 7;

export function getPeriodUnit(periods: Period[]): 'day' | 'week' {
  return periods.some((period) => countDays(period) > 1) ? 'week' : 'day';
}

/** Returns one point for each period. `value` is null where `measure` was not logged. */
export function buildSeries(periods: Period[], measure: DailyMeasure): (ChartPoint & Period)[] {
  const dateStyle = periods.length <= MAX_SHORT_SERIES_LENGTH ? 'shortName' : 'short';
  return periods.map((period) => ({
    ...period,
    label: formatDay(period.to, dateStyle),
    value: calculateDailyMean(period.days, measure),
  }));
}

function describePoint({ label, value }: ChartPoint): string {
  return `${label} ${value === null ? 'not logged' : formatAverage(value)}`;
}

/** Returns the accessibility label of a chart. */
export function describeSeries(name: string, points: (ChartPoint & Period)[]): string {
  if (points.length <= MAX_SHORT_SERIES_LENGTH) {
    return `${name}: ${points.map(describePoint).join(', ')}.`;
  }
  const values = points.map(({ value }) => value).filter((value) => value !== null);
  const min = formatAverage(Math.min(...values));
  const max = formatAverage(Math.max(...values));
  const last = formatAverage(values.at(-1) ?? null);
  const duration = countOf(values.length, getPeriodUnit(points));
  return `${name} over ${duration}: lowest ${min}, highest ${max}, latest ${last}.`;
}
