import { millisecondsInHour } from 'date-fns/constants';

import type { Moment } from '@/types/time';

import { LOOK_BACK_HOURS } from './limits';

const LOOK_BACK_MS = LOOK_BACK_HOURS * millisecondsInHour;

function countUpTo(epochMs: number, inOrder: { at: Moment }[]): number {
  let low = 0;
  let high = inOrder.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (inOrder[middle]!.at.epochMs <= epochMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Those of a list in time order that came in the 48 hours after a moment. */
export function soonAfter<Timed extends { at: Moment }>(
  { epochMs }: Moment,
  inOrder: Timed[]
): Timed[] {
  return inOrder.slice(countUpTo(epochMs, inOrder), countUpTo(epochMs + LOOK_BACK_MS, inOrder));
}

/** Those that came in the 48 hours before it. */
export function soonBefore<Timed extends { at: Moment }>(
  moment: Moment,
  inOrder: Timed[]
): Timed[] {
  return soonAfter({ ...moment, epochMs: moment.epochMs - LOOK_BACK_MS - 1 }, inOrder);
}
