import { Mutex } from 'async-mutex';

import type { Sql, SqlConnection } from '@/services/ports/sql';
import { inBackground } from '@/utils/background';
import { createSignal, type Unsubscribe } from '@/utils/signal';

import { migrate } from './migrate';

export const TOPICS = [
  'diary',
  'foods',
  'health',
  'triggers',
  'program',
  'challenges',
  'chat',
  'reports',
] as const;
/** A subject of stored data. A write names the topics that it changes, and readers follow them. */
export type Topic = (typeof TOPICS)[number];

/**
 * All access takes its turn in one queue: SQLite's one connection cannot overlap transactions, and
 * a read must not see a write half done. So `work` must never call `read` or `write` itself.
 */
export interface Database {
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** The one write path: runs `work` in a transaction, then tells the listeners. */
  write<Result>(topics: readonly Topic[], work: (sql: Sql) => Promise<Result>): Promise<Result>;
  onChange(topics: readonly Topic[], listener: (changed: readonly Topic[]) => unknown): Unsubscribe;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  // Without secure_delete, a deleted entry would stay readable in the file's free pages.
  await connection.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrate(connection);

  const queue = new Mutex();
  const changes = createSignal<readonly Topic[]>();
  return {
    read: (work) => queue.runExclusive(() => work(connection)),
    async write<Result>(topics: readonly Topic[], work: (sql: Sql) => Promise<Result>) {
      let result!: Result;
      await queue.runExclusive(() =>
        connection.transaction(async () => {
          result = await work(connection);
        })
      );
      inBackground(changes.emit(topics));
      return result;
    },
    onChange: (topics, listener) =>
      changes.on((changed) => changed.some((topic) => topics.includes(topic)) && listener(changed)),
  };
}
