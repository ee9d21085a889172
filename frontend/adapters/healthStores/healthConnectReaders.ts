import { secondsInMinute } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type * as HealthConnect from 'react-native-health-connect';
import { sum } from 'simple-statistics';

import type { Clock } from '@/services/ports/clock';
import type { HealthReading } from '@/types/health';
import type { DayRange, Moment } from '@/types/time';

import { inPieces, instantsOf, type Reader, type Readers, type Span, timed } from './readings';

export type HealthConnectClient = typeof HealthConnect;
type SleepSession = HealthConnect.RecordResult<'SleepSession'>;
type Zone = { totalSeconds: number } | null | undefined;

interface Interval {
  startTime: string;
  endTime: string;
  startZoneOffset?: Zone;
  endZoneOffset?: Zone;
}

const ASLEEP_STAGES = [2, 4, 5, 6];
/** 7, awake in bed, is missing from the library's constants. */
const AWAKE_STAGES = [1, 3, 7];
const HEART_RATE_DAYS_PER_CALL = 14;

export function healthConnectReaders(client: HealthConnectClient, clock: Clock): Readers {
  function between(range: DayRange): Interval & { operator: 'between' } {
    const [startTime, endTime] = instantsOf(range, clock);
    return { operator: 'between', startTime, endTime };
  }

  function momentOf(time: string, zone: Zone): Moment {
    const here = clock.at(parseISO(time).getTime());
    return zone ? { ...here, offsetMinutes: zone.totalSeconds / secondsInMinute } : here;
  }

  function spanOf({ startTime, endTime, startZoneOffset, endZoneOffset }: Interval): Span {
    return { start: momentOf(startTime, startZoneOffset), end: momentOf(endTime, endZoneOffset) };
  }

  function instantOf({ time, zoneOffset }: { time: string; zoneOffset?: Zone }): Span {
    const moment = momentOf(time, zoneOffset);
    return { start: moment, end: moment };
  }

  function records<Type extends HealthConnect.RecordType>(
    type: Type,
    convert: (record: HealthConnect.RecordResult<Type>) => HealthReading | HealthReading[]
  ): Reader {
    return async (range) => {
      const readings: HealthReading[] = [];
      let pageToken: string | undefined;
      do {
        const page = await client.readRecords(type, { timeRangeFilter: between(range), pageToken });
        readings.push(...page.records.flatMap(convert));
        // The last page's token is null on some phones and empty on others.
        pageToken = page.pageToken;
      } while (pageToken);
      return readings;
    };
  }

  function timeAsleep(session: SleepSession): HealthReading[] {
    const asReading = (interval: Interval): HealthReading => ({
      type: 'sleep',
      basis: 'asleep',
      ...timed(spanOf({ ...session, ...interval })),
    });
    const stages = (wanted: number[]): HealthReading[] =>
      (session.stages ?? []).filter(({ stage }) => wanted.includes(stage)).map(asReading);
    const asleep = stages(ASLEEP_STAGES);
    if (asleep.length > 0) return asleep;
    const whole = asReading(session);
    return [{ ...whole, value: whole.value - sum(stages(AWAKE_STAGES).map(({ value }) => value)) }];
  }

  /** The store's own total, which counts a walk once however many devices saw it. */
  async function totalSteps(range: DayRange): Promise<HealthReading[]> {
    const timeRangeFilter = between(range);
    const { COUNT_TOTAL } = await client.aggregateRecord({ recordType: 'Steps', timeRangeFilter });
    // An aggregate gives 0 for "no data".
    return COUNT_TOTAL ? [{ type: 'steps', ...spanOf(timeRangeFilter), value: COUNT_TOTAL }] : [];
  }

  async function hourlyHeartRate(range: DayRange): Promise<HealthReading[]> {
    const hours = await client.aggregateGroupByDuration({
      recordType: 'HeartRate',
      timeRangeFilter: between(range),
      timeRangeSlicer: { duration: 'HOURS', length: 1 },
    });
    return hours
      .filter(({ result }) => result.BPM_AVG > 0)
      .map((hour) => ({
        type: 'hr',
        basis: 'average',
        ...spanOf(hour),
        value: hour.result.BPM_AVG,
      }));
  }

  return {
    sleep: records('SleepSession', timeAsleep),
    exercise: records('ExerciseSession', (one) => ({ type: 'exercise', ...timed(spanOf(one)) })),
    restingHr: records('RestingHeartRate', (one) => ({
      type: 'hr',
      basis: 'resting',
      ...instantOf(one),
      value: one.beatsPerMinute,
    })),
    hrv: records('HeartRateVariabilityRmssd', (one) => ({
      type: 'hrv',
      basis: 'rmssd',
      ...instantOf(one),
      value: one.heartRateVariabilityMillis,
    })),
    // Calls are rationed, so one call first asks whether there are any steps at all.
    steps: async (range) =>
      (await totalSteps(range)).length ? inPieces(range, 1, totalSteps) : [],
    averageHr: (range) => inPieces(range, HEART_RATE_DAYS_PER_CALL, hourlyHeartRate),
  };
}
