import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Text } from './Text';

interface FigureTilesProps {
  figures: { value: string; label: string }[];
}

/** Renders `figures` as one row of equal-width tiles. Each `label` must be unique. */
export function FigureTiles({ figures }: FigureTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View key={label} accessible style={styles.tile}>
          <Text variant="section" color="accent" centered>
            {value}
          </Text>
          <Text variant="tiny" color="secondary" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
}));
