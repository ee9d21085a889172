import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/theme';
import type { SyncProblem } from '@/types/health';
import { describeSyncStatus } from '@/utils/describeHealthSync';

import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';

/** These persist by the user's choice or set-up, so a refresh does not report them each time. */
const SILENT_PROBLEMS: SyncProblem[] = ['partial', 'noData'];

/** A pull-to-refresh control that syncs health data; undefined while sync is disabled. */
export function useHealthRefresh(): ScrollViewProps['refreshControl'] {
  const { health, ports, snacks } = useRuntime();
  const { healthSync } = useSettings();
  const { colors } = useTheme();
  const [isRefreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await health.getState().syncSamples();
    setRefreshing(false);
    const { problem, outcomes } = health.getState();
    if (problem && !SILENT_PROBLEMS.includes(problem)) {
      const { title } = describeSyncStatus(problem, outcomes, ports.health);
      snacks.getState().show({ message: title });
    }
  }

  if (!healthSync) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
