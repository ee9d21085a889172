import type { ScoringBasis } from '@/types/diary';
import type { DayKey } from '@/types/time';

export function waterGoalOn(day: DayKey, basis: ScoringBasis): number {
  return basis.pastWaterGoals.find((goal) => day <= goal.untilDay)?.ml ?? basis.waterGoalMl;
}

/** Pins the present goal to every day up to `untilDay`, so that a new goal leaves them alone. */
export function keepGoalUntil(untilDay: DayKey, basis: ScoringBasis): ScoringBasis {
  if (basis.pastWaterGoals.some((goal) => goal.untilDay >= untilDay)) return basis;
  return {
    ...basis,
    pastWaterGoals: [...basis.pastWaterGoals, { untilDay, ml: basis.waterGoalMl }],
  };
}
