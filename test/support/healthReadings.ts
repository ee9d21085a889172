import { millisecondsInMinute } from 'date-fns/constants';

import type { HealthBasis, HealthMetric, HealthReading } from '@/types/health';

import { at } from './entries';

/** A sleep or workout whose value is its length in minutes. */
export function buildSpan(
  type: HealthMetric,
  start: string,
  end: string,
  basis?: HealthBasis
): HealthReading {
  const value = (at(end).epochMs - at(start).epochMs) / millisecondsInMinute;
  return { type, basis, start: at(start), end: at(end), value };
}

export function buildReading(
  type: HealthMetric,
  time: string,
  value: number,
  basis?: HealthBasis
): HealthReading {
  return { type, basis, start: at(time), end: at(time), value };
}
