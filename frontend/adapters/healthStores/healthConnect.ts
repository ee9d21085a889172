import type { Linking } from 'react-native';
import type { RecordType } from 'react-native-health-connect';

import type { Clock } from '@/services/ports/clock';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import { HEALTH_KINDS, type HealthFault, type HealthKind } from '@/types/health';

import { type HealthConnectClient, healthConnectReaders } from './healthConnectReaders';

const RECORD_TYPES: Record<HealthKind, RecordType> = {
  sleep: 'SleepSession',
  steps: 'Steps',
  exercise: 'ExerciseSession',
  restingHr: 'RestingHeartRate',
  averageHr: 'HeartRate',
  hrv: 'HeartRateVariabilityRmssd',
};

const SDK_STATUSES: Record<number, HealthAccess['store']> = { 2: 'outdated', 3: 'ready' };
const INSTALL_PAGE = 'market://details?id=com.google.android.apps.healthdata';

function faultOf(error: unknown): HealthFault {
  const { code, message = '' } = error as { code?: string; message?: string };
  // Rate limiting has no code of its own.
  if (/quota/i.test(message)) return 'busy';
  return code === 'PERMISSION_ERROR' ? 'denied' : 'failed';
}

export function healthConnectSource(
  client: HealthConnectClient,
  clock: Clock,
  links: Pick<Linking, 'openURL'>
): HealthSource {
  const readers = healthConnectReaders(client, clock);

  async function checkAccess(): Promise<HealthAccess> {
    const store = SDK_STATUSES[await client.getSdkStatus()] ?? 'missing';
    if (store !== 'ready') return { store, granted: [] };
    await client.initialize();
    const readable = (await client.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    return { store, granted: HEALTH_KINDS.filter((kind) => readable.includes(RECORD_TYPES[kind])) };
  }

  return {
    name: 'Health Connect',
    accessPath: 'tap App permissions, then Tumwell',
    checkAccess,
    async requestAccess() {
      const before = await checkAccess();
      if (before.store !== 'ready') return before;
      await client.requestPermission(
        Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType }))
      );
      return checkAccess();
    },
    read: (kind, range) => readers[kind](range),
    faultOf,
    openSettings: async () => client.openHealthConnectSettings(),
    openInstallPage: () => links.openURL(INSTALL_PAGE),
  };
}
