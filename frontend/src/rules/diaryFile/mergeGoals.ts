import type { PastWaterGoal, ScoringBasis } from '@/types/diary';
import type { StoredDiary } from '@/types/diaryFile';
import type { DayKey } from '@/types/time';

import { waterGoalOn } from '../waterGoal';

/**
 * A basis under which the phone's days keep their water goals, and the past days that a file adds
 * keep theirs. Null when the phone's basis does that already.
 */
export function mergeGoals(
  { basis, loggedDays }: StoredDiary,
  fileBasis: ScoringBasis,
  filePastDays: DayKey[]
): ScoringBasis | null {
  const goals = new Map<DayKey, number>([
    ...basis.pastWaterGoals.map(({ untilDay, ml }) => [untilDay, ml] as const),
    ...filePastDays.map((day) => [day, waterGoalOn(day, fileBasis)] as const),
    ...loggedDays.map((day) => [day, waterGoalOn(day, basis)] as const),
  ]);
  if (filePastDays.every((day) => goals.get(day) === waterGoalOn(day, basis))) return null;

  const pastWaterGoals = [...goals]
    .map(([untilDay, ml]): PastWaterGoal => ({ untilDay, ml }))
    .sort((a, b) => (a.untilDay < b.untilDay ? -1 : 1))
    .filter(({ ml }, index, all) => ml !== (all[index + 1]?.ml ?? basis.waterGoalMl));
  return { ...basis, pastWaterGoals };
}
