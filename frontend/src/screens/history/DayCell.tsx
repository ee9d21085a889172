import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { radius, space, themedStyles, useTheme } from '@/theme';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

import { bandOf } from './bands';

interface DayCellProps {
  day: DayKey;
  today: DayKey;
  score?: number;
  onPress(): void;
}

export function DayCell({ day, today, score, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = score === undefined ? undefined : bandOf(score).tone;
  const isToday = day === today;
  // After a flight west, entries can stand on a day that the phone has not reached again yet.
  const isAhead = day > today && !tone;
  return (
    <Touchable
      aria-label={`${formatDay(day, 'long')}, ${tone ? `score ${score}` : 'nothing logged'}`}
      disabled={isAhead}
      onPress={onPress}
      style={styles.cell}
    >
      <Text variant={isToday ? 'tag' : 'tiny'} color={isToday ? 'accent' : 'secondary'}>
        {isToday ? 'Today' : formatDay(day, 'number')}
      </Text>
      <View
        style={[
          styles.disc,
          tone ? { backgroundColor: tones[tone].wash } : styles.unlogged,
          isAhead && styles.ahead,
        ]}
      >
        <Text variant="label" tone={tone} maxFontSizeMultiplier={1.2}>
          {score}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { alignItems: 'center', gap: space.xxs, paddingTop: space.xs },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  unlogged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  ahead: { borderWidth: 0, backgroundColor: colors.sunken },
}));
