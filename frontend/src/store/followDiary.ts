import { Mutex } from 'async-mutex';

import { inBackground } from '@/utils/background';

import type { Core } from './core';

/** Lets a save reach the screen first, and a burst of saves count as one. */
const SETTLE_MS = 250;

/**
 * Runs `update` on each opening, and after each change to the diary or the settings, one run at a
 * time. Gives back a way to run it at once.
 */
export function followDiary(
  { db, settings, lifecycle }: Core,
  update: () => Promise<void>
): () => Promise<void> {
  const runs = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runNow(): Promise<void> {
    clearTimeout(timer);
    return runs.runExclusive(update);
  }

  function runSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => inBackground(runNow()), SETTLE_MS);
  }

  db.onChange(['diary'], runSoon);
  settings.subscribe(runSoon);
  lifecycle.foreground.on(runNow);
  lifecycle.erase.on(runNow);
  return runNow;
}
