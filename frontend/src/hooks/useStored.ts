import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Topic } from '@/services/database/database';
import type { Runtime } from '@/store/runtime';

import { useRuntime } from './useRuntime';

interface StoredRead<Data> {
  /** Names the read, and holds everything that it depends on. */
  key: readonly unknown[];
  topics: readonly Topic[];
  read(runtime: Runtime): Promise<Data>;
  /** Shows the last key's data while a new key is read. */
  keepsPrevious?: boolean;
}

/**
 * Reads stored data, and again after each write to one of its topics. A screen that is out of sight
 * waits until it is shown, so that a save pays only for what is on screen.
 */
export function useStored<Data>({
  key,
  topics,
  read,
  keepsPrevious,
}: StoredRead<Data>): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery(
    {
      queryKey: key,
      queryFn: () => read(runtime),
      meta: { topics },
      subscribed: useIsFocused(),
      placeholderData: keepsPrevious ? keepPreviousData : undefined,
    },
    runtime.queries
  );
}
