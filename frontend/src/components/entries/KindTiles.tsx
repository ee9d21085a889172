import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { IconTile } from '@/components/icons/IconTile';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ENTRY_LABELS } from '@/config/labels';
import { space } from '@/theme';
import { ENTRY_KINDS, type EntryKind } from '@/types/entries';

import { ENTRY_EMBLEMS } from './emblems';

interface KindTilesProps {
  size?: 'small' | 'large';
  onPress(kind: EntryKind): void;
}

export const KindTiles = memo(function KindTiles({
  size = 'small',
  onPress,
}: KindTilesProps): ReactElement {
  const isNarrow = useIsNarrow();
  const isSingleRow = size === 'small' && !isNarrow;
  return (
    <View style={[styles.tiles, !isSingleRow && styles.wrapped]}>
      {ENTRY_KINDS.map((kind) => (
        <Touchable
          key={kind}
          aria-label={`Log ${kind}`}
          onPress={() => onPress(kind)}
          style={[styles.tile, isSingleRow ? styles.sixth : styles.third]}
        >
          <IconTile {...ENTRY_EMBLEMS[kind]} size={size === 'small' ? 48 : 64} />
          <Text
            variant={size === 'small' ? 'tiny' : 'control'}
            centered
            style={isSingleRow && styles.label}
          >
            {ENTRY_LABELS[kind]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', marginHorizontal: -space.xs },
  wrapped: { flexWrap: 'wrap', rowGap: space.md },
  tile: { alignItems: 'center', gap: space.xs },
  sixth: { flex: 1 },
  third: { width: '33.33%' },
  // "Supplement" is wider than its tile, and its neighbours leave it the room.
  label: { marginHorizontal: -space.md, alignSelf: 'stretch' },
});
