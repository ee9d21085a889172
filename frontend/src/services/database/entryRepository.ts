import { dayStartWallMs, shiftDay } from '@/rules/days';
import { wallMs } from '@/rules/moments';
import type { Sql } from '@/services/ports/sql';
import type { DiaryRecords } from '@/types/diary';
import {
  type Entry,
  ENTRY_KINDS,
  type EntryKind,
  type EntryOf,
  type Supplement,
} from '@/types/entries';
import type { DayKey, DayRange, Moment } from '@/types/time';

import { PORTION_MEAL_IDS_SQL } from './challengeRepository';
import { selectJson } from './selectJson';

interface BodyRow {
  body: string;
}

function parseBodies<Body>(rows: BodyRow[]): Body[] {
  return rows.map((row) => JSON.parse(row.body) as Body);
}

export function selectRecords(
  sql: Sql,
  { from, to }: DayRange,
  dayStartHour: number,
  kinds: readonly EntryKind[] = ENTRY_KINDS
): Promise<DiaryRecords> {
  const startWallMs = dayStartWallMs(from, dayStartHour);
  const endWallMs = dayStartWallMs(shiftDay(to, 1), dayStartHour);
  return selectJson(
    sql,
    `SELECT json_object(
       'entries', json((SELECT json_group_array(json(body)) FROM entries INDEXED BY entries_by_time
                        WHERE wall_ms >= ? AND wall_ms < ?
                          AND kind IN (SELECT value FROM json_each(?)))),
       'noSymptomDays', json((SELECT json_group_array(day) FROM no_symptom_days
                              WHERE day BETWEEN ? AND ?))
     ) AS json`,
    [startWallMs, endWallMs, JSON.stringify(kinds), from, to]
  );
}

/** Newest first. Excludes challenge portions, which must not be suggested as meals to repeat. */
export async function selectLatest<Kind extends EntryKind>(
  sql: Sql,
  kind: Kind,
  limit: number
): Promise<EntryOf<Kind>[]> {
  return parseBodies(
    await sql.all(
      `SELECT body FROM entries WHERE kind = ? AND id NOT IN (${PORTION_MEAL_IDS_SQL})
       ORDER BY wall_ms DESC, rowid DESC LIMIT ?`,
      [kind, limit]
    )
  );
}

/** The latest entry under each spelling of a supplement's name, newest first. */
export async function selectSupplements(sql: Sql): Promise<Supplement[]> {
  return parseBodies(
    await sql.all(
      `SELECT body FROM entries WHERE rowid IN (SELECT latest FROM (
         SELECT rowid AS latest, max(wall_ms) FROM entries INDEXED BY supplements_by_name
         WHERE kind = 'supplement' GROUP BY body ->> 'name'
       )) ORDER BY wall_ms DESC`
    )
  );
}

export function updateReminderTime(sql: Sql, name: string, time?: string): Promise<void> {
  return sql.run(
    `UPDATE entries SET body = json_patch(body, json_object('reminderTime', ?))
     WHERE kind = 'supplement' AND body ->> 'name' = ?`,
    [time ?? null, name]
  );
}

/** Adds the entries that are not stored yet, and leaves the others as they are. */
export function insertEntries(sql: Sql, entries: Entry[]): Promise<void> {
  const rows = entries.map((entry) => [entry.kind, entry.id, wallMs(entry.at), entry]);
  return sql.run(
    `INSERT OR IGNORE INTO entries (kind, id, wall_ms, body)
     SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
    [JSON.stringify(rows)]
  );
}

/** Gives the time that the entry had, if it was stored. */
export async function deleteEntry(sql: Sql, { kind, id }: Entry): Promise<Moment[]> {
  const rows = await sql.all<BodyRow>(
    'DELETE FROM entries WHERE kind = ? AND id = ? RETURNING body',
    [kind, id]
  );
  return parseBodies<Entry>(rows).map((entry) => entry.at);
}

export function insertNoSymptomDays(sql: Sql, days: DayKey[]): Promise<void> {
  return sql.run('INSERT OR IGNORE INTO no_symptom_days SELECT value FROM json_each(?)', [
    JSON.stringify(days),
  ]);
}

export function deleteNoSymptomDay(sql: Sql, day: DayKey): Promise<void> {
  return sql.run('DELETE FROM no_symptom_days WHERE day = ?', [day]);
}
