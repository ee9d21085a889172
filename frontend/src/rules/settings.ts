import { z } from 'zod';

import {
  APPEARANCES,
  CONDITIONS,
  REMINDER_KINDS,
  SHARING_PURPOSES,
  VOLUME_UNITS,
  type Settings,
} from '@/types/settings';

import { FIELDS } from './fields';

export const settingsSchema = z.object({
  onboarded: z.boolean().default(false),
  conditions: z.array(z.enum(CONDITIONS)).default([]),
  waterGoalMl: FIELDS.waterGoalMl.default(2000),
  volumeUnit: z.enum(VOLUME_UNITS).default('ml'),
  dayStartHour: FIELDS.dayStartHour.default(0),
  appearance: z.enum(APPEARANCES).default('system'),
  healthSync: z.boolean().default(false),
  reminders: z.array(z.enum(REMINDER_KINDS)).default([]),
  sharingAgreed: z.array(z.enum(SHARING_PURPOSES)).default([]),
  lastExportDay: z.iso.date().nullable().default(null),
  symptomsAskedForDay: z.iso.date().nullable().default(null),
}) satisfies z.ZodType<Settings>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
