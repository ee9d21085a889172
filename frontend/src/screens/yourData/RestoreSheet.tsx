import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { useSettings } from '@/hooks/useSettings';
import type { Closable } from '@/screens/settings/SheetRow';
import { countOf } from '@/utils/format';

import { changesAnything } from './describePlan';
import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';
import { useRestore } from './useRestore';

export function RestoreSheet({ onClose }: Closable): ReactElement {
  const { step, progress, errorMessage, chooseFile, confirmRestore } = useRestore();
  const nextStepHint = useSettings().onboarded
    ? ''
    : ' Finish setting up this phone to open your diary.';

  function renderAction(): ReactElement {
    if (step.name === 'done') return <Button label="Done" onPress={onClose} />;
    if (progress !== null) {
      const label = step.name === 'review' ? 'Restoring' : 'Reading the file';
      return <TaskProgress label={label} share={progress} />;
    }
    if (step.name === 'review' && changesAnything(step.plan)) {
      return <Button label="Restore" onPress={() => confirmRestore(step.plan)} />;
    }
    const label = step.name === 'review' || errorMessage ? 'Choose another file' : 'Choose a file';
    return <Button label={label} icon="folder-open-outline" onPress={chooseFile} />;
  }

  const footer = (
    <Column>
      {!!errorMessage && <Notice tone="red" title="Nothing was changed" message={errorMessage} />}
      {renderAction()}
    </Column>
  );
  return (
    <Sheet title="Restore a backup" footer={footer} onClose={() => progress === null && onClose()}>
      {step.name === 'choose' && (
        <Text color="secondary">
          Choose a JSON backup made by Tumwell. You will see what it holds before anything is added,
          and no entry on this phone is replaced. Photos are not included.
        </Text>
      )}
      {step.name === 'review' && <RestorePreview fileName={step.fileName} plan={step.plan} />}
      {step.name === 'done' && (
        <BlankSlate
          emblem={{ icon: 'checkmark-circle-outline', tone: 'green' }}
          title="Backup restored"
          message={`${countOf(step.entryCount, 'entry', 'entries')} added.${nextStepHint}`}
        />
      )}
    </Sheet>
  );
}
