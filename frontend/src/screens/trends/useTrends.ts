import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { rangeEnding, shiftDay } from '@/rules/days';
import { type CalendarDay, calendarOf } from '@/rules/trends/daily';
import { summarisePeriod } from '@/rules/trends/summarisePeriod';
import { averageOf } from '@/rules/trends/tally';
import { readPeriod } from '@/services/diary/readPeriod';
import type { PeriodSummary } from '@/types/trends';

export interface Trends {
  calendar: CalendarDay[];
  summary: PeriodSummary;
  /** The average of as many days again, just before these. */
  scoreBefore: number | null;
}

export function useTrends(length: number): UseQueryResult<Trends> {
  const today = useToday();
  return useStored({
    key: ['trends', today, length],
    topics: ['diary'],
    keepsPrevious: true,
    async read({ diary }) {
      const range = rangeEnding(today, length);
      const before = await diary.readScores(rangeEnding(shiftDay(today, -length), length));
      const days = await readPeriod(diary, range);
      return {
        calendar: calendarOf(range, days),
        summary: summarisePeriod(days),
        scoreBefore: averageOf(before.map(({ score }) => score)),
      };
    },
  });
}
