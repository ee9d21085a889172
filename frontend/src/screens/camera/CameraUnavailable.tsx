import type { ReactElement, ReactNode } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Page } from '@/components/layout/Page';
import { useMealFormNavigation } from '@/hooks/useMealFormNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { BLOCKED_MESSAGES } from '@/screens/jobs/jobLabels';
import { inBackground } from '@/utils/background';

const MESSAGES = {
  notConfigured: BLOCKED_MESSAGES.notConfigured,
  denied: {
    title: 'Enable camera in Settings',
    message: 'Camera access is off for Tumwell. Turn it on, or carry on without it.',
  },
  mountError: {
    title: 'The camera could not start',
    message: 'Another app may be using it. You can carry on without it.',
  },
};

interface CameraUnavailableProps {
  title: string;
  reason: keyof typeof MESSAGES;
  /** Extra actions, rendered before the manual search. */
  children?: ReactNode;
}

export function CameraUnavailable({
  title,
  reason,
  children,
}: CameraUnavailableProps): ReactElement {
  const { ports } = useRuntime();
  const { openFoodSearch } = useMealFormNavigation();
  const icon = reason === 'notConfigured' ? 'cloud-offline-outline' : 'camera-outline';
  return (
    <Page title={title}>
      <BlankSlate emblem={{ icon, tone: 'blue' }} {...MESSAGES[reason]}>
        {reason === 'denied' && (
          <Button
            label="Open Settings"
            onPress={() => inBackground(ports.notifications.openSystemSettings())}
          />
        )}
        {children}
        <Button label="Search manually" icon="search" variant="tinted" onPress={openFoodSearch} />
      </BlankSlate>
    </Page>
  );
}
