import { millisecondsInHour } from 'date-fns/constants';
import { chunk } from 'simple-statistics';

import { wallMs } from '@/rules/moments';
import { selectAnalysedDays } from '@/rules/triggers/limits';
import { selectBasis, selectLoggedDays } from '@/services/database/scoreRepository';
import { selectRevision } from '@/services/database/triggerRepository';
import type { Diary } from '@/services/diary/diary';
import type { Sql } from '@/services/ports/sql';
import type { DiaryDay } from '@/types/diary';
import type { DayKey, Moment } from '@/types/time';

export interface TriggerInputs {
  days: DayKey[];
  dayStartHour: number;
  now: Moment;
  /** Covers every input of the analysis. It includes the hour of `now`, which decides censoring. */
  cacheKey: string;
}

const DAYS_PER_READ = 30;

export async function selectInputs(sql: Sql, now: Moment): Promise<TriggerInputs> {
  const days = selectAnalysedDays(await selectLoggedDays(sql));
  const { dayStartHour } = await selectBasis(sql);
  const hour = Math.floor(wallMs(now) / millisecondsInHour);
  const cacheKey = [await selectRevision(sql), dayStartHour, hour, ...days].join();
  return { days, dayStartHour, now, cacheKey };
}

/** Reads in batches of `DAYS_PER_READ`, so that a save is not queued behind one long read. */
export async function readAnalysedDays(diary: Diary, { days }: TriggerInputs): Promise<DiaryDay[]> {
  const diaryDays: DiaryDay[] = [];
  for (const batch of chunk(days, DAYS_PER_READ)) {
    diaryDays.push(...(await diary.readDays({ from: batch[0]!, to: batch.at(-1)! })));
  }
  return diaryDays;
}
