import { useStore } from 'zustand';

import type { PremiumFeature } from '@/types/premium';

import { useRuntime } from './useRuntime';
import { useStack } from './useStack';

export function usePremium(): boolean {
  return useStore(useRuntime().premium, (state) => state.premium);
}

/** Runs the action for a premium user, and shows anyone else the paywall. */
export function usePremiumGate(feature: PremiumFeature): (action: () => void) => void {
  const isPremium = usePremium();
  const stack = useStack();
  return (action) => (isPremium ? action() : stack.navigate('Paywall', { feature }));
}
