import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { SAVE_FAILED } from '@/config/messages';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useTask } from '@/hooks/useTask';
import type { SharingPurpose } from '@/types/settings';
import type { DayRange } from '@/types/time';

import { CONSENT_TEXTS } from './consentTexts';
import { SummaryPreview } from './SummaryPreview';

interface ConsentSheetProps {
  purpose: SharingPurpose;
  /** The range to preview. Defaults to the last 7 days. */
  week?: DayRange;
  onAnswer(hasAgreed: boolean): void;
}

export function ConsentSheet({ purpose, week, onAnswer }: ConsentSheetProps): ReactElement {
  const { settings } = useRuntime();
  const { sharingAgreed } = useSettings();
  const saveTask = useTask();
  const [isSummaryVisible, setSummaryVisible] = useState(false);
  const { question, sentData, localData } = CONSENT_TEXTS[purpose];
  const handleDecline = (): void => onAnswer(false);

  async function saveConsent(): Promise<void> {
    await settings.getState().change({ sharingAgreed: [...sharingAgreed, purpose] });
    onAnswer(true);
  }

  return (
    <Sheet
      title={question}
      onClose={handleDecline}
      footer={
        <>
          {!!saveTask.error && <Notice tone="red" message={SAVE_FAILED} />}
          <Button label="Agree" onPress={() => saveTask.start(saveConsent)} />
          <Button label="Not now" variant="text" onPress={handleDecline} />
        </>
      }
    >
      <ListRow
        emblem={{ icon: 'cloud-upload-outline', tone: 'blue' }}
        title="What is sent"
        subtitle={sentData}
      />
      <ListRow
        emblem={{ icon: 'phone-portrait-outline', tone: 'green' }}
        title="What stays on your phone"
        subtitle={localData}
      />
      <Text variant="note" color="secondary">
        An AI model reads it on Tumwell’s server, which keeps no copy. You can change your mind in
        Settings.
      </Text>
      {purpose !== 'photo' && !isSummaryVisible && (
        <Button label="Show the summary" variant="tinted" onPress={() => setSummaryVisible(true)} />
      )}
      {isSummaryVisible && <SummaryPreview week={week} />}
    </Sheet>
  );
}
