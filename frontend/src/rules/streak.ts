import type { DayKey } from '@/types/time';

import { dayNumber } from './days';

/** Consecutive logged days, given oldest first. An empty today does not break the run. */
export function streakOf(loggedDays: DayKey[], today: DayKey): number {
  const days = loggedDays.filter((day) => day <= today);
  const latest = days.at(-1);
  if (!latest) return 0;
  const end = dayNumber(latest);
  if (dayNumber(today) - end > 1) return 0;
  const start = days.findIndex((day, index) => end - dayNumber(day) === days.length - 1 - index);
  return days.length - start;
}
