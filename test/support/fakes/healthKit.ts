import { millisecondsInMinute } from 'date-fns/constants';

import type { Clock } from '@/services/ports/clock';

interface StoredSample {
  start: string;
  end?: string;
  value?: number | string;
  /** Steps only: each source's own count, where `value` is HealthKit's de-duplicated count. */
  sourceCounts?: number[];
}

const ERROR_DOMAIN = 'com.apple.healthkit';

/** The native module of react-native-health 1.19.0, with the shapes in its Objective-C source. */
export function createFakeHealthKit(clock: Clock) {
  const state = {
    isAvailable: true,
    /** A denied read succeeds with no rows. */
    isDenied: false,
    /** The HKError code with which every query fails. */
    errorCode: null as number | null,
    samples: {} as Record<string, StoredSample[]>,
  };

  /** `2027-01-07T23:30:00.000+0300`, always in the phone's current time zone. */
  function formatDate(epochMs: number) {
    const { offsetMinutes } = clock.at(epochMs);
    const wallTime = new Date(epochMs + offsetMinutes * millisecondsInMinute).toISOString();
    const offset = new Date(Math.abs(offsetMinutes) * millisecondsInMinute).toISOString();
    const sign = offsetMinutes < 0 ? '-' : '+';
    return wallTime.replace('Z', sign + offset.slice(11, 16).replace(':', ''));
  }

  /** Newest first. Samples that start before `startDate` are excluded. */
  function selectSamples(type: string, { startDate, endDate, limit }) {
    if (state.isDenied) return [];
    return (state.samples[type] ?? [])
      .map((sample) => ({
        ...sample,
        startMs: Date.parse(sample.start),
        endMs: Date.parse(sample.end ?? sample.start),
      }))
      .filter(({ startMs }) => startMs >= Date.parse(startDate) && startMs <= Date.parse(endDate))
      .sort((a, b) => b.startMs - a.startMs)
      .slice(0, limit);
  }

  function selectRows(type: string, options) {
    return selectSamples(type, options).map(({ value, startMs, endMs }, index) => ({
      id: `${type}-${index}`,
      value,
      sourceName: 'Watch',
      sourceId: 'com.apple.health',
      startDate: formatDate(startMs),
      endDate: formatDate(endMs),
    }));
  }

  function selectWorkouts(options) {
    return selectRows(options.type, options).map(({ id, startDate, endDate }) => ({
      id,
      activityName: 'Running',
      metadata: null,
      start: startDate,
      end: endDate,
    }));
  }

  /** Buckets of `period` minutes anchored at `startDate`, without the empty ones. */
  function selectStepBuckets(options) {
    const anchorMs = Date.parse(options.startDate);
    const periodMs = (options.period ?? 60) * millisecondsInMinute;
    const buckets = new Map();
    for (const { startMs, value, sourceCounts = [] } of selectSamples('StepCount', options)) {
      const bucketMs = startMs - ((startMs - anchorMs) % periodMs);
      buckets.set(bucketMs, {
        value: (buckets.get(bucketMs)?.value ?? 0) + value,
        startDate: formatDate(bucketMs),
        endDate: formatDate(bucketMs + periodMs),
        metadata: sourceCounts.map((quantity, index) => ({
          sourceId: `source-${index}`,
          quantity,
        })),
      });
    }
    return [...buckets.values()];
  }

  /** The result of `RCTMakeError`. */
  function buildMessageError() {
    return {
      message: `error getting samples:Error Domain=${ERROR_DOMAIN} Code=${state.errorCode} "Failed"`,
    };
  }

  /** The result of `RCTJSErrorFromNSError`. */
  function buildCodedError() {
    return {
      code: `E${ERROR_DOMAIN.toUpperCase()}${state.errorCode}`,
      domain: ERROR_DOMAIN,
      message: 'Failed',
    };
  }

  function createQuery(select, buildError = buildMessageError) {
    return (options, callback) =>
      state.errorCode ? callback(buildError()) : callback(null, select(options));
  }

  const nativeModule = {
    isAvailable: (callback) => callback(null, state.isAvailable),
    // Succeeds whatever the user chooses.
    initHealthKit: jest.fn((_options, callback) => callback(null, true)),
    getSleepSamples: createQuery(
      (options) => selectRows('SleepAnalysis', options),
      buildCodedError
    ),
    getHeartRateSamples: createQuery((options) => selectRows('HeartRate', options)),
    getRestingHeartRateSamples: createQuery((options) => selectRows('RestingHeartRate', options)),
    getHeartRateVariabilitySamples: createQuery((options) =>
      selectRows('HeartRateVariability', options)
    ),
    getSamples: createQuery(selectWorkouts),
    // The step query swallows errors and returns no rows.
    getDailyStepCountSamples: (options, callback) =>
      callback(null, state.errorCode ? [] : selectStepBuckets(options)),
  };
  return { state, nativeModule };
}
