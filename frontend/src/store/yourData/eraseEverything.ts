import { DEFAULT_SETTINGS } from '@/rules/settings';
import { TOPICS } from '@/services/database/database';
import { emptyEveryTable } from '@/services/database/wholeDatabase';

import type { Runtime } from '../runtime';

/** Idempotent. `onboarded` is reset last, so onboarding opens only after every step succeeded. */
export async function eraseEverything(runtime: Runtime): Promise<void> {
  const { db, settings, snacks, lifecycle, ports, queries } = runtime;
  const { change } = settings.getState();
  // A pending Undo action could re-insert an entry.
  snacks.getState().dismiss();

  // Files are deleted first: that frees disk space for SQLite's journal, and an interruption cannot
  // leave photos behind an empty diary. The second pass reports any error.
  await Promise.allSettled([lifecycle.erase.emit(), ports.files.clear()]);
  await db.write(TOPICS, emptyEveryTable);
  await change({ ...DEFAULT_SETTINGS, onboarded: true });

  // The second pass rebuilds the reminders and the widget from the empty diary, and deletes
  // anything that was written concurrently.
  await Promise.all([lifecycle.erase.emit(), ports.files.clear()]);
  await db.write(TOPICS, emptyEveryTable);
  settings.setState({ wereDamaged: false });
  await change({ onboarded: false });
  queries.removeQueries();
}
