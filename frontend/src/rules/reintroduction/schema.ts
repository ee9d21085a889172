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
  portions: z.array(
    z.object({
      number: z.literal([1, 2, 3]),
      mealId: id,
      tappedBefore: z.boolean(),
      clear: z.boolean(),
    })
  ),
  abandoned: z.boolean(),
});
