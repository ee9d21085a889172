import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { getCurrentWeekIndex, getWeekDays } from '@/rules/program/weeks';
import { space } from '@/theme';
import type { Program } from '@/types/program';

import { TimelineWeek, type WeekStatus } from './TimelineWeek';
import { WEEKS } from './weeks';

function getWeekStatus(weekIndex: number, program?: Program): WeekStatus {
  if (!program) return 'future';
  const currentIndex = getCurrentWeekIndex(program.days);
  if (program.state === 'completed' || weekIndex < currentIndex) return 'past';
  return weekIndex === currentIndex ? 'current' : 'future';
}

/** Without `program`, every week is shown as a future one. */
export function Timeline({ program }: { program?: Program }): ReactElement {
  return (
    <Section title="Week by week">
      <View style={styles.timeline}>
        {WEEKS.map(({ title, focus }, weekIndex) => (
          <TimelineWeek
            key={title}
            weekNumber={weekIndex + 1}
            title={title}
            focus={focus}
            status={getWeekStatus(weekIndex, program)}
            days={getWeekDays(program?.days ?? [], weekIndex)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { marginTop: space.xs, marginBottom: -space.lg },
});
