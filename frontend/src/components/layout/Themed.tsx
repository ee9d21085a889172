import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ThemeContext, THEMES } from '@/theme';
import type { Appearance } from '@/types/settings';

interface ThemedProps {
  appearance: Appearance;
  children: ReactNode;
}

export function Themed({ appearance, children }: ThemedProps): ReactElement {
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
