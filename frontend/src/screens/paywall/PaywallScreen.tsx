import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Column } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { useSubscription } from '@/hooks/usePremium';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/types/premium';

import { BillingButtons } from './BillingButtons';
import { FEATURE_PITCHES } from './features';
import { PlanHero } from './PlanHero';

type PaywallScreenProps = StaticScreenProps<{ feature: PremiumFeature } | undefined>;

/** All premium features, with `requestedFeature` first. */
function orderFeatures(requestedFeature?: PremiumFeature): PremiumFeature[] {
  const otherFeatures = PREMIUM_FEATURES.filter((feature) => feature !== requestedFeature);
  return requestedFeature ? [requestedFeature, ...otherFeatures] : otherFeatures;
}

export function PaywallScreen({ route }: PaywallScreenProps): ReactElement {
  const subscription = useSubscription();
  const requestedFeature = route.params?.feature;
  const isPurchasable = subscription.isOnSale && subscription.plan !== 'subscribed';
  return (
    <Page title="Tumwell Premium" footer={isPurchasable && <BillingButtons />}>
      <PlanHero subscription={subscription} />
      <Column gap="sm">
        {orderFeatures(requestedFeature).map((feature) => (
          <ListRow
            key={feature}
            emblem={FEATURE_PITCHES[feature].emblem}
            title={FEATURE_PITCHES[feature].name}
            subtitle={FEATURE_PITCHES[feature].promise}
            highlighted={feature === requestedFeature}
          />
        ))}
      </Column>
      <Notice
        icon="heart-outline"
        title="Always free"
        message="Your diary, wellness score, food guide, barcode scanning, PDF reports and export."
      />
    </Page>
  );
}
