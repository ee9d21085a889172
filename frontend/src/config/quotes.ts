import { dayNumber } from '@/rules/days';
import type { DayKey } from '@/types/time';

import quotes from '../../assets/quotes.json';

export function quoteFor(day: DayKey): string {
  return quotes[dayNumber(day) % quotes.length] ?? '';
}
