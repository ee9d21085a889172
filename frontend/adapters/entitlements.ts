import type { Entitlements } from '@/services/ports/entitlements';

const refuse = (): Promise<void> => Promise.reject(new Error('This build has no billing'));

/** Store billing takes this one's place in `releasePorts`. */
export const noBilling: Entitlements = {
  isOnSale: false,
  startTrial: refuse,
  purchase: refuse,
  restore: refuse,
  current: async () => ({ premium: false, premiumExpires: null }),
  onChange: () => undefined,
};
