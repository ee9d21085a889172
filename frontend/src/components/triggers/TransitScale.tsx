import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeTrack, TRACK_INSET } from '@/components/base/RangeTrack';
import { Text } from '@/components/base/Text';
import { Column, Row } from '@/components/layout/Flex';
import { DEFAULT_TRANSIT, isLearned } from '@/rules/triggers/transit';
import type { TransitProfile } from '@/types/triggers';
import { describeTransit, formatDelay } from '@/utils/describeTrigger';
import { toPercent } from '@/utils/percent';

interface TransitScaleProps {
  transit: TransitProfile;
}

const AXIS_HOURS = DEFAULT_TRANSIT.highHours;
const AXIS_LABELS = ['Meal', '24 h', '48 h', '72 h'];
const LABEL_WIDTH = 44;

/** Draws the transit range and its mean on an axis from 0 to `AXIS_HOURS`. */
export function TransitScale({ transit }: TransitScaleProps): ReactElement {
  const tone = isLearned(transit) ? 'blue' : 'neutral';
  const { lowHours, meanHours, highHours } = transit;
  return (
    <Column accessible role="img" aria-label={`Transit time. ${describeTransit(transit)}`} gap="sm">
      <View style={styles.meanRow}>
        <Text
          variant="label"
          tone={tone}
          centered
          maxFontSizeMultiplier={1.2}
          style={[styles.label, styles.meanLabel, { left: toPercent(meanHours / AXIS_HOURS) }]}
        >
          {formatDelay(meanHours)}
        </Text>
      </View>
      <RangeTrack
        start={lowHours / AXIS_HOURS}
        end={highHours / AXIS_HOURS}
        marker={meanHours / AXIS_HOURS}
        tone={tone}
      />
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

const styles = StyleSheet.create({
  // The two margins differ by half of `LABEL_WIDTH`, which centres each axis label on its value.
  meanRow: { marginHorizontal: TRACK_INSET },
  axis: { marginHorizontal: TRACK_INSET - LABEL_WIDTH / 2 },
  label: { width: LABEL_WIDTH },
  meanLabel: { marginLeft: -LABEL_WIDTH / 2 },
});
