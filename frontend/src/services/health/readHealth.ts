import { rangeEnding, shiftDay, splitRange } from '@/rules/days';
import { healthDaysOf } from '@/rules/health/healthDays';
import { findHealthLinks, LINK_WINDOW_DAYS } from '@/rules/health/links';
import type { Database } from '@/services/database/database';
import { selectHealthSamples } from '@/services/database/healthRepository';
import type { Diary } from '@/services/diary/diary';
import type { DiaryDay } from '@/types/diary';
import type { HealthDay, HealthLink } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';
import { letScreenDraw } from '@/utils/background';

interface Stores {
  db: Database;
  diary: Diary;
}

const DAYS_PER_READ = 30;

/** The dates in the range that have any measure, oldest first. */
export async function readHealthDays(
  { db }: Pick<Stores, 'db'>,
  range: DayRange
): Promise<HealthDay[]> {
  // The rows of one sleep or workout can lie on both sides of midnight.
  const around = { from: shiftDay(range.from, -1), to: shiftDay(range.to, 1) };
  return healthDaysOf(await db.read((sql) => selectHealthSamples(sql, around)), range);
}

/** One link for each of the five measures, strongest first. */
export async function readHealthLinks(stores: Stores, today: DayKey): Promise<HealthLink[]> {
  const logged = await stores.diary.readLoggedDays();
  const window = rangeEnding(logged.findLast((day) => day <= today) ?? today, LINK_WINDOW_DAYS);
  const days: DiaryDay[] = [];
  for (const piece of splitRange(window, DAYS_PER_READ)) {
    days.push(...(await stores.diary.readDays(piece)));
    await letScreenDraw();
  }
  return findHealthLinks(days, await readHealthDays(stores, window), today);
}
