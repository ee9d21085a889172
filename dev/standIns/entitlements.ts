// UNBUILT
import type { Entitlements } from '@/services/ports/entitlements';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import { noBilling } from '@tumwell/frontend/adapters/entitlements';

import { defineSwitch } from '../switches';

const plan = defineSwitch('premium', 'Subscription', ['free', 'premium', 'expired']);

export function localEntitlements(_storage: KeyValueStorage): Entitlements {
  return {
    ...noBilling,
    current: async () => ({ premium: plan.get() === 'premium', premiumExpires: null }),
  };
}

export async function forgetEntitlement(_storage: KeyValueStorage): Promise<void> {}
