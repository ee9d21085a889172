import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { TextLink } from '@/components/base/TextLink';
import { Row } from '@/components/layout/Flex';
import { useSubscription } from '@/hooks/usePremium';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { useTask } from '@/hooks/useTask';
import type { BillingAction } from '@/store/premiumStore';
import { space } from '@/theme';
import { feelSuccess } from '@/utils/haptics';

import { FREE_TRIAL } from './planText';

const RESULT_MESSAGES: Record<BillingAction, { upgraded: string; unchanged: string }> = {
  startTrial: { upgraded: 'Your free trial has started', unchanged: 'The trial was not started.' },
  purchase: { upgraded: 'Welcome to Premium', unchanged: 'No subscription was started.' },
  restore: { upgraded: 'Premium restored', unchanged: 'No subscription was found to restore.' },
};

const BILLING_FAILED = 'The store could not be reached. Check your connection, then try again.';

export function BillingButtons(): ReactElement {
  const { plan, runBillingAction } = useSubscription();
  const { snacks } = useRuntime();
  const stack = useStack();
  const task = useTask();
  const [warning, setWarning] = useState<string>();

  function startAction(action: BillingAction): void {
    task.start(async () => {
      setWarning(undefined);
      const isUpgraded = await runBillingAction(action);
      if (!isUpgraded) {
        setWarning(RESULT_MESSAGES[action].unchanged);
        return;
      }
      feelSuccess();
      snacks.getState().show({ message: RESULT_MESSAGES[action].upgraded });
      // The user may have left the paywall while the request was pending.
      if (stack.isFocused()) stack.goBack();
    });
  }

  const hasTrialOffer = plan === 'free';
  const purchaseAction = { label: 'Subscribe', onPress: () => startAction('purchase') };
  const trialAction = { label: `Start ${FREE_TRIAL}`, onPress: () => startAction('startTrial') };
  return (
    <>
      {!!task.error && <Notice tone="red" message={BILLING_FAILED} />}
      {!!warning && <Notice tone="amber" message={warning} />}
      <Button {...(hasTrialOffer ? trialAction : purchaseAction)} busy={task.isRunning} />
      <Row wrap gap="xxl" style={styles.links}>
        {hasTrialOffer && <TextLink {...purchaseAction} />}
        <TextLink label="Restore purchase" onPress={() => startAction('restore')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', rowGap: 0, marginVertical: -space.xs },
});
