import { notifyManager, type Query, QueryClient } from '@tanstack/react-query';

import { type Database, type Topic, TOPICS } from '@/services/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

// The default, a timer, can put an update one frame after the save that caused it.
notifyManager.setScheduler(queueMicrotask);

/** The cache of what screens have read. Only a write makes a read stale. */
export function createQueryCache(db: Database): QueryClient {
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
  db.onChange(TOPICS, async (changed) => {
    const predicate = (query: Query): boolean =>
      changed.some((topic) => query.meta?.topics.includes(topic));
    // A read that began before the write would otherwise pass for fresh when it ends.
    await queries.cancelQueries({ predicate });
    await queries.invalidateQueries({ predicate });
  });
  return queries;
}
