import type { Entitlements } from '@/services/ports/entitlements';
import { noBilling } from '@tumwell/frontend/adapters/entitlements';

export function fakeEntitlements(premium = false): Entitlements {
  return { ...noBilling, current: async () => ({ premium, premiumExpires: null }) };
}
