import { millisecondsInHour } from 'date-fns/constants';
import { chunk } from 'simple-statistics';

import { wallMs } from '@/rules/moments';
import { inWindow } from '@/rules/triggers/limits';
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
  /** Names all that an analysis depends on: the meals and symptoms, the logged days and the hour. */
  stamp: string;
}

const DAYS_PER_READ = 30;

export async function selectInputs(sql: Sql, now: Moment): Promise<TriggerInputs> {
  const days = inWindow(await selectLoggedDays(sql));
  const { dayStartHour } = await selectBasis(sql);
  const hour = Math.floor(wallMs(now) / millisecondsInHour);
  const stamp = [await selectRevision(sql), dayStartHour, hour, ...days].join();
  return { days, dayStartHour, now, stamp };
}

/** In short reads, so that a save never waits long for its turn. */
export async function readWindow(diary: Diary, { days }: TriggerInputs): Promise<DiaryDay[]> {
  const read: DiaryDay[] = [];
  for (const piece of chunk(days, DAYS_PER_READ)) {
    read.push(...(await diary.readDays({ from: piece[0]!, to: piece.at(-1)! })));
  }
  return read;
}
