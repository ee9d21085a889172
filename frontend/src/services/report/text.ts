import { countDays } from '@/rules/trends/periods';
import type { CareReport } from '@/types/report';
import { listOf } from '@/utils/format';

const MAX_DAYS_WITHOUT_YEAR = 365;

/** A date needs its year once the same day and month can occur twice in `range`. */
export function getDateStyle({ range }: CareReport): 'short' | 'shortWithYear' {
  return countDays(range) > MAX_DAYS_WITHOUT_YEAR ? 'shortWithYear' : 'short';
}

/** "a, b and 3 more" for a `maxCount` of 2. Bounds the height of the summary page. */
export function formatTruncatedList(items: string[], maxCount: number): string {
  const omittedCount = items.length - maxCount;
  if (omittedCount <= 0) return listOf(items);
  return listOf([...items.slice(0, maxCount), `${omittedCount} more`]);
}
