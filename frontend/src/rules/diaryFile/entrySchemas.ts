import { z } from 'zod';

import { type Entry, type EntryKind, MEAL_SOURCES, SYMPTOM_TYPES } from '@/types/entries';
import { FODMAP_GROUPS, FODMAP_LEVELS } from '@tumwell/common/fodmap';

import { FIELDS, LIMITS } from '../fields';
import { momentSchema } from '../isoTime';
import { looseEnum } from './spelling';

const id = z.union([z.string(), z.number().transform(String)], 'It must be text.');

const flag = z.boolean().default(false);
const entry = z.object({ id, at: momentSchema });

function withKind<const Kind extends EntryKind>(kind: Kind) {
  return <Fields>(fields: Fields): { kind: Kind } & Fields => ({ kind, ...fields });
}

const itemSchema = z.object({
  ingredientId: id.optional(),
  unlisted: z.boolean().optional(),
  label: z.string().refine((label) => label.trim() !== '', 'It must name a food.'),
  grams: FIELDS.grams,
  fodmapGroups: z.array(looseEnum(FODMAP_GROUPS)).optional(),
  level: looseEnum(FODMAP_LEVELS).optional(),
});

export type FileItem = z.infer<typeof itemSchema>;

/** It has no `photoUri`: a file must not be able to point the app at something on the phone. */
export const mealSchema = z
  .object({
    id,
    eatenAt: momentSchema,
    name: FIELDS.name.default(''),
    source: looseEnum(MEAL_SOURCES).default('manual'),
    items: z.array(itemSchema).max(LIMITS.itemsInMeal).default([]),
    inflammatoryScore: z.number().min(0).max(10).optional(),
  })
  .transform(({ eatenAt, ...meal }) => withKind('meal')({ ...meal, at: eatenAt }));

const symptomType = looseEnum(SYMPTOM_TYPES, {
  diarrheaurgency: 'diarrhoea urgency',
  diarrhoea: 'diarrhoea urgency',
  diarrhea: 'diarrhoea urgency',
  urgency: 'diarrhoea urgency',
});

export const OTHER_ENTRY_SCHEMAS: Record<Exclude<EntryKind, 'meal'>, z.ZodType<Entry>> = {
  symptom: entry
    .extend({ type: symptomType, severity: FIELDS.severity, note: FIELDS.note.optional() })
    .transform(withKind('symptom')),
  stool: entry
    .extend({ bristol: FIELDS.bristol, blood: flag, mucus: flag })
    .transform(withKind('stool')),
  water: entry.extend({ ml: FIELDS.waterMl }).transform(withKind('water')),
  supplement: entry
    .extend({
      name: FIELDS.name.min(1),
      dose: FIELDS.name.default(''),
      reminderTime: FIELDS.clockTime.optional(),
    })
    .transform(withKind('supplement')),
  mood: entry.extend({ mood: FIELDS.mood, stress: FIELDS.stress }).transform(withKind('mood')),
};
