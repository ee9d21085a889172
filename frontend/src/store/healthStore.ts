import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteHealthData, selectLastReads } from '@/services/database/healthSyncRepository';
import { syncHealth, type SyncResult } from '@/services/health/syncHealth';
import type { HealthAccess } from '@/services/ports/healthSource';
import type { Moment } from '@/types/time';
import { inBackground } from '@/utils/background';

import type { Core } from './core';

export interface HealthState extends SyncResult {
  /** From 0 to 1 while a sync runs, and null otherwise. */
  progress: number | null;
  /** When the health store last returned any data. */
  lastSynced: Moment | null;
  /** Requests permission and resolves to whether it was granted. Does not await the first sync. */
  enableSync(): Promise<boolean>;
  /** Concurrent calls share one run. Does nothing while sync is disabled. */
  syncSamples(): Promise<void>;
  removeSamples(): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

const IDLE_STATE = { problem: null, outcomes: {}, progress: null };

export async function openHealthStore(core: Core): Promise<HealthStore> {
  const { db, ports, settings, lifecycle } = core;
  const isEnabled = (): boolean => settings.getState().settings.healthSync;
  let activeSync: { promise: Promise<void>; controller: AbortController } | null = null;

  async function runSync(signal: AbortSignal): Promise<void> {
    store.setState({ progress: 0 });
    const result = await syncHealth({ db, ports, signal }, (progress) =>
      store.setState({ progress })
    );
    if (signal.aborted) return;
    activeSync = null;
    const hasData = Object.values(result.outcomes).includes('read');
    const lastSynced = hasData ? ports.clock.now() : store.getState().lastSynced;
    store.setState({ ...result, progress: null, lastSynced });
  }

  async function syncSamples(): Promise<void> {
    if (!isEnabled()) return;
    if (!activeSync) {
      const controller = new AbortController();
      activeSync = { controller, promise: runSync(controller.signal) };
    }
    await activeSync.promise;
  }

  function cancelSync(): void {
    activeSync?.controller.abort();
    activeSync = null;
    store.setState(IDLE_STATE);
  }

  function restartSync(): void {
    cancelSync();
    inBackground(syncSamples());
  }

  async function applyAccess(access: HealthAccess): Promise<boolean> {
    if (access.granted.length === 0) {
      const denial = isEnabled() ? 'revoked' : 'denied';
      store.setState({ problem: access.store === 'ready' ? denial : access.store });
      return false;
    }
    if (isEnabled()) restartSync();
    else await settings.getState().change({ healthSync: true });
    return true;
  }

  async function enableSync(): Promise<boolean> {
    try {
      return await applyAccess(await ports.health.requestAccess());
    } catch {
      store.setState({ problem: 'failed' });
      return false;
    }
  }

  /** After a failed `enableSync`, the user may have installed the store or granted access in it. */
  async function recheckAccess(): Promise<void> {
    const { problem } = store.getState();
    if (problem === null) return;
    const access = await ports.health.checkAccess();
    if (problem === 'denied') await applyAccess(access);
    else if (access.store === 'ready') store.setState(IDLE_STATE);
  }

  async function removeSamples(): Promise<void> {
    cancelSync();
    await db.write(['health'], deleteHealthData);
    store.setState({ lastSynced: null });
  }

  const lastReadTimes = Object.values(await db.read(selectLastReads));
  const store: HealthStore = createStore<HealthState>(() => ({
    ...IDLE_STATE,
    lastSynced: lastReadTimes.length > 0 ? ports.clock.at(Math.max(...lastReadTimes)) : null,
    enableSync,
    syncSamples,
    removeSamples,
  }));

  settings.subscribe((next, previous) => {
    if (next.settings.healthSync !== previous.settings.healthSync) restartSync();
  });
  lifecycle.foreground.on(() => (isEnabled() ? syncSamples() : recheckAccess()));
  lifecycle.tick.on(() => store.getState().problem === 'locked' && syncSamples());
  // A sync write may be queued behind the write that emptied the tables.
  lifecycle.erase.on(removeSamples);
  return store;
}
