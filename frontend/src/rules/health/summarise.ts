import { mean, sum } from 'simple-statistics';

import { HEALTH_UNITS, type HealthReading, type HealthSample } from '@/types/health';

import { basisOf, dateOf, seriesOf } from './samples';
import { joinSpans } from './spans';

type Group<Item> = [Item, ...Item[]];

export function groupedBy<Item>(items: Item[], keyOf: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

function sampleOf(reading: HealthReading, key: string | number): HealthSample {
  const { type, start, end } = reading;
  const value = Math.round(reading.value * 100) / 100;
  const id = `${seriesOf(reading)}-${key}`;
  return { id, type, basis: basisOf(reading), start, end, value, unit: HEALTH_UNITS[type] };
}

function summariseDate(readings: Group<HealthReading>): HealthSample {
  const [first] = readings.sort((a, b) => a.start.epochMs - b.start.epochMs);
  const { end } = readings.reduce((a, b) => (b.end.epochMs > a.end.epochMs ? b : a));
  const values = readings.map((reading) => reading.value);
  const value = first.type === 'steps' ? sum(values) : mean(values);
  return sampleOf({ ...first, end, value }, dateOf(first));
}

/**
 * One sample for each sleep and workout, and one a date for the other measures. The same readings
 * always give the same samples, ids included.
 */
export function summarise(readings: HealthReading[]): HealthSample[] {
  return groupedBy(readings, seriesOf).flatMap((series) =>
    HEALTH_UNITS[series[0].type] === 'min'
      ? joinSpans(series).map((span) => sampleOf(span, span.start.epochMs))
      : groupedBy(series, dateOf).map(summariseDate)
  );
}
