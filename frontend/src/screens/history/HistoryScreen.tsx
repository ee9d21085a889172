import { type ReactElement, useState } from 'react';
import { mean } from 'simple-statistics';

import { Card } from '@/components/base/Card';
import { Loaded } from '@/components/base/Loaded';
import { Meter } from '@/components/base/Meter';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Page } from '@/components/layout/Page';
import { useStack } from '@/hooks/useStack';
import { useStored } from '@/hooks/useStored';
import { useToday } from '@/hooks/useToday';
import { monthOf } from '@/rules/days';
import type { DailyScore } from '@/types/diary';
import { countOf } from '@/utils/format';

import { bandOf, SCORE_BANDS } from './bands';
import { DayCell } from './DayCell';

function MonthSummary({ scores }: { scores: DailyScore[] }): ReactElement {
  if (scores.length === 0) {
    return (
      <Notice
        icon="calendar-outline"
        message="Nothing is logged this month. Tap any day to add to it."
      />
    );
  }
  const average = Math.round(mean(scores.map(({ score }) => score)));
  return (
    <Card>
      <Text variant="strong">
        Average {average} over {countOf(scores.length, 'logged day')}
      </Text>
      {SCORE_BANDS.map((band) => {
        const days = scores.filter(({ score }) => bandOf(score) === band).length;
        return (
          <Meter
            key={band.label}
            label={band.label}
            tone={band.barTone}
            value={countOf(days, 'day')}
            share={days / scores.length}
          />
        );
      })}
    </Card>
  );
}

export function HistoryScreen(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const [month, setMonth] = useState(today);
  const range = monthOf(month);
  const query = useStored({
    key: ['monthScores', range],
    topics: ['diary'],
    read: ({ diary }) => diary.readScores(range),
    keepsPrevious: true,
  });

  return (
    <Page title="History">
      <Loaded query={query}>
        {(scores) => (
          <>
            <MonthGrid
              month={month}
              lastDay={today}
              onMonthChange={setMonth}
              renderDay={(day) => (
                <DayCell
                  day={day}
                  today={today}
                  score={scores.find((one) => one.day === day)?.score}
                  onPress={() => stack.navigate('Day', { day })}
                />
              )}
            />
            <MonthSummary scores={scores} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
