import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { IconTile } from '@/components/icons/IconTile';
import { Column, Row } from '@/components/layout/Flex';
import { useSubscription } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';
import { radius } from '@/theme';
import type { PremiumFeature } from '@/types/premium';

import { FEATURE_PITCHES } from './features';
import { DATA_IS_KEPT, describePlan, getOfferLabel } from './planText';

interface PremiumOnlyProps {
  feature: PremiumFeature;
  /** Drawn above the offer for a free user. It must hold none of the user's results. */
  preview?: ReactNode;
  children: ReactNode;
}

export function PremiumOnly({ feature, preview, children }: PremiumOnlyProps): ReactNode {
  const stack = useStack();
  const subscription = useSubscription();
  if (subscription.premium) return children;

  const { name, promise } = FEATURE_PITCHES[feature];
  return (
    <>
      {preview}
      <Card style={styles.lock}>
        <Row gap="md">
          <IconTile icon="lock-closed-outline" tone="blue" />
          <Column gap="xxs" grow>
            <Text variant="tag" color="accent">
              Part of Premium
            </Text>
            <Text variant="section">{name}</Text>
          </Column>
        </Row>
        <Text variant="note" color="secondary">
          {subscription.plan === 'expired'
            ? `${describePlan(subscription)}. ${DATA_IS_KEPT}`
            : promise}
        </Text>
        <Button
          label={getOfferLabel(subscription)}
          onPress={() => stack.navigate('Paywall', { feature })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  lock: { borderRadius: radius.hero },
});
