import { minutesInHour } from 'date-fns/constants';

import type { Figure } from '@/rules/health/figures';
import type { HealthBasis, HealthMetric, Measure } from '@/types/health';

import { countOf, formatNumber } from './format';

interface MeasureNames {
  full: string;
  short: string;
}

const METRIC_NAMES: Record<HealthMetric, MeasureNames> = {
  sleep: { full: 'Sleep', short: 'Sleep' },
  steps: { full: 'Steps', short: 'Steps' },
  exercise: { full: 'Exercise', short: 'Exercise' },
  hr: { full: 'Heart rate', short: 'Heart rate' },
  hrv: { full: 'Heart rate variability', short: 'HRV' },
};

const BASIS_NAMES: Partial<Record<HealthBasis, MeasureNames>> = {
  inBed: { full: 'Time in bed', short: 'In bed' },
  resting: { full: 'Resting heart rate', short: 'Resting HR' },
  average: { full: 'Average heart rate', short: 'Average HR' },
};

export function getMeasureName(
  { metric, basis }: Measure,
  length: keyof MeasureNames = 'full'
): string {
  const names = (basis && BASIS_NAMES[basis]) ?? METRIC_NAMES[metric];
  return names[length];
}

function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

const FORMATTERS: Record<HealthMetric, (value: number) => string> = {
  sleep: formatDuration,
  steps: (value) => countOf(value, 'step'),
  exercise: (value) => `${value} min`,
  hr: (value) => `${value} bpm`,
  hrv: (value) => `${value} ms`,
};

/** "7 h 24", "6,210 steps", "35 min", "61 bpm" or "44 ms". */
export function formatMeasure(metric: HealthMetric, value: number): string {
  return FORMATTERS[metric](Math.round(value));
}

/** As `formatMeasure`, without the word "steps", for a value shown beside its measure's name. */
export function formatFigure({ metric, value }: Figure): string {
  return metric === 'steps' ? formatNumber(Math.round(value)) : formatMeasure(metric, value);
}
