import { selectHealthSamples } from '@/services/database/healthRepository';
import { readHealthDays } from '@/services/health/readHealth';
import type { Ports } from '@/services/ports';
import { openCore } from '@/store/core';
import { openHealthStore } from '@/store/healthStore';

/** The core and the health store over `ports`, with shortcuts to what a sync has stored. */
export async function openHealthApp(ports: Ports) {
  const core = await openCore(ports);
  const { getState, subscribe } = await openHealthStore(core);
  const readDays = (from: string, to: string) => readHealthDays(core, { from, to });
  return {
    ...core,
    getState,
    subscribe,
    syncSamples: getState().syncSamples,
    async enableAndSync() {
      await getState().enableSync();
      await getState().syncSamples();
    },
    readDays,
    readDay: async (date: string) => (await readDays(date, date))[0],
    readSamples: () => core.db.read((sql) => selectHealthSamples(sql)),
  };
}
