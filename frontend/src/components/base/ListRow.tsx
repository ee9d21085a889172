import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { type Emblem, IconTile } from '@/components/icons/IconTile';
import { radius, space, themedStyles } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  emblem?: Emblem;
  /** A picture in place of the emblem. */
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron unless this is given. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  highlighted?: boolean;
  dense?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  emblem,
  leading,
  trailing,
  children,
  highlighted = false,
  dense = false,
  onPress,
  ...accessibility
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const row = {
    ...accessibility,
    style: [styles.row, dense && styles.dense, highlighted && styles.highlighted],
    children: (
      <>
        {leading ?? (emblem && <IconTile {...emblem} />)}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {!!subtitle && (
            <Text variant="caption" color="secondary">
              {subtitle}
            </Text>
          )}
          {children}
        </View>
        {trailing ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      </>
    ),
  };
  return onPress ? <Touchable {...row} onPress={onPress} /> : <View {...row} />;
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md - 1,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  dense: { paddingVertical: 6, paddingLeft: 6 },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  words: { flex: 1, gap: space.xxs },
}));
