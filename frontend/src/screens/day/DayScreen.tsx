import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { IconButton } from '@/components/base/IconButton';
import { Loaded } from '@/components/base/Loaded';
import { Text } from '@/components/base/Text';
import { KindTiles } from '@/components/entries/KindTiles';
import { Row } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { Section } from '@/components/layout/Section';
import { useDay } from '@/hooks/useDiary';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { useToday } from '@/hooks/useToday';
import { shiftDay } from '@/rules/days';
import { isLogged, symptomsKnown } from '@/rules/diaryDays';
import { DayMeasures } from '@/screens/body/DayMeasures';
import { space } from '@/theme';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

import { DayEntries } from './DayEntries';
import { DayScore } from './DayScore';
import { NoSymptomsChip } from './NoSymptomsChip';

export function DayScreen({ route }: StaticScreenProps<{ day: DayKey }>): ReactElement {
  const today = useToday();
  const { add } = useOpenEntryForm();
  const [selectedDay, setSelectedDay] = useState(route.params.day);
  const query = useDay(selectedDay);
  return (
    <Page title={formatDay(selectedDay, 'name')}>
      <Row spread style={{ marginVertical: -space.sm }}>
        <IconButton
          icon="chevron-back"
          label="Previous day"
          onPress={() => setSelectedDay(shiftDay(selectedDay, -1))}
        />
        <Text variant="strong">{formatDay(selectedDay, 'full')}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next day"
          disabled={selectedDay >= today}
          onPress={() => setSelectedDay(shiftDay(selectedDay, 1))}
        />
      </Row>
      <Loaded query={query}>
        {(day) => (
          <>
            <DayScore day={day} />
            <KindTiles
              onPress={(kind) => add(kind, selectedDay < today ? selectedDay : undefined)}
            />
            {!symptomsKnown(day) && (
              <Row>
                <NoSymptomsChip day={day} />
              </Row>
            )}
            <Section title="The day’s log">
              <DayEntries day={day} />
              {!isLogged(day) && (
                <BlankSlate
                  emblem={{ icon: 'calendar-outline', tone: 'blue' }}
                  title="Nothing logged on this day"
                  message="Add what you remember. Filling in a missed day repairs your streak."
                />
              )}
            </Section>
            <DayMeasures day={selectedDay} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
