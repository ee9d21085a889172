import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

/** How a subject is recognised wherever it appears. */
export interface Emblem {
  icon: IconName;
  tone: Tone;
}

interface IconTileProps extends Emblem {
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactElement {
  const { ink, wash } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: wash };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
