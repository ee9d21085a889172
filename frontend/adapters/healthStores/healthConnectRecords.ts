import { secondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { RecordResult } from 'react-native-health-connect';
import { sum } from 'simple-statistics';

import type { Clock } from '@/services/ports/clock';
import type { HealthReading } from '@/types/health';
import type { Moment } from '@/types/time';

import { getDurationMinutes, type Span } from './readings';

type ZoneOffset = { totalSeconds: number } | null;

interface Interval {
  startTime: string;
  endTime: string;
  startZoneOffset?: ZoneOffset;
  endZoneOffset?: ZoneOffset;
}

const ASLEEP_STAGES = [2, 4, 5, 6];
/** Stage 7, awake in bed, is missing from the library's constants. */
const AWAKE_STAGES = [1, 3, 7];

/** Uses the phone's time zone when the record has no `zoneOffset`. */
function parseMoment(time: string, zoneOffset: ZoneOffset | undefined, clock: Clock): Moment {
  // Truncated to milliseconds, because `parseISO` rounds 23:59:59.999999999 up to the next date.
  const epochMs = parseISO(time.replace(/(\.\d{3})\d+/, '$1')).getTime();
  if (!zoneOffset) return clock.at(epochMs);
  return { epochMs, offsetMinutes: zoneOffset.totalSeconds / secondsInMinute };
}

export function parseInterval(interval: Interval, clock: Clock): Span {
  return {
    start: parseMoment(interval.startTime, interval.startZoneOffset, clock),
    end: parseMoment(interval.endTime, interval.endZoneOffset, clock),
  };
}

function parseInstant(record: { time: string; zoneOffset?: ZoneOffset }, clock: Clock): Span {
  const moment = parseMoment(record.time, record.zoneOffset, clock);
  return { start: moment, end: moment };
}

/** One reading for each asleep stage or, with none, the whole session less its awake stages. */
export function convertSleep(session: RecordResult<'SleepSession'>, clock: Clock): HealthReading[] {
  function convertInterval(interval: Interval): HealthReading {
    // Stages have no zone offsets, so they take the session's.
    const span = parseInterval({ ...session, ...interval }, clock);
    return { type: 'sleep', basis: 'asleep', ...span, value: getDurationMinutes(span) };
  }

  const stages = session.stages ?? [];
  const asleep = stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage)).map(convertInterval);
  if (asleep.length > 0) return asleep;
  const awake = stages.filter(({ stage }) => AWAKE_STAGES.includes(stage)).map(convertInterval);
  const reading = convertInterval(session);
  return [{ ...reading, value: reading.value - sum(awake.map(({ value }) => value)) }];
}

export function convertExercise(
  session: RecordResult<'ExerciseSession'>,
  clock: Clock
): HealthReading {
  const span = parseInterval(session, clock);
  return { type: 'exercise', ...span, value: getDurationMinutes(span) };
}

export function convertRestingHeartRate(
  record: RecordResult<'RestingHeartRate'>,
  clock: Clock
): HealthReading {
  return {
    type: 'hr',
    basis: 'resting',
    ...parseInstant(record, clock),
    value: record.beatsPerMinute,
  };
}

export function convertHeartRateVariability(
  record: RecordResult<'HeartRateVariabilityRmssd'>,
  clock: Clock
): HealthReading {
  return {
    type: 'hrv',
    basis: 'rmssd',
    ...parseInstant(record, clock),
    value: record.heartRateVariabilityMillis,
  };
}
