import { z } from 'zod';

import { BRISTOL_TYPES, SYMPTOM_TYPES } from '@/types/entries';
import type { VolumeUnit } from '@/types/settings';

import { parseGrams, parseVolume, volumeIn } from './amounts';

interface Bounds {
  min: number;
  max: number;
}

export const LIMITS = {
  grams: { min: 0.1, max: 5000 },
  waterMl: { min: 1, max: 2000 },
  waterGoalMl: { min: 250, max: 10_000 },
  nameLength: 200,
  noteLength: 2000,
  itemsInMeal: 200,
} as const;

function wholeNumber({ min, max }: Bounds, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

function text(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Keep this to ${maxLength} characters or fewer.`);
}

const GRAMS_MESSAGE = 'Enter an amount from 0.1 to 5,000 g.';
export const TIME_MESSAGE = 'Enter a time, such as 08:30.';

/** What each field may hold. The forms and the restore file both check against these. */
export const FIELDS = {
  name: text(LIMITS.nameLength),
  note: text(LIMITS.noteLength),
  grams: z
    .number(GRAMS_MESSAGE)
    .min(LIMITS.grams.min, GRAMS_MESSAGE)
    .max(LIMITS.grams.max, GRAMS_MESSAGE),
  symptomType: z.enum(SYMPTOM_TYPES, 'Choose a symptom.'),
  severity: wholeNumber({ min: 1, max: 10 }, 'Choose a severity from 1 to 10.'),
  bristol: z.literal(BRISTOL_TYPES, 'Choose a type from 1 to 7.'),
  waterMl: wholeNumber(LIMITS.waterMl, 'Enter an amount from 1 to 2,000 ml (67.6 fl oz).'),
  mood: wholeNumber({ min: 1, max: 5 }, 'Choose a mood from 1 to 5.'),
  stress: wholeNumber({ min: 1, max: 5 }, 'Choose a stress level from 1 to 5.'),
  clockTime: z.iso.time({ precision: -1, error: TIME_MESSAGE }),
  waterGoalMl: wholeNumber(
    LIMITS.waterGoalMl,
    'Enter a goal from 250 to 10,000 ml (8.5 to 338 fl oz).'
  ),
  dayStartHour: wholeNumber({ min: 0, max: 23 }, 'Choose an hour from 0 to 23.'),
};

export const typedGrams = z.string().transform(parseGrams).pipe(FIELDS.grams);

/** An amount left as it was shown keeps its exact millilitres, which fl oz would round. */
export function typedVolume(
  field: z.ZodInt,
  unit: VolumeUnit,
  shownMl: number
): z.ZodType<number, string> {
  const shown = String(volumeIn(unit, shownMl));
  return z
    .string()
    .transform((typed) => (typed === shown ? shownMl : parseVolume(typed, unit)))
    .pipe(field);
}
