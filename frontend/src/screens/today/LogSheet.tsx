import type { ReactElement } from 'react';

import { Sheet } from '@/components/base/Sheet';
import { KindTiles } from '@/components/entries/KindTiles';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';

interface LogSheetProps {
  onClose(): void;
}

export function LogSheet({ onClose }: LogSheetProps): ReactElement {
  const { add } = useOpenEntryForm();
  return (
    <Sheet title="Add to your diary" onClose={onClose}>
      <KindTiles
        size="large"
        onPress={(kind) => {
          onClose();
          add(kind);
        }}
      />
    </Sheet>
  );
}
