import { createStore, type StoreApi } from 'zustand/vanilla';

import { SAVE_FAILED } from '@/config/messages';

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

interface SnackState {
  snack: Snack | null;
  show(snack: Snack): void;
  showSaveError(): void;
  dismiss(): void;
}

export type SnackStore = StoreApi<SnackState>;

export function createSnackStore(): SnackStore {
  return createStore<SnackState>((set) => ({
    snack: null,
    show: (snack) => set({ snack }),
    showSaveError: () => set({ snack: { message: SAVE_FAILED } }),
    dismiss: () => set({ snack: null }),
  }));
}
