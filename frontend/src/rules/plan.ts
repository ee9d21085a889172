import type { Entitlement, Plan } from '@/types/premium';

export const TRIAL_DAYS = 7;

export function planOf({ premium, premiumExpires }: Entitlement): Plan {
  if (premium) return premiumExpires ? 'ending' : 'subscribed';
  return premiumExpires ? 'expired' : 'free';
}
