import { createSignal, type Signal } from '@/utils/signal';

/** The moments in the app's life that features act on. */
export interface Lifecycle {
  /** Once the first screen is drawn, and on each return from the background. */
  foreground: Signal;
  /** A few times a minute while the app is open. */
  tick: Signal;
  /** Delete all: each feature removes what it keeps outside the database. */
  erase: Signal;
}

export function createLifecycle(): Lifecycle {
  return { foreground: createSignal(), tick: createSignal(), erase: createSignal() };
}
