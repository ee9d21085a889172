import { daysIn } from '@/rules/days';
import type { HealthAccess, HealthSource } from '@/services/ports/healthSource';
import { HEALTH_KINDS } from '@/types/health';
import { systemClock } from '@tumwell/frontend/adapters/clock';

import { sampleReadings } from '../sample/readings';
import { defineSwitch } from '../switches';

/** "denied" while sync is on is a revoked permission. */
const state = defineSwitch('health', 'Health access', [
  'granted',
  'partial',
  'denied',
  'empty',
  'missing',
  'outdated',
  'locked',
  'busy',
  'failing',
  'slow',
]);

const SLOW_READ_MS = 2500;

const LIMITED_ACCESS: Partial<Record<ReturnType<typeof state.get>, HealthAccess>> = {
  partial: { store: 'ready', granted: ['sleep', 'steps', 'exercise'] },
  denied: { store: 'ready', granted: [] },
  missing: { store: 'missing', granted: [] },
  outdated: { store: 'outdated', granted: [] },
};

async function access(): Promise<HealthAccess> {
  return LIMITED_ACCESS[state.get()] ?? { store: 'ready', granted: HEALTH_KINDS };
}

/** Stands for a trip to the system's screens that puts everything right, and the return from it. */
async function putRight(): Promise<void> {
  state.set('granted');
  globalThis.document?.dispatchEvent(new Event('visibilitychange'));
}

export const sampleHealthSource: HealthSource = {
  name: 'Health Connect',
  accessPath: 'tap App permissions, then Tumwell',
  checkAccess: access,
  requestAccess: access,
  async read(kind, range) {
    const now = state.get();
    if (now === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
    if (now === 'locked' || now === 'busy' || (now === 'failing' && kind === 'steps')) {
      throw new Error(`The health store is ${now}`);
    }
    if (now === 'empty') return [];
    return daysIn(range).flatMap((date) => sampleReadings(kind, date, systemClock));
  },
  classifyError: () =>
    (['locked', 'busy'] as const).find((fault) => fault === state.get()) ?? 'failed',
  openSettings: putRight,
  openInstallPage: putRight,
};
