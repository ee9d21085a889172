import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { mean, sum } from 'simple-statistics';

import type { Clock } from '@/services/ports/clock';

const PAGE_SIZE = 1000;
const HISTORY_LIMIT_MS = 30 * millisecondsInDay;

export function createNativeError(code: string, message = 'Native call failed') {
  return Object.assign(new Error(message), { code });
}

/** react-native-health-connect 4.1.3, with the shapes in its Kotlin source. */
export function createFakeHealthConnect(clock: Clock) {
  const historyStartMs = clock.now().epochMs - HISTORY_LIMIT_MS;
  let isInitialized = false;
  const state = {
    sdkStatus: 3,
    grantedTypes: [] as string[],
    /** The record types that the user leaves off in the permission dialog. */
    refusedTypes: [] as string[],
    errors: {} as Record<string, Error>,
    lastPageToken: null as '' | null,
    /** A step record with `isDuplicate` is returned by `readRecords` but not aggregated. */
    records: {} as Record<string, object[]>,
  };

  function getGrantedPermissions() {
    if (!isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED');
    return state.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
  }

  function getStartMs(record) {
    return Date.parse(record.startTime ?? record.time);
  }

  /** Oldest first. The filter and the history limit both test a record's start. */
  function selectRecords(recordType: string, { startTime, endTime }) {
    if (!state.grantedTypes.includes(recordType)) throw createNativeError('PERMISSION_ERROR');
    if (state.errors[recordType]) throw state.errors[recordType];
    const startMs = Math.max(historyStartMs, Date.parse(startTime));
    return (state.records[recordType] ?? [])
      .filter((record) => getStartMs(record) >= startMs && getStartMs(record) < Date.parse(endTime))
      .sort((a, b) => getStartMs(a) - getStartMs(b));
  }

  /** A record that ends after `endTime` is prorated. */
  function countSteps(record, endTime: string) {
    if (record.isDuplicate) return 0;
    const durationMs = Date.parse(record.endTime) - getStartMs(record);
    const fraction = Math.min(1, (Date.parse(endTime) - getStartMs(record)) / durationMs);
    return Math.round(record.count * fraction);
  }

  /** Each heart rate record in a test covers one whole hour. */
  function aggregateHeartRate(record) {
    return {
      result: { BPM_AVG: mean(record.samples.map((sample) => sample.beatsPerMinute)) },
      startTime: record.startTime,
      endTime: new Date(getStartMs(record) + millisecondsInHour).toISOString(),
      zoneOffset: 'Z',
    };
  }

  const client = {
    getSdkStatus: async () => state.sdkStatus,
    initialize: async () => (isInitialized = true),
    getGrantedPermissions: async () => getGrantedPermissions(),
    requestPermission: jest.fn(async (permissions) => {
      const requestedTypes = permissions.map(({ recordType }) => recordType);
      state.grantedTypes = requestedTypes.filter((type) => !state.refusedTypes.includes(type));
      return getGrantedPermissions();
    }),
    async readRecords(recordType, { timeRangeFilter, pageToken }) {
      const records = selectRecords(recordType, timeRangeFilter);
      const startIndex = Number(pageToken ?? 0);
      const endIndex = startIndex + PAGE_SIZE;
      return {
        records: records.slice(startIndex, endIndex),
        pageToken: endIndex < records.length ? String(endIndex) : state.lastPageToken,
      };
    },
    aggregateRecord: jest.fn(async ({ recordType, timeRangeFilter }) => {
      const records = selectRecords(recordType, timeRangeFilter);
      const counts = records.map((record) => countSteps(record, timeRangeFilter.endTime));
      return { COUNT_TOTAL: sum(counts), dataOrigins: [] };
    }),
    async aggregateGroupByDuration({ recordType, timeRangeFilter }) {
      const { startTime } = timeRangeFilter;
      const emptyBucket = aggregateHeartRate({ startTime, samples: [{ beatsPerMinute: 0 }] });
      return [emptyBucket, ...selectRecords(recordType, timeRangeFilter).map(aggregateHeartRate)];
    },
  };
  return { state, client };
}
