import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import {
  HEALTH_BASES,
  HEALTH_METRICS,
  HEALTH_UNITS,
  type HealthBasis,
  type HealthKind,
  type HealthMetric,
  type HealthReading,
  type HealthSample,
} from '@/types/health';
import type { DayKey } from '@/types/time';

import { calendarDateOf } from '../days';
import { momentSchema } from '../isoTime';

/** The first is assumed for a sample that names none. */
const BASES: Record<HealthMetric, HealthBasis[]> = {
  sleep: ['asleep', 'inBed'],
  steps: [],
  exercise: [],
  hr: ['average', 'resting'],
  hrv: ['sdnn', 'rmssd'],
};

const MAX_VALUES: Record<HealthMetric, number> = {
  sleep: minutesInDay,
  steps: 500_000,
  exercise: minutesInDay,
  hr: 300,
  hrv: 1000,
};

export function basisOf({ type, basis }: HealthReading): HealthBasis | undefined {
  return basis ?? BASES[type][0];
}

/** Names the readings that may be pooled with this one. */
export function seriesOf(reading: HealthReading): string {
  return basisOf(reading) ?? reading.type;
}

export function kindOf({ type, basis }: HealthReading): HealthKind {
  if (type !== 'hr') return type;
  return basis === 'resting' ? 'restingHr' : 'averageHr';
}

/** Sleep belongs to the date of waking, activity to its start, and the heart's to its midpoint. */
export function dateOf({ type, start, end }: HealthReading): DayKey {
  if (type === 'sleep') return calendarDateOf(end);
  if (type === 'steps' || type === 'exercise') return calendarDateOf(start);
  return calendarDateOf({ ...start, epochMs: (start.epochMs + end.epochMs) / 2 });
}

export function isInRange({ type, value }: Pick<HealthReading, 'type' | 'value'>): boolean {
  return value >= 0 && value <= MAX_VALUES[type];
}

/** A sample as the export file holds it. */
export const healthSampleSchema: z.ZodType<HealthSample> = z
  .object({
    id: z.string(),
    type: z.enum(HEALTH_METRICS, 'It is not a health measure that Tumwell knows.'),
    basis: z.enum(HEALTH_BASES, 'It is not a way of measuring that Tumwell knows.').optional(),
    start: momentSchema,
    end: momentSchema,
    value: z.number('It is not a number.'),
    unit: z.enum(HEALTH_UNITS, 'It is not a unit that Tumwell knows.'),
  })
  .refine(isInRange, { path: ['value'], error: 'It is out of range for this measure.' })
  .refine(({ type, unit }) => unit === HEALTH_UNITS[type], {
    path: ['unit'],
    error: 'It is not the unit of this measure.',
  })
  .refine(({ type, basis }) => !basis || BASES[type].includes(basis), {
    path: ['basis'],
    error: 'It belongs to another measure.',
  })
  .refine(({ start, end }) => start.epochMs <= end.epochMs, {
    path: ['end'],
    error: 'It ends before it starts.',
  });
