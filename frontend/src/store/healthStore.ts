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
  /** When the store last gave any data. */
  lastSynced: Moment | null;
  /** Asks for permission, and resolves to whether it was given. The first sync then runs unawaited. */
  turnOn(): Promise<boolean>;
  turnOff(): Promise<void>;
  /** Joins the sync that is running, if one is. */
  sync(): Promise<void>;
  removeSamples(): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

const AT_REST = { problem: null, outcomes: {}, progress: null };

export async function openHealthStore(core: Core): Promise<HealthStore> {
  const { db, ports, settings, lifecycle } = core;
  const isOn = (): boolean => settings.getState().settings.healthSync;
  let running: { done: Promise<void>; controller: AbortController } | null = null;

  async function run(signal: AbortSignal): Promise<void> {
    const result = await syncHealth({ db, ports, signal }, (progress) => set({ progress }));
    if (signal.aborted) return;
    running = null;
    const foundData = Object.values(result.outcomes).includes('read');
    set({ ...result, progress: null, ...(foundData && { lastSynced: ports.clock.now() }) });
  }

  async function sync(): Promise<void> {
    if (!isOn()) return;
    const controller = new AbortController();
    running ??= { controller, done: run(controller.signal) };
    await running.done;
  }

  function stop(): void {
    running?.controller.abort();
    running = null;
    set(AT_REST);
  }

  function restart(): void {
    stop();
    inBackground(sync());
  }

  async function accept(access: HealthAccess): Promise<boolean> {
    if (access.granted.length === 0) {
      set({ problem: access.store === 'ready' ? 'denied' : access.store });
      return false;
    }
    if (isOn()) restart();
    else await settings.getState().change({ healthSync: true });
    return true;
  }

  /** The user may be back from installing the store, or from allowing access in it. */
  async function resumeTurningOn(): Promise<void> {
    const { problem } = store.getState();
    if (problem === null) return;
    const access = await ports.health.checkAccess();
    if (problem === 'denied') await accept(access);
    else if (access.store === 'ready') set(AT_REST);
  }

  async function removeSamples(): Promise<void> {
    stop();
    await db.write(['health'], deleteHealthData);
    set({ lastSynced: null });
  }

  const lastReads = Object.values(await db.read(selectLastReads));
  const store: HealthStore = createStore<HealthState>(() => ({
    ...AT_REST,
    lastSynced: lastReads.length > 0 ? ports.clock.at(Math.max(...lastReads)) : null,
    turnOn: async () => accept(await ports.health.requestAccess()),
    turnOff: () => settings.getState().change({ healthSync: false }),
    sync,
    removeSamples,
  }));
  const set = store.setState;

  settings.subscribe((next, previous) => {
    if (next.settings.healthSync !== previous.settings.healthSync) restart();
  });
  lifecycle.foreground.on(() => (isOn() ? sync() : resumeTurningOn()));
  lifecycle.tick.on(() => store.getState().problem === 'locked' && sync());
  // A write of ours may have been queued behind the one that emptied the tables.
  lifecycle.erase.on(removeSamples);
  return store;
}
