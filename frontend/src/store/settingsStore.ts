import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, settingsSchema } from '@/rules/settings';
import type { Diary } from '@/services/diary/diary';
import type { KeyValueStorage } from '@/services/ports/keyValueStorage';
import type { Settings } from '@/types/settings';
import { parseStoredJson } from '@/utils/storedJson';

export const SETTINGS_KEY = 'tumwell.settings';

interface SettingsState {
  settings: Settings;
  /** The stored settings were damaged, so onboarding asks for them again. */
  wereDamaged: boolean;
  /** Rejects, and changes nothing, when the settings cannot be stored. */
  change(patch: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function openSettingsStore(
  storage: KeyValueStorage,
  diary: Diary
): Promise<SettingsStore> {
  const text = await storage.getItem(SETTINGS_KEY);
  const stored = text === null ? null : parseStoredJson(text, settingsSchema);
  // The diary remembers what it was scored with, so losing the settings changes no score.
  const { dayStartHour, waterGoalMl } = stored ?? (await diary.readBasis());
  const settings = stored ?? { ...DEFAULT_SETTINGS, dayStartHour, waterGoalMl };
  await diary.followSettings(settings);

  const queue = new Mutex();
  const keep = (next: Settings): Promise<void> =>
    storage.setItem(SETTINGS_KEY, JSON.stringify(next));

  return createStore<SettingsState>((set, get) => ({
    settings,
    wereDamaged: text !== null && stored === null,
    change: (patch) =>
      queue.runExclusive(async () => {
        const next = { ...get().settings, ...patch };
        await keep(next);
        try {
          await diary.followSettings(next);
        } catch (error) {
          await keep(get().settings);
          throw error;
        }
        set({ settings: next });
      }),
  }));
}
