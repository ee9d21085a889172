import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import { FileRefusal, REFUSALS } from '@/rules/diaryFile/refusals';
import type { Closable } from '@/screens/settings/SheetRow';
import { previewRestore, restoreDiary } from '@/store/yourData/restoreDiary';
import type { OnProgress, RestorePlan } from '@/types/diaryFile';
import { countOf } from '@/utils/format';
import { feelSuccess } from '@/utils/haptics';

import { changesAnything } from './describePlan';
import { RestorePreview } from './RestorePreview';
import { TaskProgress } from './TaskProgress';

export function RestoreSheet({ onClose }: Closable): ReactElement {
  const runtime = useRuntime();
  const { isRunning, progress, error, start } = useTask();
  const [found, setFound] = useState<{ fileName: string; plan: RestorePlan } | null>(null);

  async function choose(onProgress: OnProgress): Promise<void> {
    setFound(null);
    const file = await runtime.ports.files.pick();
    if (!file) return;
    setFound({ fileName: file.name, plan: await previewRestore(runtime, file, onProgress) });
  }

  async function restore(plan: RestorePlan, onProgress: OnProgress): Promise<void> {
    await restoreDiary(runtime, plan, onProgress);
    const entries = countOf(plan.additions.entries.length, 'entry', 'entries');
    runtime.snacks.getState().show({ message: `Backup restored: ${entries} added` });
    feelSuccess();
    onClose();
  }

  function action(): ReactElement {
    if (isRunning) {
      return <TaskProgress label={found ? 'Restoring' : 'Reading the file'} share={progress} />;
    }
    if (found && changesAnything(found.plan)) {
      const onPress = (): void => start((onProgress) => restore(found.plan, onProgress));
      return <Button label="Restore" onPress={onPress} />;
    }
    const label = found || error ? 'Choose another file' : 'Choose a file';
    return <Button label={label} icon="folder-open-outline" onPress={() => start(choose)} />;
  }

  const otherFailure = found ? SAVE_FAILED : REFUSALS.unreadable;
  const footer = (
    <Column>
      {!!error && (
        <Notice
          tone="red"
          title="Nothing was changed"
          message={error instanceof FileRefusal ? error.message : otherFailure}
        />
      )}
      {action()}
    </Column>
  );
  return (
    <Sheet title="Restore a backup" footer={footer} onClose={() => !isRunning && onClose()}>
      {found ? (
        <RestorePreview {...found} />
      ) : (
        <Text color="secondary">
          Choose a JSON backup made by Tumwell. You will see what it holds before anything is added,
          and no entry on this phone is replaced. Photos are not included.
        </Text>
      )}
    </Sheet>
  );
}
