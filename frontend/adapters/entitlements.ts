// UNBUILT
import type { Entitlements } from '@/services/ports/entitlements';

const refuse = (): Promise<void> => Promise.reject(new Error('No billing'));

export const noBilling: Entitlements = {
  startTrial: refuse,
  purchase: refuse,
  restore: refuse,
  current: async () => ({ premium: false, premiumExpires: null }),
};
