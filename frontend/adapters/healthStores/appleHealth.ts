import type { Linking } from 'react-native';
import type { AppleHealthKit, HealthPermission } from 'react-native-health';

import type { Clock } from '@/services/ports/clock';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import { HEALTH_KINDS, type HealthFault, type HealthKind } from '@/types/health';

import { callNative, createAppleReaders } from './appleReaders';

const PERMISSIONS: Record<HealthKind, `${HealthPermission}`> = {
  sleep: 'SleepAnalysis',
  steps: 'StepCount',
  exercise: 'Workout',
  restingHr: 'RestingHeartRate',
  averageHr: 'HeartRate',
  hrv: 'HeartRateVariability',
};

/** HKError codes: 4 authorization denied, 5 not determined, 6 database inaccessible. */
const FAULTS_BY_CODE: Record<string, HealthFault> = { 4: 'denied', 5: 'denied', 6: 'locked' };
/** Most queries put the code in `error.message`, but the sleep query puts it in `error.code`. */
const ERROR_CODE_PATTERN = /com\.apple\.healthkit(?: Code=)?(\d+)/i;

function classifyError(error: unknown): HealthFault {
  const code = ERROR_CODE_PATTERN.exec(JSON.stringify(error))?.[1] ?? '';
  return FAULTS_BY_CODE[code] ?? 'failed';
}

export function createAppleHealthSource(
  healthKit: AppleHealthKit,
  clock: Clock,
  linking: Pick<Linking, 'openURL'>
): HealthSource {
  const readers = createAppleReaders(healthKit, clock);

  async function checkAccess(): Promise<HealthAccess> {
    const isAvailable = await callNative((callback) => healthKit.isAvailable(callback));
    return isAvailable
      ? { store: 'ready', granted: HEALTH_KINDS }
      : { store: 'missing', granted: [] };
  }

  async function requestAccess(): Promise<HealthAccess> {
    const access = await checkAccess();
    if (access.store === 'ready') {
      const permissions = { read: Object.values(PERMISSIONS) as HealthPermission[], write: [] };
      await callNative((callback) => healthKit.initHealthKit({ permissions }, callback));
    }
    return access;
  }

  return {
    name: 'Apple Health',
    accessPath: 'tap your picture, then Apps, then Tumwell',
    checkAccess,
    requestAccess,
    read: (kind, range) => readers[kind](range),
    classifyError,
    openSettings: () => linking.openURL('x-apple-health://'),
  };
}
