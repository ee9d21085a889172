import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, shadow, space, themedStyles } from '@/theme';

import { BrandFill } from './BrandFill';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'flat' | 'hero';
  onPress?(): void;
}

export function Card({ variant = 'outlined', onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const Surface = variant === 'hero' ? BrandFill : View;
  const card = <Surface {...props} style={[styles.card, styles[variant], style]} />;
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const useStyles = themedStyles(({ colors }) => ({
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  outlined: {
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadow.card,
  },
  flat: { backgroundColor: colors.surface },
  hero: { padding: 20, borderRadius: radius.hero, boxShadow: shadow.glow },
}));
