import { isLogged } from '@/rules/diaryDays';
import { scoreDays } from '@/rules/score';
import { type DiaryDay, SCORE_PARTS } from '@/types/diary';
import type { PeriodSummary } from '@/types/trends';

import { calculateDailyMean, DAILY, hasMetWaterGoal } from './daily';
import { summariseFood } from './food';
import { summariseStools } from './stools';
import { summariseSymptoms } from './symptoms';
import { averageOf, recordOf } from './tally';

/** Aggregates the logged days of `period` for Trends, the PDF and weekly reports. */
export function summarisePeriod(period: DiaryDay[]): PeriodSummary {
  const days = period.filter(isLogged);
  const scores = scoreDays(days);
  const dailyVolumes = days.map(DAILY.waterMl).filter((ml) => ml !== null);
  return {
    loggedDays: days.length,
    averageScore: averageOf(scores.map(({ score }) => score)),
    pointsLost: recordOf(
      SCORE_PARTS,
      (part) => averageOf(scores.map(({ parts }) => parts[part])) ?? 0
    ),
    symptoms: summariseSymptoms(days),
    stools: summariseStools(days),
    food: summariseFood(days),
    water: {
      days: dailyVolumes.length,
      goalDays: days.filter(hasMetWaterGoal).length,
      averageMl: averageOf(dailyVolumes),
    },
    averageMood: calculateDailyMean(days, 'mood'),
    averageStress: calculateDailyMean(days, 'stress'),
  };
}
