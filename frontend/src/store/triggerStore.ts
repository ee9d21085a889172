// UNBUILT
import type { Core } from './core';
import type { PremiumStore } from './premiumStore';

export type TriggerStore = object;

export async function openTriggerStore(_core: Core, _premium: PremiumStore): Promise<TriggerStore> {
  return {};
}
