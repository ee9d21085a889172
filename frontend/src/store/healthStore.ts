// UNBUILT
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Core } from './core';

interface HealthState {
  /** Asks for permission, and resolves to whether it was given. */
  turnOn(): Promise<boolean>;
}

export type HealthStore = StoreApi<HealthState>;

export async function openHealthStore(_core: Core): Promise<HealthStore> {
  return createStore<HealthState>(() => ({ turnOn: async () => false }));
}
