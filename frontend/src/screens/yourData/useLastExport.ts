import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDay } from '@/utils/format';

export function useLastExport(): string {
  const { lastExportDay } = useSettings();
  const today = useToday();
  return lastExportDay
    ? `Last backup: ${formatRelativeDay(lastExportDay, today)}`
    : 'No backup yet';
}
