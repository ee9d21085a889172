import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { HealthReading } from '@/types/health';

/** Sleep rows closer together than this are one sleep. */
const WAKING_GAP_MS = 2 * millisecondsInHour;

/** A row that gives its minutes but only one time is stretched to hold them. */
function stretched(row: HealthReading): HealthReading {
  const { type, start, end } = row;
  const length = Math.round(row.value * millisecondsInMinute);
  if (end.epochMs - start.epochMs >= length) return row;
  return type === 'sleep'
    ? { ...row, start: { ...start, epochMs: end.epochMs - length } }
    : { ...row, end: { ...end, epochMs: start.epochMs + length } };
}

/** Joins the rows of one series into whole sleeps or workouts, counting each minute once. */
export function joinSpans(rows: HealthReading[]): HealthReading[] {
  const inOrder = rows
    .map(stretched)
    .sort(
      (a, b) =>
        a.start.epochMs - b.start.epochMs || b.end.epochMs - a.end.epochMs || b.value - a.value
    );
  const joined: HealthReading[] = [];
  for (const row of inOrder) {
    const [start, end] = [row.start.epochMs, row.end.epochMs];
    const last = joined.at(-1);
    if (!last || start - last.end.epochMs >= (row.type === 'sleep' ? WAKING_GAP_MS : 0)) {
      joined.push({ ...row });
    } else if (end > last.end.epochMs) {
      const newShare = (end - Math.max(start, last.end.epochMs)) / (end - start || 1);
      last.value += row.value * newShare;
      last.end = row.end;
    }
  }
  return joined;
}
