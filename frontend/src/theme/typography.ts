import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function face(fontFamily: keyof typeof FONTS, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: fontSize >= 19 ? -0.4 : -0.1 };
}

export const typography = {
  display: face('Inter_700Bold', 44, 50),
  title: face('Inter_700Bold', 28, 34),
  headline: face('Inter_700Bold', 23, 29),
  section: face('Inter_600SemiBold', 19, 25),
  strong: face('Inter_600SemiBold', 16, 22),
  body: face('Inter_400Regular', 16, 23),
  label: face('Inter_600SemiBold', 14, 19),
  control: face('Inter_500Medium', 14, 19),
  note: face('Inter_400Regular', 14, 20),
  caption: face('Inter_400Regular', 13, 18),
  tag: face('Inter_600SemiBold', 12, 16),
  tiny: face('Inter_500Medium', 12, 16),
};

export type TextVariant = keyof typeof typography;
