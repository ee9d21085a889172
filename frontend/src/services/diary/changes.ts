import { dayOf, daysBetween, daysIn, shiftDay } from '@/rules/days';
import { emptyDay, groupIntoDays } from '@/rules/diaryDays';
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
import type { DiaryDay, DiaryRecords, ScoringBasis } from '@/types/diary';
import type { Entry, Supplement } from '@/types/entries';
import type { DayKey, DayRange, Moment } from '@/types/time';

// Each write rescores its days in the caller's transaction, so a stored score is never stale.

const DAYS_PER_READ = 60;

/** Covers `days` with ranges of at most `DAYS_PER_READ` days, which bounds memory use. */
function groupIntoRanges(days: DayKey[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const day of [...new Set(days)].sort()) {
    const lastRange = ranges.at(-1);
    if (lastRange && daysBetween(lastRange.from, day) < DAYS_PER_READ) lastRange.to = day;
    else ranges.push({ from: day, to: day });
  }
  return ranges;
}

/** Rescores `days` and the days of `moments`. Returns every day of the latest range. */
async function rescoreDays(sql: Sql, moments: Moment[], days: DayKey[] = []): Promise<DiaryDay[]> {
  const basis = await selectBasis(sql);
  const changedDays = [...days, ...moments.map((moment) => dayOf(moment, basis.dayStartHour))];
  let diaryDays: DiaryDay[] = [];
  for (const range of groupIntoRanges(changedDays)) {
    const loggedDays = groupIntoDays(await selectRecords(sql, range, basis.dayStartHour), basis);
    await replaceScores(sql, range, scoreDays(loggedDays));
    diaryDays = daysIn(range).map(
      (day) => loggedDays.find((loggedDay) => loggedDay.day === day) ?? emptyDay(day, basis)
    );
  }
  return diaryDays;
}

async function propagateReminderTime(sql: Sql, { name, reminderTime }: Supplement): Promise<void> {
  for (const supplement of await selectSupplements(sql)) {
    if (isSameSupplement(supplement.name, name) && supplement.reminderTime !== reminderTime) {
      await updateReminderTime(sql, supplement.name, reminderTime);
    }
  }
}

export async function saveEntry(sql: Sql, entry: Entry): Promise<DiaryDay[]> {
  if (entry.kind === 'supplement') await propagateReminderTime(sql, entry);
  const previousMoments = await deleteEntry(sql, entry);
  await insertEntries(sql, [entry]);
  return rescoreDays(sql, [...previousMoments, entry.at]);
}

export async function removeEntry(sql: Sql, entry: Entry): Promise<DiaryDay[]> {
  return rescoreDays(sql, await deleteEntry(sql, entry));
}

export async function markNoSymptoms(
  sql: Sql,
  day: DayKey,
  isMarked: boolean
): Promise<DiaryDay[]> {
  await (isMarked ? insertNoSymptomDays(sql, [day]) : deleteNoSymptomDay(sql, day));
  return rescoreDays(sql, [], [day]);
}

/** Idempotent: a record whose id is already stored is ignored. */
export async function addRecords(sql: Sql, records: DiaryRecords): Promise<void> {
  await insertEntries(sql, records.entries);
  await insertNoSymptomDays(sql, records.noSymptomDays);
  const moments = records.entries.map((entry) => entry.at);
  await rescoreDays(sql, moments, records.noSymptomDays);
}

export async function changeBasis(sql: Sql, basis: ScoringBasis): Promise<void> {
  await replaceBasis(sql, basis);
  // A new `dayStartHour` moves an entry by at most one day.
  const loggedDays = await selectLoggedDays(sql);
  const affectedDays = loggedDays.flatMap((day) => [shiftDay(day, -1), day, shiftDay(day, 1)]);
  await rescoreDays(sql, [], affectedDays);
}
