import debounce from 'lodash.debounce';

import { createAnalyser, type TriggerAnalyser } from '@/services/triggers/analyser';
import { inBackground } from '@/utils/background';

import type { Core } from './core';
import type { PremiumStore } from './premiumStore';

export type TriggerStore = TriggerAnalyser;

/** Longer than a form's closing animation. */
const DEBOUNCE_MS = 500;

export async function openTriggerStore(
  { db, diary, ports, lifecycle }: Core,
  premium: PremiumStore
): Promise<TriggerStore> {
  const analyser = createAnalyser(db, diary, ports.clock);
  const scheduleAnalysis = debounce(() => inBackground(analyser.getAnalysis()), DEBOUNCE_MS);

  function handleDiaryChange(): void {
    if (premium.getState().premium) scheduleAnalysis();
  }

  const unsubscribe = lifecycle.foreground.on(() => {
    unsubscribe();
    db.onChange(['diary'], handleDiaryChange);
  });
  return analyser;
}
