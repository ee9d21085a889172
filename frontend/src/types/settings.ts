import type { DayKey } from './time';

export const CONDITIONS = ['ibs', 'coeliac', 'sibo', 'crohns', 'gerd', 'sensitivities'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const VOLUME_UNITS = ['ml', 'flOz'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const REMINDER_KINDS = ['evening', 'pattern', 'supplement'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const SHARING_PURPOSES = ['photo', 'chat', 'weeklyReport'] as const;
export type SharingPurpose = (typeof SHARING_PURPOSES)[number];

export interface Settings {
  onboarded: boolean;
  conditions: Condition[];
  waterGoalMl: number;
  volumeUnit: VolumeUnit;
  dayStartHour: number;
  appearance: Appearance;
  healthSync: boolean;
  /** The kinds that are switched on. */
  reminders: ReminderKind[];
  /** What the user has agreed may leave the phone. */
  sharingAgreed: SharingPurpose[];
  lastExportDay: DayKey | null;
  /** The last day whose missing symptoms Today asked about. */
  symptomsAskedForDay: DayKey | null;
}
