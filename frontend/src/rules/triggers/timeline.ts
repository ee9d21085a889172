import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { dayNumber, dayStartWallMs } from '@/rules/days';
import type { DiaryDay } from '@/types/diary';
import type { Entry, Meal, Symptom } from '@/types/entries';
import type { Moment } from '@/types/time';

export const TICKS_AN_HOUR = 2;
export const TICKS_A_DAY = 24 * TICKS_AN_HOUR;
const TICK_MS = millisecondsInHour / TICKS_AN_HOUR;

/** A symptom of the small hours is mostly noticed on waking, so midnight to 08:30 is one slot. */
const NIGHT_TICKS = 8.5 * TICKS_AN_HOUR;
export const NIGHT = 0;

/** Half an hour of a logged day, or its whole night. */
export interface Slot {
  day: number;
  /** The same for every slot at this time of day. */
  clock: number;
  symptoms: Symptom[];
}

/** The slot of each half-hour tick. Unlogged days and the future have none. */
export type Timeline = Map<number, Slot>;

export function tickOf({ epochMs }: Pick<Moment, 'epochMs'>): number {
  return Math.floor(epochMs / TICK_MS);
}

function tickAtWall(wallTime: number, { offsetMinutes }: Moment): number {
  return (wallTime - offsetMinutes * millisecondsInMinute) / TICK_MS;
}

function isEvent(entry: Entry): entry is Meal | Symptom {
  return entry.kind === 'meal' || entry.kind === 'symptom';
}

/** Lays the logged days out in elapsed time, with each symptom in its slot. */
export function timelineOf(days: DiaryDay[], now: Moment, dayStartHour: number): Timeline {
  const timeline: Timeline = new Map();
  const events = days.flatMap(({ entries }) => entries.filter(isEvent));
  const lastTick = Math.max(tickOf(now), tickOf(events.at(-1)?.at ?? now));
  let place = events[0]?.at ?? now;

  for (const { day: key, entries } of days) {
    const own = entries.filter(isEvent);
    const startWall = dayStartWallMs(key, dayStartHour);
    const start = Math.floor(tickAtWall(startWall, own[0]?.at ?? place));
    place = own.at(-1)?.at ?? place;
    const end = Math.min(tickAtWall(startWall + millisecondsInDay, place), lastTick + 1);

    const day = dayNumber(key);
    for (let tick = start; tick < end; tick += 1) {
      const clock = (dayStartHour * TICKS_AN_HOUR + tick - start) % TICKS_A_DAY;
      const slot = { day, clock: clock < NIGHT_TICKS ? NIGHT : clock, symptoms: [] };
      const previous = timeline.get(tick - 1);
      timeline.set(tick, previous?.clock === slot.clock ? previous : slot);
    }
  }

  for (const event of events) {
    if (event.kind === 'symptom') timeline.get(tickOf(event.at))?.symptoms.push(event);
  }
  return timeline;
}

/** The slot of each tick from the first to the last, with a gap where the diary has none. */
export function slotsBetween(
  timeline: Timeline,
  first: number,
  last: number
): (Slot | undefined)[] {
  const slots: (Slot | undefined)[] = [];
  for (let tick = first; tick <= last; tick += 1) slots.push(timeline.get(tick));
  return slots;
}
