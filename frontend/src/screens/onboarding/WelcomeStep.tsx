import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { BrandMark } from '@/components/icons/BrandMark';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { RestoreLink } from '@/screens/yourData/RestoreLink';

import { StepPage, type StepProps } from './StepPage';

export function WelcomeStep({ onNext }: StepProps): ReactElement {
  const stack = useStack();
  const settingsWereDamaged = useStore(useRuntime().settings, (state) => state.wereDamaged);
  return (
    <StepPage
      picture={<BrandMark size={88} />}
      title="Welcome to Tumwell"
      lead="A gut diary that is quick enough to keep, and honest about what your symptoms follow."
      footer={
        <>
          <Button label="Get started" onPress={onNext} />
          <RestoreLink />
        </>
      }
    >
      {settingsWereDamaged && (
        <Notice
          tone="amber"
          title="Your settings could not be read"
          message="Your diary is safe. Please choose your settings again."
        />
      )}
      <ListRow
        emblem={{ icon: 'flash-outline', tone: 'amber' }}
        title="Log in a tap or two"
        subtitle="Meals, symptoms, stool, water, supplements and mood"
      />
      <ListRow
        emblem={{ icon: 'analytics-outline', tone: 'blue' }}
        title="See what goes together"
        subtitle="Foods, sleep and activity, set against your usual days"
      />
      <ListRow
        emblem={{ icon: 'lock-closed-outline', tone: 'green' }}
        title="Your diary stays on this phone"
        subtitle="No account, no adverts and no tracking"
        onPress={() => stack.navigate('Privacy')}
      />
    </StepPage>
  );
}
