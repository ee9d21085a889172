import { calendarDateOf } from '@/rules/days';
import { kindOf } from '@/rules/health/samples';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import {
  HEALTH_KINDS,
  type HealthFault,
  type HealthKind,
  type HealthReading,
} from '@/types/health';

/** A health store that grants everything and holds nothing, until a test changes its fields. */
export function fakeHealth() {
  const store = {
    access: { store: 'ready', granted: HEALTH_KINDS } as HealthAccess,
    readings: [] as HealthReading[],
    faults: {} as Partial<Record<HealthKind, HealthFault>>,
    /** Reads answer once this resolves. */
    delay: Promise.resolve(),
  };
  const source: HealthSource = {
    name: 'Health Connect',
    accessPath: 'tap Tumwell',
    checkAccess: async () => store.access,
    requestAccess: async () => store.access,
    async read(kind, { from, to }) {
      await store.delay;
      if (store.faults[kind]) throw new Error(store.faults[kind]);
      return store.readings.filter((reading) => {
        const date = calendarDateOf(reading.start);
        return kindOf(reading) === kind && date >= from && date <= to;
      });
    },
    classifyError: (error) => (error as Error).message as HealthFault,
    openSettings: async () => undefined,
  };
  return Object.assign(store, source);
}
