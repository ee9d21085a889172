import { dayOf, daysBetween, shiftDay } from '@/rules/days';
import { groupIntoDays } from '@/rules/diaryDays';
import { scoreDays } from '@/rules/score';
import { isSameSupplement } from '@/rules/supplements';
import {
  deleteEntry,
  deleteNoSymptomDay,
  insertEntries,
  insertNoSymptomDays,
  selectRecords,
  selectSupplements,
  updateReminderTime,
} from '@/services/database/entryRepository';
import {
  replaceBasis,
  replaceScores,
  selectBasis,
  selectLoggedDays,
} from '@/services/database/scoreRepository';
import type { Sql } from '@/services/ports/sql';
import type { DiaryRecords, ScoringBasis } from '@/types/diary';
import type { Entry, Supplement } from '@/types/entries';
import type { DayKey, DayRange, Moment } from '@/types/time';

// Each change here rescores the days it touches in the caller's transaction, so no score goes stale.

const DAYS_PER_READ = 60;

/** Few, short ranges that hold all these days, so that a long diary is never in memory at once. */
function rangesHolding(days: DayKey[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of [...new Set(days)].sort()) {
    const last = ranges.at(-1);
    if (last && daysBetween(last.from, day) < DAYS_PER_READ) last.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

async function rescore(sql: Sql, moments: Moment[], days: DayKey[] = []): Promise<void> {
  const basis = await selectBasis(sql);
  const touched = [...days, ...moments.map((moment) => dayOf(moment, basis.dayStartHour))];
  for (const range of rangesHolding(touched)) {
    const records = await selectRecords(sql, range, basis.dayStartHour);
    await replaceScores(sql, range, scoreDays(groupIntoDays(records, basis)));
  }
}

async function shareReminderTime(sql: Sql, { name, reminderTime }: Supplement): Promise<void> {
  for (const known of await selectSupplements(sql)) {
    if (isSameSupplement(known.name, name) && known.reminderTime !== reminderTime) {
      await updateReminderTime(sql, known.name, reminderTime);
    }
  }
}

export async function saveEntry(sql: Sql, entry: Entry): Promise<void> {
  if (entry.kind === 'supplement') await shareReminderTime(sql, entry);
  const before = await deleteEntry(sql, entry);
  await insertEntries(sql, [entry]);
  await rescore(sql, [...before, entry.at]);
}

export async function removeEntry(sql: Sql, entry: Entry): Promise<void> {
  await rescore(sql, await deleteEntry(sql, entry));
}

export async function markNoSymptoms(sql: Sql, day: DayKey, marked: boolean): Promise<void> {
  await (marked ? insertNoSymptomDays(sql, [day]) : deleteNoSymptomDay(sql, day));
  await rescore(sql, [], [day]);
}

/** Adds what is not stored yet, so adding the same records twice changes nothing. */
export async function addRecords(sql: Sql, records: DiaryRecords): Promise<void> {
  await insertEntries(sql, records.entries);
  await insertNoSymptomDays(sql, records.noSymptomDays);
  const moments = records.entries.map((entry) => entry.at);
  await rescore(sql, moments, records.noSymptomDays);
}

export async function changeBasis(sql: Sql, basis: ScoringBasis): Promise<void> {
  await replaceBasis(sql, basis);
  // A new start hour moves an entry by one day at most.
  const logged = await selectLoggedDays(sql);
  const reached = logged.flatMap((day) => [shiftDay(day, -1), day, shiftDay(day, 1)]);
  await rescore(sql, [], reached);
}
