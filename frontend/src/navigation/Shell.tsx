import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Themed } from '@/components/layout/Themed';
import { useLifecycle } from '@/hooks/useLifecycle';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/theme';

import { RootStack } from './RootStack';
import { SnackHost } from './SnackHost';

const Navigation = createStaticNavigation(RootStack);

function ThemedNavigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  return <Navigation theme={theme} />;
}

export function Shell(): ReactElement {
  useLifecycle(useRuntime().lifecycle);
  const { appearance } = useSettings();
  return (
    <Themed appearance={appearance}>
      <ThemedNavigation />
      <SnackHost />
    </Themed>
  );
}
