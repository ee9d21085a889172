import type { Database } from '@/services/database/database';
import {
  deleteSettingsRollback,
  insertSettingsRollback,
  selectSettingsRollback,
} from '@/services/database/settingsRollbackRepository';
import type { Settings } from '@/types/settings';

import type { SettingsStore } from '../settingsStore';

// Settings are stored outside SQLite, so they cannot join a restore's transaction. A rollback row
// makes the two atomic: it is written before the settings change, and the transaction deletes it.

/** Applies `patch`. `rollBackSettings` reverts it until the rollback row is deleted. */
export async function applyRevertibleSettings(
  db: Database,
  settingsStore: SettingsStore,
  patch: Partial<Settings>
): Promise<void> {
  const { settings, change } = settingsStore.getState();
  const previousValues = Object.entries(settings).filter(([key]) => key in patch);
  await db.write([], (sql) => insertSettingsRollback(sql, Object.fromEntries(previousValues)));
  await change(patch);
}

/** Reverts the settings of a restore that did not commit. A no-op without a rollback row. */
export async function rollBackSettings(db: Database, settingsStore: SettingsStore): Promise<void> {
  const previousSettings = await db.read(selectSettingsRollback);
  if (!previousSettings) return;
  await settingsStore.getState().change(previousSettings);
  await db.write([], deleteSettingsRollback);
}
