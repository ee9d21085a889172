import { parseISO } from 'date-fns/parseISO';

import { clockTime } from '@/rules/clockTime';
import type { Clock } from '@/services/ports/clock';
import type { Moment } from '@/types/time';

function momentOf(date: Date): Moment {
  // Subtracting keeps UTC at 0, where negating would give -0.
  return { epochMs: date.getTime(), offsetMinutes: 0 - date.getTimezoneOffset() };
}

export const systemClock: Clock = {
  now: () => momentOf(new Date()),
  at: (epochMs) => momentOf(new Date(epochMs)),
  atLocalTime: (date, minuteOfDay) => momentOf(parseISO(`${date}T${clockTime(minuteOfDay)}`)),
};
