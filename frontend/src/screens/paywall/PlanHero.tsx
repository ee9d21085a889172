import type { ReactElement } from 'react';

import { DayMeters } from '@/components/base/DayMeters';
import { HeroCard } from '@/components/base/HeroCard';
import type { Subscription } from '@/hooks/usePremium';
import { useToday } from '@/hooks/useToday';
import { shiftDay } from '@/rules/days';
import { TRIAL_DAYS } from '@/rules/plan';

import { DATA_IS_KEPT, describePlan, FREE_TRIAL, NOT_ON_SALE } from './planText';

export function PlanHero({ subscription }: { subscription: Subscription }): ReactElement {
  const today = useToday();
  const { premium, isOnSale, plan } = subscription;

  if (premium) {
    return (
      <HeroCard
        icon="lock-open-outline"
        title="Everything is unlocked"
        subtitle={describePlan(subscription)}
      />
    );
  }
  if (!isOnSale) {
    return (
      <HeroCard
        titleVariant="headline"
        title={NOT_ON_SALE}
        subtitle="Keep logging, and your diary will be ready for all of this when they are."
      />
    );
  }
  if (plan === 'expired') {
    return (
      <HeroCard
        titleVariant="headline"
        title="Pick up where you left off"
        subtitle={`${describePlan(subscription)}. ${DATA_IS_KEPT}`}
      />
    );
  }

  const trialRange = { from: today, to: shiftDay(today, TRIAL_DAYS - 1) };
  return (
    <HeroCard
      titleVariant="headline"
      title="Learn what suits you"
      subtitle={`Try all of it with a ${FREE_TRIAL}.`}
    >
      <DayMeters range={trialRange} today={today} tone="onFill" />
    </HeroCard>
  );
}
