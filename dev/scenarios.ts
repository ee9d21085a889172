import type { DiaryRecords } from '@/types/diary';
import { REMINDER_KINDS, type Settings } from '@/types/settings';

/** A state to start the app in. An empty one is a fresh install. */
export interface Scenario extends Partial<DiaryRecords> {
  settings?: Partial<Settings>;
  /** Adds this many days of the sample diary, ending today. */
  sampleDays?: number;
  /** Stores this many days of health samples, ending today. A first sync reads only 90. */
  healthSampleDays?: number;
}

export const SCENARIOS = {
  fresh: {},
  sample: {
    sampleDays: 56,
    settings: {
      onboarded: true,
      conditions: ['ibs'],
      healthSync: true,
      reminders: [...REMINDER_KINDS],
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
