import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, space, themedStyles, useTheme } from '@/theme';

import { BrandFill } from './BrandFill';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'text' | 'danger' | 'dangerText';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner, and ignores further taps. */
  busy?: boolean;
}

const INK = {
  primary: 'onFill',
  tinted: 'accent',
  text: 'accent',
  danger: 'onFill',
  dangerText: 'danger',
} as const;

export function Button({
  label,
  variant = 'primary',
  icon,
  busy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = useTheme().colors[INK[variant]];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'primary' && <BrandFill style={StyleSheet.absoluteFill} />}
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} size={20} color={ink} />}
      <Text variant="strong" color={INK[variant]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  primary: { minHeight: 52, borderRadius: radius.card },
  tinted: { backgroundColor: colors.accentTint },
  text: {},
  danger: { minHeight: 52, borderRadius: radius.card, backgroundColor: colors.dangerFill },
  dangerText: {},
}));
