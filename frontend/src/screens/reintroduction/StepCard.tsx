import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { StatusCard } from '@/components/base/StatusCard';

import { DoubleTapGuard } from './DoubleTapGuard';
import type { StepPrompt } from './useStepPrompt';

export function StepCard({ prompt }: { prompt: StepPrompt }): ReactElement {
  const { emblem, title, message, actions } = prompt;
  return (
    <StatusCard emblem={emblem} title={title} message={message}>
      {actions.length > 0 && (
        <DoubleTapGuard key={title}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'primary' : 'tinted'} {...action} />
          ))}
        </DoubleTapGuard>
      )}
    </StatusCard>
  );
}
