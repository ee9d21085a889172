import { useStore } from 'zustand';

import { planOf } from '@/rules/plan';
import type { PremiumState } from '@/store/premiumStore';
import type { Plan, PremiumFeature } from '@/types/premium';
import type { Moment } from '@/types/time';

import { useRuntime } from './useRuntime';
import { useStack } from './useStack';

export interface Subscription extends PremiumState {
  plan: Plan;
  endsAt: Moment | null;
}

export function usePremium(): boolean {
  return useStore(useRuntime().premium, (state) => state.premium);
}

/** Runs the action for a premium user, and shows anyone else the paywall. */
export function usePremiumGate(feature: PremiumFeature): (action: () => void) => void {
  const isPremium = usePremium();
  const stack = useStack();
  return (action) => (isPremium ? action() : stack.navigate('Paywall', { feature }));
}

export function useSubscription(): Subscription {
  const { premium, ports } = useRuntime();
  const state = useStore(premium);
  const endsAt = state.premiumExpires ? ports.clock.at(Date.parse(state.premiumExpires)) : null;
  return { ...state, plan: planOf(state), endsAt };
}
