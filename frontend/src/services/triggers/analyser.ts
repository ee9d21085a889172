import { Mutex } from 'async-mutex';

import { calendarDateOf, shiftDay } from '@/rules/days';
import { entriesIn } from '@/rules/diaryDays';
import { byTime } from '@/rules/moments';
import { analyseTriggers } from '@/rules/triggers/analyseTriggers';
import { findLikelyMeal } from '@/rules/triggers/likelyMeal';
import { listMealOutcomes } from '@/rules/triggers/outcomes';
import { buildTimeline } from '@/rules/triggers/timeline';
import type { Database } from '@/services/database/database';
import { replaceAnalysis, selectAnalysis } from '@/services/database/triggerRepository';
import type { Diary } from '@/services/diary/diary';
import type { Clock } from '@/services/ports/clock';
import type { Sql } from '@/services/ports/sql';
import type { Symptom } from '@/types/entries';
import type { MealLink, MealOutcome, TriggerAnalysis, TriggerCandidate } from '@/types/triggers';
import { inBackground, runInSlices } from '@/utils/background';

import { readAnalysedDays, selectInputs, type TriggerInputs } from './inputs';

/** No method checks the premium entitlement; callers do. */
export interface TriggerAnalyser {
  /** Returns the cached analysis, or recomputes it when the diary or the hour has changed. */
  getAnalysis(): Promise<TriggerAnalysis>;
  readMealOutcomes(candidate: TriggerCandidate): Promise<MealOutcome[]>;
  readLikelyMeal(symptom: Symptom): Promise<MealLink | null>;
}

async function isCurrent(sql: Sql, { now, cacheKey }: TriggerInputs): Promise<boolean> {
  const latestInputs = await selectInputs(sql, now);
  return latestInputs.cacheKey === cacheKey;
}

export function createAnalyser(db: Database, diary: Diary, clock: Clock): TriggerAnalyser {
  const readInputs = (): Promise<TriggerInputs> => db.read((sql) => selectInputs(sql, clock.now()));

  function cacheAnalysis(inputs: TriggerInputs, analysis: TriggerAnalysis): Promise<void> {
    return db.write(['triggers'], async (sql) => {
      if (await isCurrent(sql, inputs)) await replaceAnalysis(sql, inputs.cacheKey, analysis);
    });
  }

  async function loadAnalysis(): Promise<TriggerAnalysis> {
    const inputs = await readInputs();
    const cached = await db.read((sql) => selectAnalysis(sql, inputs.cacheKey));
    if (cached) return cached;

    const days = await readAnalysedDays(diary, inputs);
    const analysis = await runInSlices(analyseTriggers(days, inputs.now, inputs.dayStartHour));
    const hasConcurrentWrite = !(await db.read((sql) => isCurrent(sql, inputs)));
    if (hasConcurrentWrite) return loadAnalysis();
    // Not awaited: the result is valid even if the cache write fails.
    if (days.length > 0) inBackground(cacheAnalysis(inputs, analysis));
    return analysis;
  }

  // Concurrent callers are serialised, so all but the first hit the cache.
  const mutex = new Mutex();
  const getAnalysis = (): Promise<TriggerAnalysis> => mutex.runExclusive(loadAnalysis);

  async function readMealOutcomes(candidate: TriggerCandidate): Promise<MealOutcome[]> {
    const inputs = await readInputs();
    const days = await readAnalysedDays(diary, inputs);
    return listMealOutcomes(candidate, buildTimeline(days, inputs.now, inputs.dayStartHour));
  }

  async function readLikelyMeal(symptom: Symptom): Promise<MealLink | null> {
    // The 48-hour look-back, with a day's margin at each end for `dayStartHour` and travel.
    const date = calendarDateOf(symptom.at);
    const days = await diary.readDays({ from: shiftDay(date, -3), to: shiftDay(date, 1) });
    return findLikelyMeal(symptom, entriesIn(days, 'meal').sort(byTime), await getAnalysis());
  }

  return { getAnalysis, readMealOutcomes, readLikelyMeal };
}
