import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Loaded } from '@/components/base/Loaded';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { KindTiles } from '@/components/entries/KindTiles';
import { Section } from '@/components/layout/Section';
import { TabPage } from '@/components/layout/TabPage';
import { useDay } from '@/hooks/useDiary';
import { useHealthRefresh } from '@/hooks/useHealthRefresh';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { isLogged } from '@/rules/diaryDays';
import { DayMeasures } from '@/screens/body/DayMeasures';
import { DayEntries } from '@/screens/day/DayEntries';
import { DayScore } from '@/screens/day/DayScore';

import { Shortcuts } from './Shortcuts';
import { TodayHeader } from './TodayHeader';
import { TodayNotices } from './TodayNotices';

/** Re-renders on every save and focus change, so the parts that stay the same are memoised. */
export function TodayScreen(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const query = useDay(today);
  const { add } = useOpenEntryForm();
  const refreshControl = useHealthRefresh();
  const openHistory = (): void => stack.navigate('History');

  return (
    <TabPage refreshControl={refreshControl}>
      <TodayHeader />
      <Loaded query={query}>
        {(day) => (
          <>
            <DayScore day={day} />
            <KindTiles onPress={add} />
            <Shortcuts day={day} />
            <TodayNotices />
            <Section title="Today’s log" action={{ label: 'History', onPress: openHistory }}>
              <DayEntries day={day} />
              {!isLogged(day) && (
                <BlankSlate
                  emblem={ENTRY_EMBLEMS.meal}
                  title="Nothing logged yet today"
                  message="A few taps a day are enough to find patterns."
                >
                  <Button label="Log your first meal" onPress={() => add('meal')} />
                </BlankSlate>
              )}
            </Section>
            <DayMeasures day={today} />
          </>
        )}
      </Loaded>
    </TabPage>
  );
}
