import type { Linking } from 'react-native';
import type { RecordType } from 'react-native-health-connect';

import type { Clock } from '@/services/ports/clock';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import { HEALTH_KINDS, type HealthFault, type HealthKind } from '@/types/health';

import { createHealthConnectReaders, type HealthConnectClient } from './healthConnectReaders';

const RECORD_TYPES: Record<HealthKind, RecordType> = {
  sleep: 'SleepSession',
  steps: 'Steps',
  exercise: 'ExerciseSession',
  restingHr: 'RestingHeartRate',
  averageHr: 'HeartRate',
  hrv: 'HeartRateVariabilityRmssd',
};

const SDK_STATUSES: Record<number, HealthAccess['store']> = { 2: 'outdated', 3: 'ready' };
const INSTALL_URL = 'market://details?id=com.google.android.apps.healthdata';

function classifyError(error: unknown): HealthFault {
  const { code, message = '' } = error as { code?: string; message?: string };
  // Rate limiting has no error code of its own.
  if (/quota/i.test(message)) return 'busy';
  return code === 'PERMISSION_ERROR' ? 'denied' : 'failed';
}

export function createHealthConnectSource(
  client: HealthConnectClient,
  clock: Clock,
  linking: Pick<Linking, 'openURL'>
): HealthSource {
  const readers = createHealthConnectReaders(client, clock);

  async function checkAccess(): Promise<HealthAccess> {
    const store = SDK_STATUSES[await client.getSdkStatus()] ?? 'missing';
    if (store !== 'ready') return { store, granted: [] };
    await client.initialize();
    const readable = (await client.getGrantedPermissions())
      .filter(({ accessType }) => accessType === 'read')
      .map(({ recordType }) => recordType);
    return { store, granted: HEALTH_KINDS.filter((kind) => readable.includes(RECORD_TYPES[kind])) };
  }

  async function requestAccess(): Promise<HealthAccess> {
    const access = await checkAccess();
    if (access.store !== 'ready') return access;
    await client.requestPermission(
      Object.values(RECORD_TYPES).map((recordType) => ({ accessType: 'read', recordType }))
    );
    return checkAccess();
  }

  return {
    name: 'Health Connect',
    accessPath: 'tap App permissions, then Tumwell',
    checkAccess,
    requestAccess,
    read: (kind, range) => readers[kind](range),
    classifyError,
    openSettings: async () => client.openHealthConnectSettings(),
    openInstallPage: () => linking.openURL(INSTALL_URL),
  };
}
