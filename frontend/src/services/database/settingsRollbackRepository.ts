import type { Sql } from '@/services/ports/sql';
import type { Settings } from '@/types/settings';

import { selectBody } from './selectBody';

/** Keeps an existing row, which holds the values from before an earlier, unfinished restore. */
export function insertSettingsRollback(sql: Sql, patch: Partial<Settings>): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO settings_rollback VALUES (1, ?)', [JSON.stringify(patch)]);
}

export function selectSettingsRollback(sql: Sql): Promise<Partial<Settings> | null> {
  return selectBody(sql, 'SELECT body FROM settings_rollback', []);
}

export function deleteSettingsRollback(sql: Sql): Promise<void> {
  return sql.run('DELETE FROM settings_rollback');
}
