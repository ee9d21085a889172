import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { useSubscription } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';

import { describePlan } from './planText';

export function SubscriptionRow(): ReactElement {
  const stack = useStack();
  return (
    <ListRow
      emblem={{ icon: 'sparkles-outline', tone: 'blue' }}
      title="Subscription"
      subtitle={describePlan(useSubscription())}
      onPress={() => stack.navigate('Paywall')}
    />
  );
}
