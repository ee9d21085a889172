import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { useTask } from '@/hooks/useTask';
import { SummaryPreview } from '@/screens/sharing/SummaryPreview';

interface ChatOptionsSheetProps {
  onClose(): void;
}

const TITLES = { menu: 'Chat options', summary: 'What is sent', clear: 'Clear this chat?' };

/** Switches views in one modal, because iOS cannot present a modal while another is closing. */
export function ChatOptionsSheet({ onClose }: ChatOptionsSheetProps): ReactElement {
  const { chat } = useRuntime().assistant;
  const clearTask = useTask();
  const [view, setView] = useState<keyof typeof TITLES>('menu');

  async function clearThread(): Promise<void> {
    await chat.getState().clearThread();
    onClose();
  }

  return (
    <Sheet title={TITLES[view]} onClose={onClose}>
      {view === 'menu' && (
        <>
          <ListRow
            emblem={{ icon: 'eye-outline', tone: 'blue' }}
            title="See what is sent"
            subtitle="The summary that goes with each question"
            onPress={() => setView('summary')}
          />
          <ListRow
            emblem={{ icon: 'trash-outline', tone: 'red' }}
            title="Clear this chat"
            subtitle="Your diary stays as it is"
            onPress={() => setView('clear')}
          />
        </>
      )}
      {view === 'summary' && (
        <>
          <Text variant="note" color="secondary">
            These words go with each question. Earlier messages, notes and photos do not.
          </Text>
          <SummaryPreview />
        </>
      )}
      {view === 'clear' && (
        <>
          <Text color="secondary">Every question and answer will be deleted for good.</Text>
          {!!clearTask.error && <Notice tone="red" message={SAVE_FAILED} />}
          <Button
            label="Clear chat"
            variant="danger"
            onPress={() => clearTask.start(clearThread)}
          />
          <Button label="Keep it" variant="text" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
