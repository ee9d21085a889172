import type { DayRange } from '@/types/time';
import { formatDay } from '@/utils/format';

export function formatWeekTitle({ from, to }: DayRange): string {
  return `${formatDay(from)} to ${formatDay(to, 'shortWithYear')}`;
}
