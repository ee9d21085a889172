import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { Themed } from '@/components/layout/Themed';
import { useLifecycle } from '@/hooks/useLifecycle';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/theme';

import { RootStack } from './RootStack';
import { SnackHost } from './SnackHost';
import { useLinks } from './useLinks';

const Navigation = createStaticNavigation(RootStack);

function ThemedNavigation(): ReactElement {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);
  const navigator = useNavigationContainerRef<ParamListBase>();
  const [isReady, setReady] = useState(false);
  useLinks(navigator, isReady);
  return (
    <Navigation
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    />
  );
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
