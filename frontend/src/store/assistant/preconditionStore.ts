import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JobPreconditions } from '@/rules/assistant/jobs';
import type { Core } from '@/store/core';
import type { PremiumStore } from '@/store/premiumStore';

export type PreconditionStore = StoreApi<JobPreconditions>;

export function createPreconditionStore(
  { ports, settings }: Core,
  premium: PremiumStore
): PreconditionStore {
  const store = createStore<JobPreconditions>(() => ({
    isApiConfigured: ports.api.isConfigured,
    isOnline: true,
    isPremium: premium.getState().premium,
    sharingAgreed: settings.getState().settings.sharingAgreed,
  }));

  premium.subscribe((state) => store.setState({ isPremium: state.premium }));
  settings.subscribe((state) => store.setState({ sharingAgreed: state.settings.sharingAgreed }));
  ports.network.onChange((isOnline) => store.setState({ isOnline }));
  return store;
}
