import { sum } from 'simple-statistics';

import type { Meal } from '@/types/entries';

import { NIGHT, type Slot, slotsBetween, tickOf, TICKS_AN_HOUR, type Timeline } from './timeline';

/** How prone to symptoms a slot is whatever was eaten, where 1 is ordinary. */
export type Risk = (slot: Slot) => number;

const NEARBY_DAYS = [-2, -1, 0, 1, 2];
const AFTER_MEAL_TICKS = 3 * TICKS_AN_HOUR;
/** A few imagined ordinary episodes keep a small count from swinging the risk. */
const STEADYING_EPISODES = 4;

function relativeRate(seen: number, expected: number): number {
  return (seen + STEADYING_EPISODES) / (expected + STEADYING_EPISODES);
}

/** In a flare everything is followed by symptoms, so those days prove less. */
export function flareRisk(slots: Slot[], onsets: Slot[]): Risk {
  const counts = new Map(slots.map(({ day }) => [day, 0]));
  for (const { day } of onsets) counts.set(day, (counts.get(day) ?? 0) + 1);
  const risks = new Map<number, number>();
  for (const day of counts.keys()) {
    const nearby = NEARBY_DAYS.flatMap((offset) => counts.get(day + offset) ?? []);
    risks.set(day, relativeRate(sum(nearby), (nearby.length * onsets.length) / counts.size));
  }
  return ({ day }) => risks.get(day) ?? 1;
}

/** Eating anything stirs the gut, and no one food should be blamed for that. */
export function mealtimeRisk(
  slots: Slot[],
  onsets: Slot[],
  timeline: Timeline,
  meals: Meal[]
): Risk {
  const afterMeal = new Set(
    meals.flatMap(({ at }) => slotsBetween(timeline, tickOf(at) + 1, tickOf(at) + AFTER_MEAL_TICKS))
  );
  const isFed = (slot: Slot): boolean => slot.clock !== NIGHT && afterMeal.has(slot);
  const seen = onsets.filter(isFed).length;
  const expected = (onsets.length * slots.filter(isFed).length) / slots.length;
  const fed = relativeRate(seen, expected);
  const unfed = relativeRate(onsets.length - seen, onsets.length - expected);
  return (slot) => (isFed(slot) ? fed : unfed);
}
