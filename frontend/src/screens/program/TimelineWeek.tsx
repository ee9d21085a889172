import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { calculateAverageScore } from '@/rules/program/weeks';
import { radius, space, themedStyles } from '@/theme';
import type { ProgramDay } from '@/types/program';

import { WeekDots } from './WeekDots';
import { WEEKS } from './weeks';

export type WeekStatus = 'past' | 'current' | 'future';

interface TimelineWeekProps {
  /** From 1 to 6. */
  weekNumber: number;
  title: string;
  focus: string;
  status: WeekStatus;
  days: ProgramDay[];
}

const MARKER_SIZE = 30;
const NUMBER_COLORS = { past: 'accent', current: 'onFill', future: 'secondary' } as const;

export function TimelineWeek({
  weekNumber,
  title,
  focus,
  status,
  days,
}: TimelineWeekProps): ReactElement {
  const styles = useStyles();
  const averageScore = calculateAverageScore(days);
  return (
    <View style={styles.week}>
      <View style={styles.track}>
        <View style={[styles.marker, styles[status]]}>
          <Text variant="label" color={NUMBER_COLORS[status]} maxFontSizeMultiplier={1.2}>
            {weekNumber}
          </Text>
        </View>
        {weekNumber < WEEKS.length && (
          <View style={[styles.line, status === 'past' && styles.pastLine]} />
        )}
      </View>
      <Column grow gap="sm" style={styles.content}>
        <Row spread wrap style={styles.header}>
          <Text variant="strong">{title}</Text>
          {averageScore !== undefined && (
            <Text variant="caption" color="secondary">
              Average score {averageScore}
            </Text>
          )}
        </Row>
        {status !== 'future' && <WeekDots days={days} />}
        {status !== 'past' && (
          <Text variant="note" color={status === 'current' ? 'text' : 'secondary'}>
            {focus}
          </Text>
        )}
      </Column>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  past: { borderColor: colors.fill, backgroundColor: colors.accentTint },
  current: { borderColor: colors.fill, backgroundColor: colors.fill },
  future: { borderColor: colors.border },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  pastLine: { backgroundColor: colors.fill },
  content: { paddingTop: space.xs, paddingBottom: 20 },
  header: { rowGap: 0 },
}));
