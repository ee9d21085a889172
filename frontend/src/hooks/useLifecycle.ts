import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Lifecycle } from '@/store/lifecycle';
import { inBackground } from '@/utils/background';

const TICK_MS = 15_000;
/** Lets Today draw before syncing and analysis begin. */
const FIRST_FOREGROUND_MS = 400;

export function useLifecycle({ foreground, tick }: Lifecycle): void {
  useEffect(() => {
    const opening = setTimeout(() => inBackground(foreground.emit()), FIRST_FOREGROUND_MS);
    const ticking = setInterval(() => inBackground(tick.emit()), TICK_MS);
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') inBackground(foreground.emit());
    });
    return () => {
      clearTimeout(opening);
      clearInterval(ticking);
      returning.remove();
    };
  }, [foreground, tick]);
}
