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

/** Above this scale, a score of 100 overflows one seventh of a 320-point screen. */
const MAX_FONT_SCALE = 1.2;

export function DayCell({ day, today, score, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const tone = score === undefined ? undefined : bandOf(score).tone;
  // After a westward time zone change, `day` can be later than `today` and still have a score.
  const isDisabled = day > today && score === undefined;
  return (
    <Touchable
      aria-label={`${formatDay(day, 'long')}, ${tone ? `score ${score}` : 'nothing logged'}`}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          tone ? { backgroundColor: tones[tone].wash } : styles.unlogged,
          day === today && styles.today,
        ]}
      >
        <Text variant="tiny" color="secondary" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDay(day, 'number')}
        </Text>
        <Text variant="strong" color="secondary" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {!isDisabled && (score ?? '—')}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', paddingHorizontal: space.xxs },
  tile: {
    minHeight: 56,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  unlogged: { backgroundColor: colors.sunken },
  today: { borderColor: colors.accent },
}));
