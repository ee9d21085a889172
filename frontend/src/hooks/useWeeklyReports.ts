import type { UseQueryResult } from '@tanstack/react-query';

import { readUnreportedDays } from '@/services/assistant/unreportedDays';
import {
  selectWeeklyReport,
  selectWeeklyReports,
} from '@/services/database/weeklyReportRepository';
import type { WeeklyReport } from '@/types/assistant';
import type { DiaryDay } from '@/types/diary';
import type { DayKey, DayRange } from '@/types/time';

import { useStored } from './useStored';
import { useToday } from './useToday';

/** Reads the latest `limit` reports, newest first, and the count of logged days after them. */
export function useWeeklyReports(
  limit: number
): UseQueryResult<{ reports: WeeklyReport[]; unreportedDayCount: number }> {
  const today = useToday();
  return useStored({
    key: ['weeklyReports', limit, today],
    topics: ['reports', 'diary'],
    keepsPrevious: true,
    read: ({ db }) =>
      db.read(async (sql) => ({
        reports: await selectWeeklyReports(sql, limit),
        unreportedDayCount: (await readUnreportedDays(sql, today)).length,
      })),
  });
}

export function useWeeklyReport(weekStart: DayKey): UseQueryResult<WeeklyReport | null> {
  return useStored({
    key: ['weeklyReport', weekStart],
    topics: ['reports'],
    read: ({ db }) => db.read((sql) => selectWeeklyReport(sql, weekStart)),
  });
}

export function useReportDays(week: DayRange): UseQueryResult<DiaryDay[]> {
  return useStored({
    key: ['weeklyReportDays', week],
    topics: ['diary'],
    read: ({ diary }) => diary.readDays(week),
  });
}
