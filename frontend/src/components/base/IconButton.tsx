import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/icons/Icon';
import { radius, themedStyles, useTheme } from '@/theme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress(): void;
  variant?: 'plain' | 'tinted' | 'onFill';
  disabled?: boolean;
}

const INK = { plain: 'secondary', tinted: 'accent', onFill: 'onFill' } as const;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant]]} {...props}>
      <Icon name={icon} color={colors[INK[variant]]} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: radius.pill },
  plain: {},
  tinted: { backgroundColor: colors.accentTint },
  onFill: { backgroundColor: colors.onFillWell },
}));
