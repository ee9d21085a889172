import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ListRow, type ListRowProps } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { type Emblem, IconTile } from '@/components/icons/IconTile';

import { StepPage, type StepProps } from './StepPage';

interface PermissionStepProps extends StepProps {
  emblem: Emblem;
  title: string;
  lead: string;
  reasons: ListRowProps[];
  allowLabel: string;
  /** What the user goes without, and where to change their mind. */
  withoutIt: string;
  /** Replaces the default notice that is shown after `ask` resolves to false. */
  deniedNotice?: ReactElement;
  /** Resolves to whether permission was given. */
  ask(): Promise<boolean>;
}

export function PermissionStep({
  emblem,
  reasons,
  allowLabel,
  withoutIt,
  deniedNotice,
  ask,
  onNext,
  ...words
}: PermissionStepProps): ReactElement {
  const [state, setState] = useState<'offered' | 'asking' | 'refused'>('offered');

  async function allow(): Promise<void> {
    setState('asking');
    if (await ask().catch(() => false)) onNext();
    else setState('refused');
  }

  const footer =
    state === 'refused' ? (
      <>
        {deniedNotice ?? <Notice tone="amber" title="Access was not given" message={withoutIt} />}
        <Button label="Continue" onPress={onNext} />
      </>
    ) : (
      <>
        <Button label={allowLabel} busy={state === 'asking'} onPress={() => void allow()} />
        <Button label="Skip for now" variant="text" onPress={onNext} />
      </>
    );

  return (
    <StepPage {...words} picture={<IconTile {...emblem} size={72} />} footer={footer}>
      {reasons.map((reason) => (
        <ListRow key={reason.title} {...reason} />
      ))}
      {state !== 'refused' && (
        <Text variant="caption" color="secondary">
          If you skip: {withoutIt}
        </Text>
      )}
    </StepPage>
  );
}
