import { sum } from 'simple-statistics';

import type { DiaryDay, DiaryRecords, ScoringBasis } from '@/types/diary';
import type { Entry, EntryKind, EntryOf } from '@/types/entries';
import type { DayKey } from '@/types/time';

import { dayOf } from './days';
import { byTime } from './moments';
import { waterGoalOn } from './waterGoal';

export function emptyDay(day: DayKey, basis: ScoringBasis): DiaryDay {
  return { day, entries: [], noSymptoms: false, waterGoalMl: waterGoalOn(day, basis) };
}

/** The logged days that these records make, oldest first. */
export function groupIntoDays(records: DiaryRecords, basis: ScoringBasis): DiaryDay[] {
  const days = new Map<DayKey, DiaryDay>(
    records.noSymptomDays.map((day) => [day, { ...emptyDay(day, basis), noSymptoms: true }])
  );
  for (const entry of [...records.entries].sort(byTime)) {
    const key = dayOf(entry.at, basis.dayStartHour);
    const day = days.get(key) ?? emptyDay(key, basis);
    day.entries.push(entry);
    if (entry.kind === 'symptom') day.noSymptoms = false;
    days.set(key, day);
  }
  return [...days.values()].sort((a, b) => (a.day < b.day ? -1 : 1));
}

export function ofKind<Kind extends EntryKind>(entries: Entry[], kind: Kind): EntryOf<Kind>[] {
  return entries.filter((entry): entry is EntryOf<Kind> => entry.kind === kind);
}

export function entriesIn<Kind extends EntryKind>(days: DiaryDay[], kind: Kind): EntryOf<Kind>[] {
  return days.flatMap((day) => ofKind(day.entries, kind));
}

export function isLogged(day: DiaryDay): boolean {
  return day.noSymptoms || day.entries.length > 0;
}

/** A day with no word on symptoms is unknown, which is not the same as well. */
export function symptomsKnown(day: DiaryDay): boolean {
  return day.noSymptoms || day.entries.some((entry) => entry.kind === 'symptom');
}

export function hasMeal(day: DiaryDay): boolean {
  return day.entries.some((entry) => entry.kind === 'meal');
}

export function isComplete(day: DiaryDay): boolean {
  return hasMeal(day) && symptomsKnown(day);
}

export function symptomLoad(day: DiaryDay): number {
  return sum(ofKind(day.entries, 'symptom').map((symptom) => symptom.severity));
}

export function waterDrunk(day: DiaryDay): number {
  return sum(ofKind(day.entries, 'water').map((water) => water.ml));
}
