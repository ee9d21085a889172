import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, space, themedStyles } from '@/theme';

import { Text } from './Text';

interface FigureTilesProps {
  figures: { value: string; label: string }[];
  /** Smaller values and no side padding, so that four tiles fit a 320-point screen. */
  compact?: boolean;
}

const MIN_TILE_WIDTH = 64;

/** Renders `figures` as a row of tiles that wraps at large text sizes. Each `label` must be unique. */
export function FigureTiles({ figures, compact = false }: FigureTilesProps): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, compact && styles.compactTile, { minWidth }]}
        >
          <Text variant={compact ? 'strong' : 'section'} color="accent" centered>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flex: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  compactTile: { paddingHorizontal: 0 },
}));
