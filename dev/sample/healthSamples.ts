import { calendarDateOf, daysIn, rangeEnding } from '@/rules/days';
import { summarise } from '@/rules/health/summarise';
import type { Clock } from '@/services/ports/clock';
import { HEALTH_KINDS, type HealthSample } from '@/types/health';

import { sampleReadings } from './readings';

/** Returns the samples that `dayCount` days of syncing would have stored, ending today. */
export function createHealthSamples(clock: Clock, dayCount: number): HealthSample[] {
  const dates = daysIn(rangeEnding(calendarDateOf(clock.now()), dayCount));
  return HEALTH_KINDS.flatMap((kind) =>
    summarise(dates.flatMap((date) => sampleReadings(kind, date, clock)))
  );
}
