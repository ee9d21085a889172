import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { DEFAULT_TRANSIT, isLearned } from '@/rules/triggers/transit';
import { radius, themedStyles, useTheme } from '@/theme';
import type { TransitProfile } from '@/types/triggers';
import { describeTransit, formatDelay } from '@/utils/describeTrigger';

interface TransitScaleProps {
  transit: TransitProfile;
}

const AXIS_LABELS = ['Meal', '24 h', '48 h', '72 h'];
const LABEL_WIDTH = 44;
const MARKER_SIZE = 22;
const TRACK_HEIGHT = 12;

function toAxisPercent(hours: number): `${number}%` {
  return `${(100 * hours) / DEFAULT_TRANSIT.highHours}%`;
}

/** Draws the transit range and its mean on an axis from 0 to 72 hours. */
export function TransitScale({ transit }: TransitScaleProps): ReactElement {
  const styles = useStyles();
  const tone = isLearned(transit) ? 'blue' : 'neutral';
  const backgroundColor = useTheme().tones[tone].ink;
  const { lowHours, meanHours, highHours } = transit;
  const rangeStyle = {
    left: toAxisPercent(lowHours),
    width: toAxisPercent(highHours - lowHours),
    backgroundColor,
  };
  const left = toAxisPercent(meanHours);
  return (
    <Column accessible role="img" aria-label={`Transit time. ${describeTransit(transit)}`} gap="sm">
      <Column gap="sm" style={styles.plot}>
        <Text
          variant="label"
          tone={tone}
          centered
          maxFontSizeMultiplier={1.2}
          style={[styles.label, styles.meanLabel, { left }]}
        >
          {formatDelay(meanHours)}
        </Text>
        <View style={styles.track}>
          <View style={[styles.range, rangeStyle]} />
          <View style={[styles.marker, { left, backgroundColor }]} />
        </View>
      </Column>
      <Row spread style={styles.axis}>
        {AXIS_LABELS.map((label) => (
          <Text
            key={label}
            variant="tiny"
            color="secondary"
            centered
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The two margins differ by half a label, which centres each axis label on its value.
  plot: { marginHorizontal: LABEL_WIDTH / 4 },
  axis: { marginHorizontal: -LABEL_WIDTH / 4 },
  label: { width: LABEL_WIDTH },
  meanLabel: { marginLeft: -LABEL_WIDTH / 2 },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.sunken },
  range: { height: TRACK_HEIGHT, borderRadius: radius.pill, opacity: 0.4 },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.raised,
    borderRadius: radius.pill,
  },
}));
