import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/base/Text';
import { PROGRAM_DAYS } from '@/rules/program/progress';
import { useTheme } from '@/theme';
import type { ProgramDay } from '@/types/program';

import { WEEKS } from './weeks';

const SIZE = 132;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 4;
const TICK_LENGTH = 12;
/** With round line caps, a near-zero length draws a dot. */
const DOT_LENGTH = 0.1;
/** One slot for each day, and one empty slot before each week. */
const DEGREES_PER_SLOT = 360 / (PROGRAM_DAYS + WEEKS.length);

function calculateTickAngle(dayIndex: number): number {
  const gapCount = Math.floor(dayIndex / daysInWeek) + 1;
  return (dayIndex + gapCount) * DEGREES_PER_SLOT;
}

/** The 42 days as a ring: a tick for a logged day, a dot for an unlogged one. */
export function ProgramDial({ days }: { days: ProgramDay[] }): ReactElement {
  const { onFill, onFillTrack } = useTheme().colors;
  const hasStarted = days.length > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={hasStarted ? `Day ${days.length} of ${PROGRAM_DAYS}` : `${PROGRAM_DAYS} days`}
      style={styles.dial}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: PROGRAM_DAYS }, (_, dayIndex) => {
          const day = days[dayIndex];
          const length = day && !day.logged ? DOT_LENGTH : TICK_LENGTH;
          return (
            <Line
              key={dayIndex}
              x1={CENTER}
              x2={CENTER}
              y1={STROKE_WIDTH / 2}
              y2={STROKE_WIDTH / 2 + length}
              stroke={day ? onFill : onFillTrack}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              transform={`rotate(${calculateTickAngle(dayIndex)} ${CENTER} ${CENTER})`}
            />
          );
        })}
      </Svg>
      <Text variant="display" color="onFill" maxFontSizeMultiplier={1}>
        {hasStarted ? days.length : PROGRAM_DAYS}
      </Text>
      <Text variant="tiny" color="onFill" maxFontSizeMultiplier={1}>
        {hasStarted ? `of ${PROGRAM_DAYS} days` : 'days'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 6,
  },
});
