import { millisecondsInSecond } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import type { AppleHealthKit, HealthInputOptions, HealthObserver } from 'react-native-health';
import { mean } from 'simple-statistics';
import { z } from 'zod';

import { groupedBy } from '@/rules/health/summarise';
import type { Clock } from '@/services/ports/clock';
import type { HealthBasis, HealthReading } from '@/types/health';
import type { DayRange } from '@/types/time';
import type { Work } from '@/types/work';
import { runInSlices } from '@/utils/background';

import { inPieces, instantsOf, type Reader, type Readers, type Span, timed } from './readings';

type Query =
  `get${'' | 'Sleep' | 'DailyStepCount' | 'HeartRate' | 'RestingHeartRate' | 'HeartRateVariability'}Samples`;

// The library's types are wrong about sleep values and workouts, so its answers are parsed.
const dated = z.object({ startDate: z.string(), endDate: z.string() });
const quantities = z.array(dated.extend({ value: z.number() }));
const sleepRows = z.array(dated.extend({ value: z.string() }));
const workouts = z
  .array(z.object({ start: z.string(), end: z.string() }))
  .transform((rows) => rows.map(({ start, end }) => ({ startDate: start, endDate: end })));

const SLEEP_BASES: Record<string, HealthBasis> = {
  INBED: 'inBed',
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
};

export function answerOf(
  ask: (done: (error: unknown, answer: unknown) => void) => void
): Promise<unknown> {
  return new Promise((resolve, reject) =>
    ask((error, answer) => (error ? reject(error) : resolve(answer)))
  );
}

/** A workout is sampled a hundred times as often as rest, so each hour counts once. */
function hourlyMeans(rows: z.infer<typeof quantities>): z.infer<typeof quantities> {
  return groupedBy(rows, ({ startDate }) => startDate.slice(0, 'YYYY-MM-DDTHH'.length)).map(
    (hour) => ({ ...hour[0], value: mean(hour.map(({ value }) => value)) })
  );
}

export function appleReaders(kit: AppleHealthKit, clock: Clock): Readers {
  function ask(query: Query, range: DayRange, options?: HealthInputOptions): Promise<unknown> {
    const [startDate, endDate] = instantsOf(range, clock);
    return answerOf((done) => kit[query]({ startDate, endDate, ...options }, done));
  }

  function toReadings<Row extends z.infer<typeof dated>>(
    rows: Row[],
    convert: (span: Span, row: Row) => HealthReading
  ): Promise<HealthReading[]> {
    function* convertAll(): Work<HealthReading[]> {
      const readings: HealthReading[] = [];
      for (const row of rows) {
        const start = clock.at(parseISO(row.startDate).getTime());
        readings.push(convert({ start, end: clock.at(parseISO(row.endDate).getTime()) }, row));
        yield;
      }
      return readings;
    }
    return runInSlices(convertAll());
  }

  function quantity(
    query: Query,
    measure: Pick<HealthReading, 'type' | 'basis'>,
    scale: number = 1
  ): Reader {
    return async (range) =>
      toReadings(quantities.parse(await ask(query, range)), (span, { value }) => ({
        ...measure,
        ...span,
        value: value * scale,
      }));
  }

  return {
    // Hourly totals, which the store has de-duplicated. Its daily ones drift at a clock change.
    steps: quantity('getDailyStepCountSamples', { type: 'steps' }),
    restingHr: quantity('getRestingHeartRateSamples', { type: 'hr', basis: 'resting' }),
    hrv: quantity(
      'getHeartRateVariabilitySamples',
      { type: 'hrv', basis: 'sdnn' },
      millisecondsInSecond
    ),
    async sleep(range) {
      const rows = sleepRows.parse(await ask('getSleepSamples', range));
      return toReadings(
        rows.filter(({ value }) => value in SLEEP_BASES),
        (span, { value }) => ({ type: 'sleep', basis: SLEEP_BASES[value], ...timed(span) })
      );
    },
    async exercise(range) {
      const answer = await ask('getSamples', range, { type: 'Workout' as HealthObserver });
      return toReadings(workouts.parse(answer), (span) => ({ type: 'exercise', ...timed(span) }));
    },
    async averageHr(range) {
      const [any] = quantities.parse(await ask('getHeartRateSamples', range, { limit: 1 }));
      if (!any) return [];
      // There is no paging, and a watch writes hundreds of these a day.
      const hours = await inPieces(range, 1, async (day) =>
        hourlyMeans(quantities.parse(await ask('getHeartRateSamples', day)))
      );
      return toReadings(hours, (span, { value }) => ({
        type: 'hr',
        basis: 'average',
        ...span,
        value,
      }));
    },
  };
}
