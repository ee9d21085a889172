import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import type { Figure, UsualRange } from '@/rules/health/figures';
import { radius, themedStyles, useTheme } from '@/theme';
import { formatMeasure } from '@/utils/describeHealth';

import { METRIC_EMBLEMS } from './emblems';

interface UsualRangeBarProps {
  range: UsualRange;
  latest: Figure;
}

const MARKER_SIZE = 20;

/** A track from `range.min` to `range.max`, with the quartiles shaded and a marker at `latest`. */
export function UsualRangeBar({ range, latest }: UsualRangeBarProps): ReactElement {
  const styles = useStyles();
  const { ink } = useTheme().tones[METRIC_EMBLEMS[latest.metric].tone];
  const minLabel = `Lowest ${formatMeasure(latest.metric, range.min)}`;
  const maxLabel = `Highest ${formatMeasure(latest.metric, range.max)}`;

  function getPercent(value: number): number {
    const fraction = (value - range.min) / (range.max - range.min);
    return 100 * Math.min(1, Math.max(0, fraction));
  }

  const bandPosition = {
    left: `${getPercent(range.low)}%`,
    right: `${100 - getPercent(range.high)}%`,
  } as const;
  const markerPosition = { left: `${getPercent(latest.value)}%` } as const;
  return (
    <Column gap="sm" accessible role="img" aria-label={`${minLabel}. ${maxLabel}.`}>
      <View style={styles.track}>
        <View style={styles.scale}>
          <View style={[styles.band, bandPosition, { backgroundColor: ink }]} />
          <View style={[styles.marker, markerPosition, { backgroundColor: ink }]} />
        </View>
      </View>
      <Row spread>
        {[minLabel, maxLabel].map((label) => (
          <Text key={label} variant="tiny" color="secondary">
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    paddingHorizontal: MARKER_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  scale: { height: 12, justifyContent: 'center' },
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.pill, opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.raised,
    borderRadius: radius.pill,
  },
}));
