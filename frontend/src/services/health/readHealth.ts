import { rangeEnding, shiftDay, splitRange } from '@/rules/days';
import { healthDaysOf } from '@/rules/health/healthDays';
import { findHealthLinks } from '@/rules/health/links';
import { linkWindow } from '@/rules/health/pairs';
import type { Database } from '@/services/database/database';
import { selectHealthSamples, selectLastHealthDate } from '@/services/database/healthRepository';
import type { Diary } from '@/services/diary/diary';
import type { DiaryDay } from '@/types/diary';
import type { HealthDay, HealthLink } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';
import { letScreenDraw } from '@/utils/background';

interface Stores {
  db: Database;
  diary: Diary;
}

/** The links, with the days that they were found in. */
export interface HealthFindings {
  links: HealthLink[];
  days: DiaryDay[];
  healthDays: HealthDay[];
}

const DAYS_PER_READ = 45;

/** The dates in the range that have any measure, oldest first. */
export async function readHealthDays(
  { db }: Pick<Stores, 'db'>,
  range: DayRange
): Promise<HealthDay[]> {
  // The rows of one sleep or workout can lie on both sides of midnight.
  const around = { from: shiftDay(range.from, -1), to: shiftDay(range.to, 1) };
  return healthDaysOf(await db.read((sql) => selectHealthSamples(sql, around)), range);
}

/** The stretch that ends with the newest sample, however long ago that is. */
export async function readLatestHealthDays(stores: Stores, length: number): Promise<HealthDay[]> {
  const last = await stores.db.read(selectLastHealthDate);
  return last === null ? [] : readHealthDays(stores, rangeEnding(last, length));
}

export async function readHealthFindings(stores: Stores, today: DayKey): Promise<HealthFindings> {
  const window = linkWindow(await stores.diary.readLoggedDays(), today);
  const days: DiaryDay[] = [];
  for (const piece of splitRange(window, DAYS_PER_READ)) {
    await letScreenDraw();
    days.push(...(await stores.diary.readDays(piece)));
  }
  const healthDays = await readHealthDays(stores, window);
  await letScreenDraw();
  return { links: findHealthLinks(days, healthDays, today), days, healthDays };
}

/** One link for each of the five measures, strongest first. */
export async function readHealthLinks(stores: Stores, today: DayKey): Promise<HealthLink[]> {
  return (await readHealthFindings(stores, today)).links;
}
