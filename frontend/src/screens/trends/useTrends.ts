import type { UseQueryResult } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';

import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { rangeEnding, shiftDay } from '@/rules/days';
import { type Period, splitIntoPeriods } from '@/rules/trends/periods';
import { summarisePeriod } from '@/rules/trends/summarisePeriod';
import { averageOf } from '@/rules/trends/tally';
import { readPeriod } from '@/services/diary/readPeriod';
import type { PeriodSummary } from '@/types/trends';

export interface Trends {
  dayCount: number;
  /** One for each chart point. */
  periods: Period[];
  summary: PeriodSummary;
  /** The mean score of the preceding `dayCount` days. */
  previousScore: number | null;
  isTodayLogged: boolean;
}

/** More columns are illegible on a 320-point screen, so longer ranges are averaged by week. */
const MAX_DAILY_POINTS = 31;

export function useTrends(dayCount: number): UseQueryResult<Trends> {
  const today = useToday();
  return useStored({
    key: ['trends', today, dayCount],
    topics: ['diary'],
    keepsPrevious: true,
    async read({ diary }) {
      const range = rangeEnding(today, dayCount);
      const previousRange = rangeEnding(shiftDay(today, -dayCount), dayCount);
      const previousScores = await diary.readScores(previousRange);
      const days = await readPeriod(diary, range);
      return {
        dayCount,
        periods: splitIntoPeriods(range, days, dayCount > MAX_DAILY_POINTS ? daysInWeek : 1),
        summary: summarisePeriod(days),
        previousScore: averageOf(previousScores.map(({ score }) => score)),
        isTodayLogged: days.at(-1)?.day === today,
      };
    },
  });
}
