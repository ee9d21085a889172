import type { Action } from '@/components/base/TextLink';
import type { Emblem } from '@/components/icons/IconTile';
import { useHealthState } from '@/hooks/useHealth';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { describeSyncStatus, type StatusText, type SyncStatus } from '@/utils/describeHealthSync';

interface SyncStatusView extends StatusText {
  status: SyncStatus;
  emblem: Emblem;
  /** The primary action is first. */
  actions: Action[];
}

const STATUS_EMBLEMS: Record<SyncStatus, Emblem> = {
  off: { icon: 'heart-outline', tone: 'blue' },
  denied: { icon: 'heart-dislike-outline', tone: 'amber' },
  revoked: { icon: 'heart-dislike-outline', tone: 'amber' },
  partial: { icon: 'heart-half-outline', tone: 'blue' },
  noData: { icon: 'watch-outline', tone: 'amber' },
  missing: { icon: 'download-outline', tone: 'amber' },
  outdated: { icon: 'download-outline', tone: 'amber' },
  locked: { icon: 'lock-closed-outline', tone: 'amber' },
  busy: { icon: 'hourglass-outline', tone: 'amber' },
  unsaved: { icon: 'alert-circle-outline', tone: 'red' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
};

/** The current sync problem with its remedies; null when sync is enabled and has no problem. */
export function useSyncStatus(): SyncStatusView | null {
  const { health, ports, snacks } = useRuntime();
  const isEnabled = useSettings().healthSync;
  const problem = useHealthState((state) => state.problem);
  const outcomes = useHealthState((state) => state.outcomes);
  const isSyncing = useHealthState((state) => state.progress !== null);
  if (isEnabled && !problem) return null;

  const { name, openSettings, openInstallPage } = ports.health;
  const { enableSync, syncSamples } = health.getState();

  function createOpenAction(label: string, openPage: () => Promise<void>): Action {
    const showFailure = (): void => snacks.getState().show({ message: 'That could not be opened' });
    return { label, onPress: () => void openPage().catch(showFailure) };
  }

  const openStore = createOpenAction(`Open ${name}`, openSettings);
  const requestAgain = { label: 'Ask again', onPress: () => void enableSync() };
  const retry = {
    label: isSyncing ? 'Trying again…' : 'Try again',
    onPress: () => void (isEnabled ? syncSamples() : enableSync()),
  };
  const actions: Record<SyncStatus, Action[]> = {
    off: [{ ...requestAgain, label: 'Turn on health sync' }],
    denied: [openStore, requestAgain],
    revoked: [openStore, requestAgain],
    partial: [openStore],
    noData: [openStore, retry],
    missing: openInstallPage ? [createOpenAction(`Get ${name}`, openInstallPage)] : [],
    outdated: openInstallPage ? [createOpenAction(`Update ${name}`, openInstallPage)] : [],
    locked: [retry],
    busy: [retry],
    unsaved: [retry],
    failed: [retry],
  };

  const status = problem ?? 'off';
  return {
    ...describeSyncStatus(status, outcomes, ports.health),
    status,
    emblem: STATUS_EMBLEMS[status],
    actions: actions[status],
  };
}
