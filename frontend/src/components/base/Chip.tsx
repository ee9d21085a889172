import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, space, themedStyles, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  /** An icon-only chip omits this, and needs an `aria-label`. */
  label?: string;
  icon?: IconName;
  /** A chip with this is a choice, and one without it is an action. */
  checked?: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  checked,
  role = 'radio',
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const colorName = checked ? 'onFill' : 'text';
  return (
    <Touchable
      {...props}
      role={checked === undefined ? 'button' : role}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked, style]}
    >
      {icon && <Icon name={icon} size={17} color={colors[colorName]} />}
      {label !== undefined && (
        <Text variant="control" color={colorName} numberOfLines={2}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 256,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
