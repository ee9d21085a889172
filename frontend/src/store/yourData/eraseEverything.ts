import { DEFAULT_SETTINGS } from '@/rules/settings';
import { TOPICS } from '@/services/database/database';
import { emptyEveryTable } from '@/services/database/wholeDatabase';

import type { Runtime } from '../runtime';

/** Safe to run again after a failure: onboarding only opens once everything else has gone. */
export async function eraseEverything(runtime: Runtime): Promise<void> {
  const { db, settings, snacks, lifecycle, ports, queries } = runtime;
  const { change } = settings.getState();
  // Its Undo could put an entry back.
  snacks.getState().dismiss();
  await db.write(TOPICS, emptyEveryTable);
  await change({ ...DEFAULT_SETTINGS, onboarded: true });
  await Promise.all([lifecycle.erase.emit(), ports.files.clear()]);
  // A sync or a reply may have landed before its feature was told to stop.
  await db.write(TOPICS, emptyEveryTable);
  settings.setState({ wereDamaged: false });
  await change({ onboarded: false });
  queries.removeQueries();
}
