import { z } from 'zod';

import { FIELDS } from '@/rules/fields';
import { momentSchema } from '@/rules/isoTime';
import type { ChallengeRecord } from '@/types/program';

const id = z.string().min(1);

export const challengeSchema: z.ZodType<ChallengeRecord> = z.object({
  id,
  ingredientId: id,
  label: FIELDS.name,
  startedAt: momentSchema,
  dayPortionsGrams: z.tuple([FIELDS.grams, FIELDS.grams, FIELDS.grams]),
  mealIds: z.tuple([id, id, id]),
  clearDays: z.array(z.literal([1, 2, 3])),
  abandoned: z.boolean(),
});
