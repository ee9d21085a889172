import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Column } from '@/components/layout/Flex';
import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import type { Settings } from '@/types/settings';

import type { Closable } from './SheetRow';

interface SettingSheetProps extends Closable {
  title: string;
  lead: string;
  children: ReactNode;
  /** Calls `keep` with the draft, unless the draft is not valid. */
  onSave(keep: (patch: Partial<Settings>) => void): void;
}

/** Stays open, with its draft, when the setting cannot be saved. */
export function SettingSheet({
  title,
  lead,
  children,
  onSave,
  onClose,
}: SettingSheetProps): ReactElement {
  const { change } = useRuntime().settings.getState();
  const saving = useTask();
  const keep = (patch: Partial<Settings>): void => saving.start(() => change(patch).then(onClose));
  const footer = (
    <Column gap="sm">
      {!!saving.error && <Notice tone="red" message={SAVE_FAILED} />}
      <Button label="Save" busy={saving.isRunning} onPress={() => onSave(keep)} />
    </Column>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text variant="note" color="secondary">
        {lead}
      </Text>
      {children}
    </Sheet>
  );
}
