import type { UseQueryResult } from '@tanstack/react-query';

import { HABIT_SAMPLE } from '@/rules/habits';
import { streakOf } from '@/rules/streak';
import type { DiaryDay } from '@/types/diary';
import type { EntryKind, EntryOf, Supplement } from '@/types/entries';
import type { DayKey } from '@/types/time';

import { useStored } from './useStored';
import { useToday } from './useToday';

const NONE: never[] = [];

export function getDayQueryKey(day: DayKey): unknown[] {
  return ['day', day];
}

export function useDay(day: DayKey): UseQueryResult<DiaryDay> {
  return useStored({
    key: getDayQueryKey(day),
    topics: ['diary'],
    read: ({ diary }) => diary.readDay(day),
  });
}

export function useStreak(): number | undefined {
  const today = useToday();
  return useStored({
    key: ['streak', today],
    topics: ['diary'],
    read: async ({ diary }) => streakOf(await diary.readLoggedDays(), today),
  }).data;
}

export function useDayCounts(): UseQueryResult<{ logged: number; complete: number }> {
  return useStored({
    key: ['dayCounts'],
    topics: ['diary'],
    read: ({ diary }) => diary.readDayCounts(),
  });
}

export function useSupplements(): UseQueryResult<Supplement[]> {
  return useStored({
    key: ['supplements'],
    topics: ['diary'],
    read: ({ diary }) => diary.readSupplements(),
  });
}

/** For suggestions, so it is simply empty until it has been read. */
export function useLatest<Kind extends EntryKind>(kind: Kind): EntryOf<Kind>[] {
  const latest = useStored({
    key: ['latest', kind],
    topics: ['diary'],
    read: ({ diary }) => diary.readLatest(kind, HABIT_SAMPLE),
  });
  return latest.data ?? NONE;
}
