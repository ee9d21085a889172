import { isLogged } from '@/rules/diaryDays';
import { scoreDays } from '@/rules/score';
import { type DiaryDay, SCORE_PARTS } from '@/types/diary';
import type { PeriodSummary } from '@/types/trends';

import { DAILY, metWaterGoal } from './daily';
import { summariseFood } from './food';
import { summariseStools } from './stools';
import { summariseSymptoms } from './symptoms';
import { averageOf, recordOf } from './tally';

/** The figures of a stretch of the diary, shared by Trends, the PDF and weekly reports. */
export function summarisePeriod(period: DiaryDay[]): PeriodSummary {
  const days = period.filter(isLogged);
  const scores = scoreDays(days);
  const drunk = days.map(DAILY.waterMl).filter((ml) => ml !== null);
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
      days: drunk.length,
      goalDays: days.filter(metWaterGoal).length,
      averageMl: averageOf(drunk),
    },
    averageMood: averageOf(days.map(DAILY.mood)),
    averageStress: averageOf(days.map(DAILY.stress)),
  };
}
