import { millisecondsInHour } from 'date-fns/constants';

import type { Moment } from '@/types/time';

import { LOOK_BACK_HOURS } from './limits';

interface Timestamped {
  at: Moment;
}

/** Binary search for the first index whose time is at or after `epochMs`. */
function findLowerBound(sortedItems: Timestamped[], epochMs: number): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedItems[middle]!.at.epochMs < epochMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the items from `fromHours` to `toHours` after `origin`, both inclusive. */
export function selectBetween<Item extends Timestamped>(
  sortedItems: Item[],
  origin: Moment,
  fromHours: number,
  toHours: number
): Item[] {
  return sortedItems.slice(
    findLowerBound(sortedItems, origin.epochMs + fromHours * millisecondsInHour),
    findLowerBound(sortedItems, origin.epochMs + toHours * millisecondsInHour + 1)
  );
}

/** Returns the items after `origin`, up to and including `LOOK_BACK_HOURS` after it. */
export function selectFollowing<Item extends Timestamped>(
  sortedItems: Item[],
  origin: Moment
): Item[] {
  const items = selectBetween(sortedItems, origin, 0, LOOK_BACK_HOURS);
  return items.filter(({ at }) => at.epochMs > origin.epochMs);
}

/** Returns the items before `origin`, up to and including `LOOK_BACK_HOURS` before it. */
export function selectPreceding<Item extends Timestamped>(
  sortedItems: Item[],
  origin: Moment
): Item[] {
  const items = selectBetween(sortedItems, origin, -LOOK_BACK_HOURS, 0);
  return items.filter(({ at }) => at.epochMs < origin.epochMs);
}
