import { minutesInHour } from 'date-fns/constants';

import { shiftDay, splitRange } from '@/rules/days';
import { hoursBetween } from '@/rules/moments';
import type { Clock } from '@/services/ports/clock';
import type { HealthKind, HealthReading } from '@/types/health';
import type { DayKey, DayRange } from '@/types/time';

export type Reader = (range: DayRange) => Promise<HealthReading[]>;
export type Readers = Record<HealthKind, Reader>;
export type Span = Pick<HealthReading, 'start' | 'end'>;

/** Local midnight to local midnight. Ending at the present would prorate a whole-day record. */
export function instantsOf({ from, to }: DayRange, clock: Clock): [start: string, end: string] {
  const midnight = (date: DayKey): string =>
    new Date(clock.atLocalTime(date, 0).epochMs).toISOString();
  return [midnight(from), midnight(shiftDay(to, 1))];
}

/** A span with its length in minutes as its value. */
export function timed(span: Span): Span & { value: number } {
  return { ...span, value: hoursBetween(span.start, span.end) * minutesInHour };
}

/** Reads a range a few days at a time, one call after another. */
export async function inPieces<Row>(
  range: DayRange,
  days: number,
  read: (piece: DayRange) => Promise<Row[]>
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const piece of splitRange(range, days)) rows.push(...(await read(piece)));
  return rows;
}
