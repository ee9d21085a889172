import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Snack {
  message: string;
  action?: { label: string; run(): void };
}

interface SnackState {
  snack: Snack | null;
  show(snack: Snack): void;
  dismiss(): void;
}

export type SnackStore = StoreApi<SnackState>;

export function createSnackStore(): SnackStore {
  return createStore<SnackState>((set) => ({
    snack: null,
    show: (snack) => set({ snack }),
    dismiss: () => set({ snack: null }),
  }));
}
