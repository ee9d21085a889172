import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/base/Text';
import { space } from '@/theme';

interface AxisLabelsProps {
  labels: string[];
  width: number;
  color: 'secondary' | 'onFill';
}

const CHARACTER_WIDTH = 7.5;

/** Every label under its point, or only the first and the last when there is no room for all. */
export function AxisLabels({ labels, width, color }: AxisLabelsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(...labels.map((label) => label.length));
  const allFit = (longest * CHARACTER_WIDTH * fontScale + space.xs) * labels.length <= width;
  return (
    <View style={[styles.labels, { width: Math.max(0, width) }]}>
      {(allFit ? labels : [labels[0], labels.at(-1)]).map((label, index) => (
        <Text
          key={index}
          variant="tiny"
          color={color}
          centered
          numberOfLines={1}
          style={allFit && styles.slot}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between', alignSelf: 'flex-end' },
  slot: { flex: 1 },
});
