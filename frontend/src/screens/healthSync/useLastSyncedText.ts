import { useHealthState } from '@/hooks/useHealth';
import { useRuntime } from '@/hooks/useRuntime';
import { calendarDateOf } from '@/rules/days';
import { formatRelativeDay, formatTime } from '@/utils/format';

export function useLastSyncedText(): string {
  const { clock } = useRuntime().ports;
  const lastSynced = useHealthState((state) => state.lastSynced);
  const isSyncing = useHealthState((state) => state.progress !== null);
  if (isSyncing) return 'Syncing…';
  if (!lastSynced) return 'Not synced yet';
  const day = formatRelativeDay(calendarDateOf(lastSynced), calendarDateOf(clock.now()));
  return `Last synced: ${day}, ${formatTime(lastSynced)}`;
}
