import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandFill } from '@/components/base/BrandFill';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, shadow, space, themedStyles, useTheme } from '@/theme';

interface TabItem {
  label: string;
  icon: IconName;
  selected: boolean;
  onPress(): void;
}

interface TabStripProps {
  tabs: TabItem[];
  onAdd(): void;
}

function Tab({ label, icon, selected, onPress }: TabItem): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = selected ? 'accent' : 'secondary';
  return (
    <Touchable role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      <Icon name={icon} size={24} color={colors[ink]} />
      <Text variant="tiny" color={ink} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabStrip({ tabs, onAdd }: TabStripProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const side = (items: TabItem[]): ReactElement => (
    <View role="tablist" style={styles.side}>
      {items.map((tab) => (
        <Tab key={tab.label} {...tab} />
      ))}
    </View>
  );
  return (
    <View style={[styles.strip, { paddingBottom: bottom }]}>
      {side(tabs.slice(0, tabs.length / 2))}
      <Touchable aria-label="Add an entry" onPress={onAdd} style={styles.add}>
        <BrandFill style={styles.addFace}>
          <Icon name="add" size={30} color={colors.onFill} />
        </BrandFill>
      </Touchable>
      {side(tabs.slice(tabs.length / 2))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  side: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, minHeight: 62 },
  add: {
    marginTop: -14,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    boxShadow: shadow.glow,
  },
  addFace: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
