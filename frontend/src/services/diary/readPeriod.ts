import { splitRange } from '@/rules/days';
import type { Diary } from '@/services/diary/diary';
import type { DiaryDay } from '@/types/diary';
import type { DayRange } from '@/types/time';
import { letScreenDraw } from '@/utils/background';

const DAYS_IN_PIECE = 31;

/** The logged days of a range, read a month at a time so that the screen and saves go on. */
export async function readPeriod(
  diary: Diary,
  range: DayRange,
  onProgress?: (share: number) => void
): Promise<DiaryDay[]> {
  const pieces = splitRange(range, DAYS_IN_PIECE);
  const days: DiaryDay[] = [];
  for (const [index, piece] of pieces.entries()) {
    days.push(...(await diary.readDays(piece)));
    onProgress?.((index + 1) / pieces.length);
    await letScreenDraw();
  }
  return days;
}
