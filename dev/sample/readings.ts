import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { Clock } from '@/services/ports/clock';
import type { HealthKind, HealthReading } from '@/types/health';
import type { DayKey } from '@/types/time';

import { sampleBodyOn } from './body';

const WAKING_HOUR = 7;
const WORKOUT_HOUR = 12;
const HOURS_AWAKE = 15;

/** What the sample person's health store holds for a date, by the time on the clock. */
export function sampleReadings(kind: HealthKind, date: DayKey, clock: Clock): HealthReading[] {
  const body = sampleBodyOn(date);
  const midnight = clock.atLocalTime(date, 0).epochMs;
  function span(hour: number, minutes: number): Omit<HealthReading, 'type'> {
    const start = midnight + Math.round(hour * minutesInHour) * millisecondsInMinute;
    const end = start + minutes * millisecondsInMinute;
    return { start: clock.at(start), end: clock.at(end), value: minutes };
  }

  const bedtime = WAKING_HOUR - body.sleepMinutes / minutesInHour;
  const onWaking = span(WAKING_HOUR, 0);
  const readings: Record<HealthKind, () => HealthReading[]> = {
    sleep: () => [{ type: 'sleep', basis: 'asleep', ...span(bedtime, body.sleepMinutes) }],
    steps: () =>
      Array.from({ length: HOURS_AWAKE }, (_, hour) => ({
        type: 'steps',
        ...span(WAKING_HOUR + hour, minutesInHour),
        value: Math.round(body.steps / HOURS_AWAKE),
      })),
    exercise: () => [{ type: 'exercise', ...span(WORKOUT_HOUR, body.exerciseMinutes) }],
    restingHr: () => [{ type: 'hr', basis: 'resting', ...onWaking, value: body.restingHeartRate }],
    averageHr: () => [
      { type: 'hr', basis: 'average', ...onWaking, value: body.restingHeartRate + 14 },
    ],
    hrv: () => [{ type: 'hrv', basis: 'rmssd', ...onWaking, value: body.hrv }],
  };
  const now = clock.now().epochMs;
  return readings[kind]().filter(({ end, value }) => value > 0 && end.epochMs <= now);
}
