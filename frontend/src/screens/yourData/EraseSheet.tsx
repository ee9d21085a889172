import type { ReactElement } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import type { Closable } from '@/screens/settings/SheetRow';
import { eraseEverything } from '@/store/yourData/eraseEverything';

import { useLastExport } from './useLastExport';

export function EraseSheet({ onClose }: Closable): ReactElement {
  const runtime = useRuntime();
  const { isRunning, error, start } = useTask();

  async function erase(): Promise<void> {
    await eraseEverything(runtime);
    runtime.snacks.getState().show({ message: 'All your data has been deleted' });
  }

  function close(): void {
    if (!isRunning) onClose();
  }

  const footer = (
    <>
      <Button
        label="Delete everything"
        variant="danger"
        busy={isRunning}
        onPress={() => start(erase)}
      />
      {!isRunning && !error && <Button label="Keep my data" variant="text" onPress={close} />}
    </>
  );
  return (
    <Sheet title="Delete all data?" footer={footer} onClose={close}>
      {!!error && (
        <Notice
          tone="red"
          title="Not everything was deleted"
          message="Check that your phone has free space, then try again."
        />
      )}
      <Text color="secondary">
        Your entries, photos, chats, reports, reminders, settings and copied health data will be
        removed from this phone. This cannot be undone.
      </Text>
      <Notice
        tone="amber"
        icon="archive-outline"
        title={useLastExport()}
        message="Files you saved elsewhere, your health app and any subscription stay as they are."
      />
    </Sheet>
  );
}
