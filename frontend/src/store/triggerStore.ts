import { createAnalyser } from '@/services/triggers/analyser';
import type { TriggerAnalysis } from '@/types/triggers';
import { inBackground } from '@/utils/background';

import type { Core } from './core';
import type { PremiumStore } from './premiumStore';

export interface TriggerStore {
  /** The analysis of the diary as it is now. It is for the caller to check for premium. */
  current(): Promise<TriggerAnalysis>;
}

/** Lets the save draw and its form close, and gathers a run of saves into one analysis. */
const SETTLE_MS = 500;

export async function openTriggerStore(
  { db, diary, ports, lifecycle }: Core,
  premium: PremiumStore
): Promise<TriggerStore> {
  const current = createAnalyser(db, diary, ports.clock);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function analyseSoon(): void {
    clearTimeout(timer);
    if (premium.getState().premium) timer = setTimeout(() => inBackground(current()), SETTLE_MS);
  }

  const stopWaiting = lifecycle.foreground.on(() => {
    stopWaiting();
    db.onChange(['diary'], analyseSoon);
  });
  return { current };
}
