import { getChatContextRange } from '@/rules/assistant/chatTurns';
import { DAYS_PER_REPORT } from '@/rules/assistant/reportWeeks';
import { daysIn } from '@/rules/days';
import type { Database } from '@/services/database/database';
import type { Diary } from '@/services/diary/diary';
import { readHealthDays } from '@/services/health/readHealth';
import type { DayKey, DayRange } from '@/types/time';
import { formatWeekSummary, type WeekSummaryInput } from '@/utils/weekSummary';

/** Summaries are built at send time and never stored, so they contain no deleted entry. */
export interface SummaryReader {
  /** Summarises the 7 calendar days that end on `lastDay`. */
  readChatSummary(lastDay: DayKey): Promise<string>;
  /** Summarises the last 7 logged days in `week`. */
  readReportSummary(week: DayRange): Promise<string>;
}

export function createSummaryReader(
  { db, diary }: { db: Database; diary: Diary },
  getUserState: () => Pick<WeekSummaryInput, 'conditions' | 'today'>
): SummaryReader {
  return {
    async readChatSummary(lastDay) {
      const range = getChatContextRange(lastDay);
      const days = await diary.readDays(range);
      const healthDays = await readHealthDays({ db }, range);
      return formatWeekSummary({ dates: daysIn(range), days, healthDays, ...getUserState() });
    },
    async readReportSummary(week) {
      const days = (await diary.readDays(week)).slice(-DAYS_PER_REPORT);
      const healthDays = await readHealthDays({ db }, week);
      const dates = days.map(({ day }) => day);
      return formatWeekSummary({ dates, days, healthDays, ...getUserState() });
    },
  };
}
