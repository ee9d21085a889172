import { z } from 'zod';

import { shiftDay } from '@/rules/days';
import { momentSchema } from '@/rules/isoTime';
import { CHAT_ROLES, type ChatMessage, CONCERNS, type WeeklyReport } from '@/types/assistant';

const id = z.string().min(1);

export const chatMessageSchema = z.object({
  id,
  role: z.enum(CHAT_ROLES),
  text: z.string(),
  at: momentSchema,
  concerns: z.array(z.enum(CONCERNS)).optional(),
}) satisfies z.ZodType<ChatMessage>;

export const weeklyReportSchema = z
  .object({
    id,
    weekStart: z.iso.date(),
    weekEnd: z.iso.date().optional(),
    body: z.string(),
    createdAt: momentSchema,
  })
  .transform((report): WeeklyReport => ({
    ...report,
    weekEnd: report.weekEnd ?? shiftDay(report.weekStart, 6),
  }));
