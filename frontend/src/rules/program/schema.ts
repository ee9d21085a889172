import { z } from 'zod';

import type { ProgramRecord } from '@/types/program';

export const programSchema: z.ZodType<ProgramRecord> = z.object({
  startDate: z.iso.date(),
  resumeDates: z.array(z.iso.date()).default([]),
});
