import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ICON_FONT } from '@/components/icons/Icon';
import { Themed } from '@/components/layout/Themed';
import { RuntimeContext } from '@/hooks/useRuntime';
import { useStartup } from '@/hooks/useStartup';
import { Shell } from '@/navigation/Shell';
import { StartupFailure } from '@/screens/failure/StartupFailure';
import type { Ports } from '@/services/ports';
import { FONTS } from '@/theme';

interface AppProps {
  /** Everything outside the app's own code. The entry point decides what these are. */
  ports: Ports;
}

void SplashScreen.preventAutoHideAsync();

export function App({ ports }: AppProps): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ ...FONTS, ...ICON_FONT });
  const startup = useStartup(ports);
  const isSettled = startup.state !== 'opening' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {startup.state === 'ready' ? (
          <RuntimeContext value={startup.runtime}>
            <Shell />
          </RuntimeContext>
        ) : (
          <Themed appearance="system">
            <StartupFailure error={startup.error} onRetry={startup.retry} />
          </Themed>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
