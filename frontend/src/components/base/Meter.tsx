import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout/Flex';
import { radius, type Tone, useTheme } from '@/theme';
import { toPercent } from '@/utils/percent';

import { Text } from './Text';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  label?: string;
  value?: string;
  tone?: Tone | 'onFill';
  /** The paler of two bars that are compared. */
  faint?: boolean;
}

/** A horizontal bar under its label and value. */
export const Meter = memo(function Meter({
  share,
  label,
  value,
  tone = 'blue',
  faint,
}: MeterProps): ReactElement {
  const { colors, tones } = useTheme();
  const onFill = tone === 'onFill';
  const color = onFill ? 'onFill' : 'text';
  const track = {
    height: onFill ? 6 : 8,
    backgroundColor: colors[onFill ? 'onFillTrack' : 'sunken'],
  };
  const bar = {
    width: toPercent(share),
    backgroundColor: onFill ? colors.onFill : tones[tone].ink,
  };
  return (
    <Column gap="xs">
      {!!label && (
        <Row spread>
          <Text variant="caption" color={onFill ? color : 'secondary'}>
            {label}
          </Text>
          <Text variant="label" color={color} style={styles.value}>
            {value}
          </Text>
        </Row>
      )}
      <View style={[styles.track, track]}>
        <View style={[styles.bar, bar, faint && styles.faint]} />
      </View>
    </Column>
  );
});

const styles = StyleSheet.create({
  value: { flexShrink: 0 },
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  bar: { flex: 1, borderRadius: radius.pill },
  faint: { opacity: 0.35 },
});
