import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Entitlement } from '@/types/premium';
import { inBackground } from '@/utils/background';

import type { Core } from './core';

export type BillingStep = 'startTrial' | 'purchase' | 'restore';

export interface PremiumState extends Entitlement {
  isOnSale: boolean;
  /** Resolves to whether the user has premium afterwards, and rejects when billing fails. */
  request(step: BillingStep): Promise<boolean>;
}

export type PremiumStore = StoreApi<PremiumState>;

export async function openPremiumStore({ ports, lifecycle }: Core): Promise<PremiumStore> {
  const { entitlements } = ports;
  const store = createStore<PremiumState>((_, get) => ({
    premium: false,
    premiumExpires: null,
    isOnSale: entitlements.isOnSale,
    async request(step) {
      await entitlements[step]();
      await refresh();
      return get().premium;
    },
  }));

  // One at a time, or a slow answer from before a purchase could land after it.
  const queue = new Mutex();
  const refresh = (): Promise<void> =>
    queue.runExclusive(async () => {
      const current = await entitlements.current();
      const next = { ...store.getState(), ...current, isOnSale: entitlements.isOnSale };
      if (!shallow(next, store.getState())) store.setState(next);
    });

  lifecycle.foreground.on(refresh);
  lifecycle.tick.on(refresh);
  entitlements.onChange(() => inBackground(refresh()));
  // The diary is free, so it opens even when billing cannot answer. The next tick asks again.
  await refresh().catch(() => undefined);
  return store;
}
