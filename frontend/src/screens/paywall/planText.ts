import type { Subscription } from '@/hooks/usePremium';
import { calendarDateOf } from '@/rules/days';
import { TRIAL_DAYS } from '@/rules/plan';
import { formatDay } from '@/utils/format';

export const FREE_TRIAL = `${TRIAL_DAYS}-day free trial`;
export const NOT_ON_SALE = 'Subscriptions are not available yet';
export const DATA_IS_KEPT = 'Everything you saved is kept.';

export function describePlan({ premium, endsAt }: Subscription): string {
  if (!endsAt) return premium ? 'Premium is active' : 'Free plan';
  const day = formatDay(calendarDateOf(endsAt), 'full');
  return premium ? `Premium until ${day}` : `Premium ended on ${day}`;
}

/** The label of a button that opens the paywall. */
export function getOfferLabel({ plan, isOnSale }: Subscription): string {
  if (!isOnSale) return 'About Premium';
  return plan === 'free' ? `Try free for ${TRIAL_DAYS} days` : 'Renew Premium';
}
