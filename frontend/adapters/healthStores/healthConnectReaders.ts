import type * as HealthConnect from 'react-native-health-connect';

import { calendarDateOf, daysBetween } from '@/rules/days';
import type { Clock } from '@/services/ports/clock';
import type { HealthReading } from '@/types/health';
import type { DayRange } from '@/types/time';

import {
  convertExercise,
  convertHeartRateVariability,
  convertRestingHeartRate,
  convertSleep,
  parseInterval,
} from './healthConnectRecords';
import { getRangeBounds, type Reader, type Readers, readInChunks } from './readings';

export type HealthConnectClient = typeof HealthConnect;

interface TimeRangeFilter {
  operator: 'between';
  startTime: string;
  endTime: string;
}

const HEART_RATE_CHUNK_DAYS = 14;
/** Records are hidden from this many days before the time of the first grant. */
const HISTORY_LIMIT_DAYS = 30;

export function createHealthConnectReaders(client: HealthConnectClient, clock: Clock): Readers {
  function buildFilter(range: DayRange): TimeRangeFilter {
    const { start, end } = getRangeBounds(range, clock);
    return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
  }

  function createRecordReader<Type extends HealthConnect.RecordType>(
    recordType: Type,
    convertRecord: (
      record: HealthConnect.RecordResult<Type>,
      clock: Clock
    ) => HealthReading | HealthReading[]
  ): Reader {
    return async (range) => {
      const timeRangeFilter = buildFilter(range);
      const readings: HealthReading[] = [];
      let pageToken: string | undefined;
      do {
        const page = await client.readRecords(recordType, { timeRangeFilter, pageToken });
        readings.push(...page.records.flatMap((record) => convertRecord(record, clock)));
        // The last page's token is null on some phones and empty on others.
        pageToken = page.pageToken;
      } while (pageToken);
      return readings;
    };
  }

  /** The history limit falls within a day, so the aggregate of the oldest visible day is partial. */
  function dropTruncatedDay(readings: HealthReading[], range: DayRange): HealthReading[] {
    const [oldest] = readings;
    if (!oldest) return readings;
    const oldestDate = calendarDateOf(oldest.start);
    const ageDays = daysBetween(oldestDate, calendarDateOf(clock.now()));
    if (oldestDate === range.from || ageDays < HISTORY_LIMIT_DAYS) return readings;
    return readings.filter(({ start }) => calendarDateOf(start) !== oldestDate);
  }

  /** Health Connect's own total, which counts a walk once however many devices recorded it. */
  async function readStepTotal(range: DayRange): Promise<HealthReading[]> {
    const timeRangeFilter = buildFilter(range);
    const { COUNT_TOTAL } = await client.aggregateRecord({ recordType: 'Steps', timeRangeFilter });
    // An aggregate returns 0 when there is no data.
    if (COUNT_TOTAL === 0) return [];
    return [{ type: 'steps', ...parseInterval(timeRangeFilter, clock), value: COUNT_TOTAL }];
  }

  async function readDailySteps(range: DayRange): Promise<HealthReading[]> {
    // Calls are rate limited, so one call first checks that `range` has any steps.
    if ((await readStepTotal(range)).length === 0) return [];
    return dropTruncatedDay(await readInChunks(range, 1, readStepTotal), range);
  }

  async function readHourlyHeartRate(range: DayRange): Promise<HealthReading[]> {
    const hours = await client.aggregateGroupByDuration({
      recordType: 'HeartRate',
      timeRangeFilter: buildFilter(range),
      timeRangeSlicer: { duration: 'HOURS', length: 1 },
    });
    return hours
      .filter(({ result }) => result.BPM_AVG > 0)
      .map((hour) => ({
        type: 'hr',
        basis: 'average',
        ...parseInterval(hour, clock),
        value: hour.result.BPM_AVG,
      }));
  }

  async function readAverageHeartRate(range: DayRange): Promise<HealthReading[]> {
    const readings = await readInChunks(range, HEART_RATE_CHUNK_DAYS, readHourlyHeartRate);
    return dropTruncatedDay(readings, range);
  }

  return {
    sleep: createRecordReader('SleepSession', convertSleep),
    steps: readDailySteps,
    exercise: createRecordReader('ExerciseSession', convertExercise),
    restingHr: createRecordReader('RestingHeartRate', convertRestingHeartRate),
    averageHr: readAverageHeartRate,
    hrv: createRecordReader('HeartRateVariabilityRmssd', convertHeartRateVariability),
  };
}
