import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { dayOf } from '@/rules/days';
import { groupIntoDays } from '@/rules/diaryDays';
import { findAdditions } from '@/rules/diaryFile/findAdditions';
import { parseDiaryFile } from '@/rules/diaryFile/parseDiaryFile';
import { healthDaysOf } from '@/rules/health/healthDays';
import { findHealthLinks } from '@/rules/health/links';
import { momentSchema } from '@/rules/isoTime';
import { scoreDays } from '@/rules/score';
import { streakOf } from '@/rules/streak';
import { analyseTriggers } from '@/rules/triggers/analyseTriggers';
import { readPickedFile } from '@/services/diaryFile/readPickedFile';
import type { DiaryFile } from '@/types/diaryFile';
import type { Moment } from '@/types/time';
import { runInSlices } from '@/utils/background';
import { systemClock } from '@tumwell/frontend/adapters/clock';

async function readDiary(path: string): Promise<DiaryFile> {
  // A missing file fails when it is read, and so gets the app's own message.
  const { size } = await stat(path).catch(() => ({ size: 0 }));
  const bytes = await readPickedFile({ name: path, size, bytes: () => readFile(path) });
  return runInSlices(parseDiaryFile(bytes));
}

/** What a fresh install with premium would show after restoring the file. */
async function judge(file: DiaryFile, now: Moment): Promise<object> {
  const { dayStartHour } = file.basis;
  const { additions } = await runInSlices(findAdditions(file.records));
  const today = dayOf(now, dayStartHour);
  const days = groupIntoDays(additions, file.basis);
  const loggedDays = days.map(({ day }) => day);
  const healthDays = healthDaysOf(additions.healthSamples);
  const { transit, candidates } = await runInSlices(analyseTriggers(days, now, dayStartHour));
  return {
    streak: streakOf(loggedDays, today),
    loggedDays: loggedDays.length,
    scores: scoreDays(days).map(({ day, score, parts }) => ({ date: day, score, parts })),
    healthDays,
    healthLinks: await runInSlices(findHealthLinks(days, healthDays, today)),
    transit: { ...transit, updatedAt: undefined },
    triggers: candidates.map((one) => ({ ...one, standsOut: one.verdict === 'standsOut' })),
    entries: additions.entries.length,
    conditions: file.preferences.conditions,
    ownFoods: additions.ownFoods.map(({ name }) => name),
  };
}

export async function* inspectDiaries(args: string[]): AsyncIterable<unknown> {
  const options = { now: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const now =
    values.now === undefined ? systemClock.now() : momentSchema.safeParse(values.now).data;
  if (!now)
    throw new Error('--now takes a time with its offset, such as 2026-10-06T21:00:00+02:00');

  for (const path of positionals) {
    yield await readDiary(path).then(
      (file) => judge(file, now),
      (error: Error) => ({ error: error.message })
    );
  }
}
