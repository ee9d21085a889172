// UNBUILT
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Core } from './core';

interface ReminderState {
  /** Asks for permission, and resolves to whether it was given. */
  turnOnAll(): Promise<boolean>;
}

export type ReminderStore = StoreApi<ReminderState>;

export async function openReminderStore(_core: Core): Promise<ReminderStore> {
  return createStore<ReminderState>(() => ({ turnOnAll: async () => false }));
}
