import type { Linking } from 'react-native';
import type { AppleHealthKit, HealthPermission } from 'react-native-health';

import type { Clock } from '@/services/ports/clock';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import { HEALTH_KINDS, type HealthFault, type HealthKind } from '@/types/health';

import { answerOf, appleReaders } from './appleReaders';

const PERMISSIONS: Record<HealthKind, `${HealthPermission}`> = {
  sleep: 'SleepAnalysis',
  steps: 'StepCount',
  exercise: 'Workout',
  restingHr: 'RestingHeartRate',
  averageHr: 'HeartRate',
  hrv: 'HeartRateVariability',
};

/** HKError's codes: refused, never asked, and the database is locked with the phone. */
const FAULTS: Record<string, HealthFault> = { 4: 'denied', 5: 'denied', 6: 'locked' };
/** Most calls put the code in the error's message, but the sleep call puts it in `code`. */
const ERROR_CODE = /com\.apple\.healthkit(?: Code=)?(\d+)/i;

export function appleHealthSource(
  kit: AppleHealthKit,
  clock: Clock,
  links: Pick<Linking, 'openURL'>
): HealthSource {
  const readers = appleReaders(kit, clock);

  async function checkAccess(): Promise<HealthAccess> {
    const isAvailable = await answerOf((done) => kit.isAvailable(done));
    return isAvailable
      ? { store: 'ready', granted: HEALTH_KINDS }
      : { store: 'missing', granted: [] };
  }

  return {
    name: 'Apple Health',
    accessPath: 'tap your picture, then Apps, then Tumwell',
    checkAccess,
    async requestAccess() {
      const access = await checkAccess();
      const permissions = { read: Object.values(PERMISSIONS) as HealthPermission[], write: [] };
      if (access.store === 'ready')
        await answerOf((done) => kit.initHealthKit({ permissions }, done));
      return access;
    },
    read: (kind, range) => readers[kind](range),
    faultOf: (error) => FAULTS[ERROR_CODE.exec(JSON.stringify(error))?.[1] ?? ''] ?? 'failed',
    openSettings: () => links.openURL('x-apple-health://'),
  };
}
