import { useStored } from '@/hooks/useStored';
import type { DayKey } from '@/types/time';

/** Returns every logged day, oldest first, or undefined until the query resolves. */
export function useLoggedDays(): DayKey[] | undefined {
  return useStored({
    key: ['loggedDays'],
    topics: ['diary'],
    read: ({ diary }) => diary.readLoggedDays(),
  }).data;
}
