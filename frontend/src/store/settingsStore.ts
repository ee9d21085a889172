import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FIELDS } from '@/rules/fields';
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

/** The two scoring fields are required, because their defaults would silently rescore the diary. */
const storedSettingsSchema = settingsSchema.extend({
  waterGoalMl: FIELDS.waterGoalMl,
  dayStartHour: FIELDS.dayStartHour,
});

async function loadSettings(
  storage: KeyValueStorage,
  diary: Diary
): Promise<Omit<SettingsState, 'change'>> {
  const json = await storage.getItem(SETTINGS_KEY);
  const storedSettings = json === null ? null : parseStoredJson(json, storedSettingsSchema);
  if (storedSettings) return { settings: storedSettings, wereDamaged: false };

  // The database holds a copy of the scoring fields, so losing the settings changes no score.
  const { dayStartHour, waterGoalMl } = await diary.readBasis();
  const dayCounts = await diary.readDayCounts();
  const isFreshInstall = json === null && dayCounts.logged === 0;
  return {
    settings: { ...DEFAULT_SETTINGS, dayStartHour, waterGoalMl },
    wereDamaged: !isFreshInstall,
  };
}

export async function openSettingsStore(
  storage: KeyValueStorage,
  diary: Diary
): Promise<SettingsStore> {
  const initialState = await loadSettings(storage, diary);
  await diary.followSettings(initialState.settings);

  const queue = new Mutex();
  const writeSettings = (next: Settings): Promise<void> =>
    storage.setItem(SETTINGS_KEY, JSON.stringify(next));

  return createStore<SettingsState>((set, get) => ({
    ...initialState,
    change: (patch) =>
      queue.runExclusive(async () => {
        const next = { ...get().settings, ...patch };
        await writeSettings(next);
        try {
          await diary.followSettings(next);
        } catch (error) {
          await writeSettings(get().settings);
          throw error;
        }
        set({ settings: next });
      }),
  }));
}
