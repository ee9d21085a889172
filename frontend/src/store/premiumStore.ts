import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Entitlement } from '@/types/premium';
import { inBackground } from '@/utils/background';

import type { Core } from './core';

export type BillingAction = 'startTrial' | 'purchase' | 'restore';

export interface PremiumState extends Entitlement {
  isOnSale: boolean;
  /** Resolves to true if `action` granted or extended premium. Rejects when billing fails. */
  runBillingAction(action: BillingAction): Promise<boolean>;
}

export type PremiumStore = StoreApi<PremiumState>;

function isUpgrade(before: Entitlement, after: Entitlement): boolean {
  if (!after.premium) return false;
  return !before.premium || after.premiumExpires !== before.premiumExpires;
}

export async function openPremiumStore({ ports, lifecycle }: Core): Promise<PremiumStore> {
  const { entitlements } = ports;
  const store = createStore<PremiumState>((_, get) => ({
    premium: false,
    premiumExpires: null,
    isOnSale: entitlements.isOnSale,
    async runBillingAction(action) {
      const before = get();
      await entitlements[action]();
      await refreshEntitlement();
      return isUpgrade(before, get());
    },
  }));

  // Serialised, so that a slow `current()` from before a purchase cannot overwrite a newer result.
  const mutex = new Mutex();
  function refreshEntitlement(): Promise<void> {
    return mutex.runExclusive(async () => {
      const entitlement = await entitlements.current();
      const nextState = { ...store.getState(), ...entitlement, isOnSale: entitlements.isOnSale };
      if (!shallow(nextState, store.getState())) store.setState(nextState);
    });
  }

  lifecycle.foreground.on(refreshEntitlement);
  lifecycle.tick.on(refreshEntitlement);
  entitlements.onChange(() => inBackground(refreshEntitlement()));
  // The free features must open even if `current()` rejects. The next tick retries.
  await refreshEntitlement().catch(() => undefined);
  return store;
}
