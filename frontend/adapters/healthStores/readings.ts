import { minutesInHour } from 'date-fns/constants';

import { shiftDay, splitRange } from '@/rules/days';
import { hoursBetween } from '@/rules/moments';
import type { Clock } from '@/services/ports/clock';
import type { HealthKind, HealthReading } from '@/types/health';
import type { DayRange } from '@/types/time';

export type Reader = (range: DayRange) => Promise<HealthReading[]>;
export type Readers = Record<HealthKind, Reader>;
export type Span = Pick<HealthReading, 'start' | 'end'>;

/** Local midnight to local midnight. Ending at the current time would prorate a whole-day record. */
export function getRangeBounds({ from, to }: DayRange, clock: Clock): { start: Date; end: Date } {
  return {
    start: new Date(clock.atLocalTime(from, 0).epochMs),
    end: new Date(clock.atLocalTime(shiftDay(to, 1), 0).epochMs),
  };
}

export function getDurationMinutes({ start, end }: Span): number {
  return hoursBetween(start, end) * minutesInHour;
}

/** Calls `readChunk` sequentially for each `chunkDays` days of `range`. */
export async function readInChunks<Row>(
  range: DayRange,
  chunkDays: number,
  readChunk: (chunk: DayRange) => Promise<Row[]>
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const chunk of splitRange(range, chunkDays)) rows.push(...(await readChunk(chunk)));
  return rows;
}
