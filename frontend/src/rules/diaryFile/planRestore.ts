import type { DiaryRecords } from '@/types/diary';
import type { DiaryFile, RestorePlan, StoredDiary } from '@/types/diaryFile';
import { CONDITIONS, type Settings } from '@/types/settings';
import type { DayKey, Moment } from '@/types/time';
import type { Work } from '@/types/work';

import { dayOf } from '../days';
import { findAdditions } from './findAdditions';
import { mergeGoals } from './mergeGoals';

/** No condition is dropped, since some of them switch on warnings. */
function adoptedSettings({ basis, preferences }: DiaryFile, current: Settings): Partial<Settings> {
  const chosen = [...current.conditions, ...preferences.conditions];
  return {
    ...preferences,
    conditions: CONDITIONS.filter((condition) => chosen.includes(condition)),
    dayStartHour: basis.dayStartHour,
    waterGoalMl: basis.waterGoalMl,
  };
}

function* daysOf({ entries, noSymptomDays }: DiaryRecords, dayStartHour: number): Work<DayKey[]> {
  const days = new Set(noSymptomDays);
  for (const entry of entries) {
    days.add(dayOf(entry.at, dayStartHour));
    yield;
  }
  return [...days];
}

/** An empty diary takes the file's settings. Any other keeps its own, and so keeps its scores. */
export function* planRestore(
  file: DiaryFile,
  stored: StoredDiary,
  settings: Settings,
  now: Moment
): Work<RestorePlan> {
  const found = { file, ...(yield* findAdditions(file.records, stored)) };
  if (stored.loggedDays.length === 0) {
    return { ...found, basis: file.basis, settings: adoptedSettings(file, settings) };
  }
  const today = dayOf(now, settings.dayStartHour);
  const addedDays = yield* daysOf(found.additions, settings.dayStartHour);
  const pastDays = addedDays.filter((day) => day < today);
  return { ...found, basis: mergeGoals(stored, file.basis, pastDays), settings: null };
}
