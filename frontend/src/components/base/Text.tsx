import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, type Tone, typography, useTheme } from '@/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: 'text' | 'secondary' | 'accent' | 'danger' | 'onFill' | 'snackAction';
  /** Takes the place of `color`. */
  tone?: Tone;
  centered?: boolean;
}

const LARGEST_TEXT_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  centered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: tone ? tones[tone].ink : colors[color], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
