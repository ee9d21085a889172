import { minutesInHour } from 'date-fns/constants';

import { MIN_PAIRED_DAYS } from '@/rules/health/links';
import type { HealthBasis, HealthLink, HealthMetric, Measure } from '@/types/health';

import { countOf, formatNumber } from './format';

const METRIC_NAMES: Record<HealthMetric, string> = {
  sleep: 'Sleep',
  steps: 'Steps',
  exercise: 'Exercise',
  hr: 'Heart rate',
  hrv: 'Heart rate variability',
};

const BASIS_NAMES: Partial<Record<HealthBasis, string>> = {
  inBed: 'Time in bed',
  resting: 'Resting heart rate',
  average: 'Average heart rate',
};

export function measureName({ metric, basis }: Measure): string {
  return (basis && BASIS_NAMES[basis]) ?? METRIC_NAMES[metric];
}

/** "7 h 24", "6,210 steps", "35 min", "61 bpm" or "44 ms". */
export function formatMeasure(metric: HealthMetric, value: number): string {
  const whole = Math.round(value);
  if (metric === 'steps') return countOf(whole, 'step');
  if (metric !== 'sleep')
    return `${formatNumber(whole)} ${{ exercise: 'min', hr: 'bpm', hrv: 'ms' }[metric]}`;
  const [hours, minutes] = [Math.floor(whole / minutesInHour), whole % minutesInHour];
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** A link as one sentence, whatever its verdict. */
export function describeLink(link: HealthLink): string {
  if (link.verdict === 'tooFewDays') return `${link.pairedDays} of ${MIN_PAIRED_DAYS} days needed.`;
  return `No clear link in ${countOf(link.pairedDays, 'day')}.`;
}
