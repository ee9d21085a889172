import type { DayKey, Moment } from './time';

export const HEALTH_METRICS = ['sleep', 'steps', 'exercise', 'hr', 'hrv'] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** Samples of one metric on different bases are never pooled. */
export const HEALTH_BASES = ['asleep', 'inBed', 'resting', 'average', 'sdnn', 'rmssd'] as const;
export type HealthBasis = (typeof HEALTH_BASES)[number];

export const HEALTH_UNITS = {
  sleep: 'min',
  steps: 'count',
  exercise: 'min',
  hr: 'bpm',
  hrv: 'ms',
} as const satisfies Record<HealthMetric, string>;

export interface HealthSample {
  id: string;
  type: HealthMetric;
  basis?: HealthBasis;
  start: Moment;
  end: Moment;
  value: number;
  unit: (typeof HEALTH_UNITS)[HealthMetric];
}

/** One calendar date's measures. A missing measure is null, never zero. */
export type HealthDay = { date: DayKey } & Record<HealthMetric, number | null>;
