import type { Sql } from '@/services/ports/sql';
import type { DayKey } from '@/types/time';

import { selectJson } from './selectJson';

/** Asks SQLite for its tables, so that none added later can be forgotten. */
export async function emptyEveryTable(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite_%'"
  );
  await sql.exec('PRAGMA defer_foreign_keys = ON');
  for (const { name } of tables) await sql.exec(`DELETE FROM "${name}"`);
}

/** Oldest first. */
export function selectHealthDates(sql: Sql): Promise<DayKey[]> {
  return selectJson(
    sql,
    `SELECT json_group_array(day) AS json
     FROM (SELECT DISTINCT day FROM health_samples ORDER BY day)`
  );
}

export function selectSyncedHealth(sql: Sql): Promise<[DayKey, string][]> {
  return selectJson(
    sql,
    `SELECT json_group_array(json_array(day, series)) AS json
     FROM (SELECT DISTINCT day, series FROM health_samples WHERE synced)`
  );
}
