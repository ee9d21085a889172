import type { HealthDay, HealthMetric, HealthReading, HealthSample, Measure } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

import { dateOf, seriesOf } from './samples';
import { groupedBy, summarise } from './summarise';

type Dated = HealthSample & { date: DayKey };

/** Time asleep and resting heart rate say more, so they need only half the dates of their rivals. */
function meritOf(series: Dated[]): number {
  const dates = new Set(series.map(({ date }) => date)).size;
  const basis = series[0]?.basis;
  return basis === 'asleep' || basis === 'resting' ? 2 * dates + 0.5 : dates;
}

function bestSeries(samples: Dated[]): Dated[] {
  return groupedBy(samples, seriesOf).reduce((a, b) => (meritOf(b) > meritOf(a) ? b : a));
}

function healthDayOf(samples: [Dated, ...Dated[]]): HealthDay {
  const nothing = { sleep: null, steps: null, exercise: null, hr: null, hrv: null };
  const day: HealthDay = { date: samples[0].date, ...nothing, bases: {} };
  for (const { type, basis, value } of samples) {
    day[type] = (day[type] ?? 0) + value;
    if (basis) day.bases[type] = basis;
  }
  // Steps show that the phone or watch was carried, so no workout means no exercise.
  if (day.steps !== null) day.exercise ??= 0;
  return day;
}

/** The dates that have any measure, oldest first. Each metric keeps to one basis throughout. */
export function healthDaysOf(samples: HealthReading[], range?: DayRange): HealthDay[] {
  const dated = summarise(samples)
    .map((sample) => ({ ...sample, date: dateOf(sample) }))
    .filter(({ date }) => !range || (date >= range.from && date <= range.to));
  const chosen = groupedBy(dated, ({ type }) => type).flatMap(bestSeries);
  return groupedBy(chosen, ({ date }) => date)
    .map(healthDayOf)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** The metric, on the basis that these days hold it. */
export function measureIn(healthDays: HealthDay[], metric: HealthMetric): Measure {
  return { metric, basis: healthDays.findLast((day) => day[metric] !== null)?.bases[metric] };
}
