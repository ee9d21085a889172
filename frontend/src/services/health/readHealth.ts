import { shiftDay } from '@/rules/days';
import { healthDaysOf } from '@/rules/health/healthDays';
import { findHealthLinks } from '@/rules/health/links';
import { getLinkWindow } from '@/rules/health/pairs';
import type { Database } from '@/services/database/database';
import { selectHealthSamples } from '@/services/database/healthRepository';
import type { Diary } from '@/services/diary/diary';
import type { HealthAnalysis, HealthDay, HealthLink } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';
import { letScreenDraw, runInSlices } from '@/utils/background';

interface Sources {
  db: Database;
  diary: Diary;
}

/** The dates in `range` that have any measure, oldest first. */
export async function readHealthDays(
  { db }: Pick<Sources, 'db'>,
  range: DayRange
): Promise<HealthDay[]> {
  // The rows of one sleep or workout can lie on both sides of midnight.
  const paddedRange = { from: shiftDay(range.from, -1), to: shiftDay(range.to, 1) };
  return healthDaysOf(await db.read((sql) => selectHealthSamples(sql, paddedRange)), range);
}

/** Reads only the link window, so its cost does not grow with the age of the diary. */
export async function readHealthAnalysis(sources: Sources, today: DayKey): Promise<HealthAnalysis> {
  const { diary } = sources;
  // After a save, this lets the reads that update the score enter the database queue first.
  await letScreenDraw();
  const linkWindow = getLinkWindow(await diary.readLoggedDays(), today);
  const healthDays = await readHealthDays(sources, { from: linkWindow.from, to: today });
  const days = healthDays.length > 0 ? await diary.readDays(linkWindow, ['symptom', 'stool']) : [];
  const links = await runInSlices(findHealthLinks(days, healthDays, today));
  return { links, days, healthDays, today };
}

/** One link for each of the five metrics, strongest first. */
export async function readHealthLinks(sources: Sources, today: DayKey): Promise<HealthLink[]> {
  return (await readHealthAnalysis(sources, today)).links;
}
