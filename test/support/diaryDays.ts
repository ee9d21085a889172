import { groupIntoDays } from '@/rules/diaryDays';
import type { Entry } from '@/types/entries';
import type { DayKey } from '@/types/time';

const DEFAULT_BASIS = { dayStartHour: 0, waterGoalMl: 2000, pastWaterGoals: [] };

export function buildDiaryDays(entries: Entry[], noSymptomDays: DayKey[] = []) {
  return groupIntoDays({ entries, noSymptomDays }, DEFAULT_BASIS);
}
