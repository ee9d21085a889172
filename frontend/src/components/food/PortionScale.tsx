import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Icon } from '@/components/icons/Icon';
import { LEVEL_LABELS } from '@/config/labels';
import { radius, space, useTheme } from '@/theme';
import { toPercent } from '@/utils/percent';
import { describePortion, formatAmount } from '@/utils/portions';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Food } from '@tumwell/common/foods/types';

interface PortionScaleProps {
  /** Must have thresholds: 0 < `lowMaxGrams` < `highMinGrams`. */
  food: Food;
  grams: number;
}

const BAND_LEVELS = ['low', 'moderate', 'high'] as const;
const MARKER_SIZE = 20;

/**
 * Draws the three levels as bands of equal width, with a marker at `grams`. A linear axis would
 * leave no room for the low band of a food such as garlic.
 */
export function PortionScale({ food, grams }: PortionScaleProps): ReactElement {
  const { colors, tones } = useTheme();
  const { serving, lowMaxGrams, highMinGrams } = food;
  const currentLevel = getFoodLevel(food, grams);
  const bands = {
    low: {
      minGrams: 0,
      maxGrams: lowMaxGrams,
      amount: `Up to ${formatAmount(serving, lowMaxGrams)}`,
      portion: describePortion(serving, lowMaxGrams),
    },
    moderate: { minGrams: lowMaxGrams, maxGrams: highMinGrams, amount: 'In between', portion: '' },
    high: {
      minGrams: highMinGrams,
      maxGrams: highMinGrams * 3,
      amount: `From ${formatAmount(serving, highMinGrams)}`,
      portion: describePortion(serving, highMinGrams),
    },
  };
  const summary = `${formatAmount(serving, grams)} is ${currentLevel}. ${bands.low.amount} is low. ${bands.high.amount} is high.`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.scale}>
      {BAND_LEVELS.map((level) => {
        const { minGrams, maxGrams, amount, portion } = bands[level];
        const isCurrent = level === currentLevel;
        const left = toPercent((grams - minGrams) / (maxGrams - minGrams));
        const { ink, wash } = tones[level];
        return (
          <View key={level} style={styles.column}>
            <View style={styles.markerTrack}>
              {isCurrent && (
                <View style={[styles.marker, { left }]}>
                  <Icon name="caret-down" size={MARKER_SIZE} color={colors.text} />
                </View>
              )}
            </View>
            <View
              style={[styles.band, { backgroundColor: wash, borderColor: isCurrent ? ink : wash }]}
            >
              <Text variant="label" tone={level} centered>
                {LEVEL_LABELS[level]}
              </Text>
            </View>
            <Text variant="tag" centered>
              {amount}
            </Text>
            <Text variant="tiny" color="secondary" centered>
              {portion}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1 },
  markerTrack: { height: MARKER_SIZE, marginRight: MARKER_SIZE },
  marker: { position: 'absolute' },
  band: {
    marginBottom: space.sm,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.control,
  },
});
