import { millisecondsInSecond } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { AppleHealthKit, HealthInputOptions, HealthObserver } from 'react-native-health';
import { mean } from 'simple-statistics';
import { z } from 'zod';

import { groupedBy } from '@/rules/health/summarise';
import type { Clock } from '@/services/ports/clock';
import type { HealthBasis, HealthReading } from '@/types/health';
import type { DayRange } from '@/types/time';
import type { Work } from '@/types/work';
import { runInSlices } from '@/utils/background';

import {
  getDurationMinutes,
  getRangeBounds,
  type Reader,
  type Readers,
  readInChunks,
  type Span,
} from './readings';

type QueryMethod =
  | 'getSamples'
  | 'getSleepSamples'
  | 'getDailyStepCountSamples'
  | 'getHeartRateSamples'
  | 'getRestingHeartRateSamples'
  | 'getHeartRateVariabilitySamples';

// The library's types are wrong about sleep values and workouts, so its results are parsed.
const intervalSchema = z.object({ startDate: z.string(), endDate: z.string() });
const quantitiesSchema = z.array(intervalSchema.extend({ value: z.number() }));
const sleepSchema = z.array(intervalSchema.extend({ value: z.string() }));
const workoutsSchema = z
  .array(z.object({ start: z.string(), end: z.string() }))
  .transform((rows) => rows.map(({ start, end }) => ({ startDate: start, endDate: end })));

type QuantityRows = z.infer<typeof quantitiesSchema>;

const SLEEP_BASES: Record<string, HealthBasis> = {
  INBED: 'inBed',
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
};

export function callNative(
  invoke: (callback: (error: unknown, result: unknown) => void) => void
): Promise<unknown> {
  return new Promise((resolve, reject) =>
    invoke((error, result) => (error ? reject(error) : resolve(result)))
  );
}

/** A workout is sampled about 100 times as often as rest, and would otherwise dominate the mean. */
function averageByHour(rows: QuantityRows): QuantityRows {
  const hours = groupedBy(rows, ({ startDate }) => startDate.slice(0, 'YYYY-MM-DDTHH'.length));
  return hours.map((hour) => ({ ...hour[0], value: mean(hour.map(({ value }) => value)) }));
}

export function createAppleReaders(healthKit: AppleHealthKit, clock: Clock): Readers {
  function runQuery(
    method: QueryMethod,
    range: DayRange,
    options?: HealthInputOptions
  ): Promise<unknown> {
    const { start, end } = getRangeBounds(range, clock);
    // The step query includes the hour that contains `endDate`.
    const dates = {
      startDate: start.toISOString(),
      endDate: subMilliseconds(end, 1).toISOString(),
    };
    return callNative((callback) => healthKit[method]({ ...dates, ...options }, callback));
  }

  function* convertRows<Row extends z.infer<typeof intervalSchema>>(
    rows: Row[],
    convertRow: (span: Span, row: Row) => HealthReading
  ): Work<HealthReading[]> {
    const readings: HealthReading[] = [];
    for (const row of rows) {
      const start = clock.at(parseISO(row.startDate).getTime());
      const end = clock.at(parseISO(row.endDate).getTime());
      readings.push(convertRow({ start, end }, row));
      yield;
    }
    return readings;
  }

  function createQuantityReader(
    method: QueryMethod,
    measure: Pick<HealthReading, 'type' | 'basis'>,
    scale: number = 1
  ): Reader {
    return async (range) => {
      const rows = quantitiesSchema.parse(await runQuery(method, range));
      return runInSlices(
        convertRows(rows, (span, { value }) => ({ ...measure, ...span, value: value * scale }))
      );
    };
  }

  async function readSleep(range: DayRange): Promise<HealthReading[]> {
    const rows = sleepSchema.parse(await runQuery('getSleepSamples', range));
    const sleepRows = rows.filter(({ value }) => value in SLEEP_BASES);
    return runInSlices(
      convertRows(sleepRows, (span, { value }) => ({
        type: 'sleep',
        basis: SLEEP_BASES[value],
        ...span,
        value: getDurationMinutes(span),
      }))
    );
  }

  async function readExercise(range: DayRange): Promise<HealthReading[]> {
    const options = { type: 'Workout' as HealthObserver };
    const rows = workoutsSchema.parse(await runQuery('getSamples', range, options));
    return runInSlices(
      convertRows(rows, (span) => ({ type: 'exercise', ...span, value: getDurationMinutes(span) }))
    );
  }

  async function readAverageHeartRate(range: DayRange): Promise<HealthReading[]> {
    const probe = await runQuery('getHeartRateSamples', range, { limit: 1 });
    if (quantitiesSchema.parse(probe).length === 0) return [];
    // The query has no paging, and a watch writes hundreds of samples a day.
    const rows = await readInChunks(range, 1, async (day) =>
      averageByHour(quantitiesSchema.parse(await runQuery('getHeartRateSamples', day)))
    );
    return runInSlices(
      convertRows(rows, (span, { value }) => ({ type: 'hr', basis: 'average', ...span, value }))
    );
  }

  return {
    sleep: readSleep,
    // Hourly totals, de-duplicated by HealthKit. Its daily totals drift at a clock change.
    steps: createQuantityReader('getDailyStepCountSamples', { type: 'steps' }),
    exercise: readExercise,
    restingHr: createQuantityReader('getRestingHeartRateSamples', { type: 'hr', basis: 'resting' }),
    averageHr: readAverageHeartRate,
    hrv: createQuantityReader(
      'getHeartRateVariabilitySamples',
      { type: 'hrv', basis: 'sdnn' },
      millisecondsInSecond
    ),
  };
}
