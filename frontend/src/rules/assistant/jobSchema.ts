import { z } from 'zod';

import { type Job, JOB_FAILURES } from '@/types/jobs';
import { mealAnalysisSchema, productSchema } from '@tumwell/common/wire';

const baseJobSchema = z.object({
  id: z.string(),
  createdAt: z.object({ epochMs: z.number(), offsetMinutes: z.number() }),
  failureCount: z.int(),
  failure: z.enum(JOB_FAILURES).optional(),
  isDismissed: z.boolean().optional(),
});

/** Validates a job that is read back from key-value storage. */
export const jobSchema = z.discriminatedUnion('kind', [
  baseJobSchema.extend({
    kind: z.literal('photo'),
    photoUri: z.string(),
    result: mealAnalysisSchema.optional(),
  }),
  baseJobSchema.extend({
    kind: z.literal('barcode'),
    code: z.string(),
    result: productSchema.optional(),
  }),
  baseJobSchema.extend({
    kind: z.literal('chat'),
    questionId: z.string(),
    result: z.literal('stored').optional(),
  }),
  baseJobSchema.extend({
    kind: z.literal('weeklyReport'),
    week: z.object({ from: z.iso.date(), to: z.iso.date() }),
    result: z.literal('stored').optional(),
  }),
]) satisfies z.ZodType<Job>;
