import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './colors';
import { darkTones, lightTones, type Tone, type ToneColors } from './tones';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Palette;
  tones: Record<Tone, ToneColors>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightPalette, tones: lightTones },
  dark: { scheme: 'dark', colors: darkPalette, tones: darkTones },
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a component's styles, built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  return function useThemedStyles() {
    const theme = useTheme();
    return (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}
