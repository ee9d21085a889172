import { type ReactElement, useState } from 'react';

import { Button } from '@/components/base/Button';
import { Notice } from '@/components/base/Notice';
import { SwitchRow } from '@/components/base/SwitchRow';
import { HEALTH_EMBLEM } from '@/components/health/emblems';
import { Page } from '@/components/layout/Page';
import { useHasHealthSamples, useHealthState, useIsFirstSync } from '@/hooks/useHealth';
import { useRuntime } from '@/hooks/useRuntime';
import { useChangeSettings, useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';

import { FirstSyncProgress } from './FirstSyncProgress';
import { KindOutcomeList } from './KindOutcomeList';
import { RemoveSamplesSheet } from './RemoveSamplesSheet';
import { SyncStatusNotice } from './SyncStatusNotice';
import { useLastSyncedText } from './useLastSyncedText';

export function HealthSyncScreen(): ReactElement {
  const stack = useStack();
  const { name } = useRuntime().ports.health;
  const isEnabled = useSettings().healthSync;
  const changeSettings = useChangeSettings();
  const { problem, progress, enableSync, syncSamples } = useHealthState((state) => state);
  const isFirstSync = useIsFirstSync();
  const hasSamples = useHasHealthSamples();
  const lastSyncedText = useLastSyncedText();
  const [isRemovalOpen, setRemovalOpen] = useState(false);

  async function disableSync(): Promise<void> {
    const isSaved = await changeSettings({ healthSync: false });
    if (isSaved && hasSamples) setRemovalOpen(true);
  }

  return (
    <Page title="Health sync">
      <SwitchRow
        emblem={HEALTH_EMBLEM}
        title={name}
        subtitle={isEnabled ? lastSyncedText : 'Off'}
        value={isEnabled}
        onChange={(value) => void (value ? enableSync() : disableSync())}
      />
      {problem && <SyncStatusNotice />}
      {isFirstSync && <FirstSyncProgress />}
      {!isEnabled && hasSamples && (
        <Notice
          icon="archive-outline"
          message="Tumwell still has a copy of the health data that it read earlier."
          actions={[{ label: 'Remove the copy', onPress: () => setRemovalOpen(true) }]}
        />
      )}
      <KindOutcomeList />
      {isEnabled && (
        <Button
          label="Sync now"
          variant="tinted"
          icon="sync-outline"
          busy={progress !== null}
          onPress={() => void syncSamples()}
        />
      )}
      <Notice
        tone="green"
        icon="shield-checkmark-outline"
        message={`Tumwell only reads, and only while it is open. It never changes anything in ${name}.`}
        actions={[{ label: 'Privacy policy', onPress: () => stack.navigate('Privacy') }]}
      />
      {isRemovalOpen && <RemoveSamplesSheet onClose={() => setRemovalOpen(false)} />}
    </Page>
  );
}
