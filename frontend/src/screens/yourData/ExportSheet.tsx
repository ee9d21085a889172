import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import type { Closable } from '@/screens/settings/SheetRow';
import { exportDiary } from '@/store/yourData/exportDiary';
import type { ExportFormat } from '@/types/diaryFile';

import { TaskProgress } from './TaskProgress';

const FAILED = 'The file could not be made. Check that your phone has free space, then try again.';

export function ExportSheet({ onClose }: Closable): ReactElement {
  const runtime = useRuntime();
  const { isRunning, progress, error, start } = useTask();
  const exportAs = (format: ExportFormat): void =>
    start((onProgress) => exportDiary(runtime, format, onProgress).then(onClose));
  return (
    <Sheet title="Export your data" onClose={() => !isRunning && onClose()}>
      {!!error && <Notice tone="red" message={FAILED} />}
      {isRunning ? (
        <TaskProgress label="Making your file" share={progress} />
      ) : (
        <>
          <ListRow
            emblem={{ icon: 'archive-outline', tone: 'blue' }}
            title="JSON backup"
            subtitle="To restore on this phone or a new one"
            onPress={() => exportAs('json')}
          />
          <ListRow
            emblem={{ icon: 'grid-outline', tone: 'green' }}
            title="CSV spreadsheet"
            subtitle="To read or chart. It cannot be restored."
            onPress={() => exportAs('csv')}
          />
        </>
      )}
      <Text variant="note" color="secondary">
        Photos are not included. Anyone who has the file can read it, so keep it somewhere private.
      </Text>
    </Sheet>
  );
}
