import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '@/types/settings';

import { useRuntime } from './useRuntime';

export function useSettings(): Settings {
  return useStore(useRuntime().settings, (state) => state.settings);
}

/** The function resolves to whether the change was kept, and tells the user when it was not. */
export function useChangeSettings(): (patch: Partial<Settings>) => Promise<boolean> {
  const { settings, snacks } = useRuntime();
  return useCallback(
    async (patch) => {
      try {
        await settings.getState().change(patch);
        return true;
      } catch {
        snacks.getState().showSaveError();
        return false;
      }
    },
    [settings, snacks]
  );
}
