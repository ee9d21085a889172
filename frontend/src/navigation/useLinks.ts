import {
  type NavigationContainerRef,
  type ParamListBase,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { targetOf } from '@/config/links';
import { FORM_ROUTES } from '@/hooks/useOpenEntryForm';
import { useRuntime } from '@/hooks/useRuntime';
import { inBackground } from '@/utils/background';

type Navigator = NavigationContainerRef<ParamListBase>;

/** Opens what a reminder, the widget or Health Connect asks for, once the navigator is ready. */
export function useLinks(navigator: Navigator, isReady: boolean): void {
  const { ports, settings } = useRuntime();

  useEffect(() => {
    if (!isReady) return;
    function open(link: string | null): void {
      const target = link && targetOf(link);
      if (target === 'privacy') return navigator.navigate('Privacy');
      if (!target || !settings.getState().settings.onboarded) return;
      // Pushed, so that a form that is already open keeps what was typed in it.
      const { kind, filledWith } = target;
      navigator.dispatch(StackActions.push(FORM_ROUTES[kind], { filledWith }));
    }

    inBackground(Linking.getInitialURL().then(open));
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    const stopTaps = ports.notifications.onTap(open);
    return () => {
      links.remove();
      stopTaps();
    };
  }, [isReady, navigator, ports, settings]);
}
