import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { CATEGORY_EMBLEMS } from '@/components/food/categoryEmblems';
import { IconTile } from '@/components/icons/IconTile';
import { type BrowseCategory, CATEGORY_LABELS } from '@/config/foods';
import { useStack } from '@/hooks/useStack';
import { radius, space, themedStyles } from '@/theme';

// Alcohol and the user's own foods have their own segments.
const CATEGORIES = (Object.keys(CATEGORY_LABELS) as BrowseCategory[]).filter(
  (category) => category !== 'alcohol' && category !== 'own'
);

export function CategoryGrid(): ReactElement {
  const styles = useStyles();
  const stack = useStack();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Touchable
          key={category}
          style={styles.tile}
          onPress={() => stack.navigate('FoodCategory', { category })}
        >
          <IconTile {...CATEGORY_EMBLEMS[category]} size={38} />
          <Text variant="label">{CATEGORY_LABELS[category]}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexDirection: 'row',
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 6,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
