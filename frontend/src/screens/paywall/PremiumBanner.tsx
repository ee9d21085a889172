import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { useSubscription } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';

import { describePlan, FREE_TRIAL } from './planText';

/** Renders nothing for a subscriber, or in a build without billing. */
export function PremiumBanner(): ReactElement | null {
  const stack = useStack();
  const subscription = useSubscription();
  const { isOnSale, plan } = subscription;
  if (!isOnSale || plan === 'subscribed') return null;
  return (
    <HeroCard
      icon="sparkles-outline"
      title="Tumwell Premium"
      subtitle={plan === 'free' ? FREE_TRIAL : describePlan(subscription)}
      onPress={() => stack.navigate('Paywall')}
    />
  );
}
