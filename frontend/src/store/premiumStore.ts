// UNBUILT
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/types/premium';

import type { Core } from './core';

export type PremiumStore = StoreApi<Entitlement>;

export async function openPremiumStore({ ports }: Core): Promise<PremiumStore> {
  const entitlement = await ports.entitlements.current();
  return createStore(() => entitlement);
}
