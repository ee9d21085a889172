import { mean, sum } from 'simple-statistics';

import { type Meal, SYMPTOM_TYPES } from '@/types/entries';
import type { DelayRange } from '@/types/triggers';

import type { RatedEpisode } from './baseline';
import { type Delay, DELAYS } from './delays';
import { LOOK_BACK_HOURS } from './limits';
import { soonAfter } from './soonAfter';
import {
  type Slot,
  slotsBetween,
  tickOf,
  TICKS_A_DAY,
  TICKS_AN_HOUR,
  type Timeline,
} from './timeline';

export interface Evidence {
  /** How many times likelier the diary is if the food is a trigger than if it is not. */
  odds: number;
  /** The delay that fits best. */
  range: DelayRange;
}

const STRENGTH = 0.75;
const MAIN_TYPE_SHARE = 0.75;
const ONE_TYPE_PRIOR = 0.8;

interface Aftermath {
  slots: (Slot | undefined)[][];
  episodes: { episode: RatedEpisode; lags: number[] }[];
}

function oddsAt({ curve }: Delay, aftermath: Aftermath): number {
  const dueAtClock = new Float64Array(TICKS_A_DAY);
  for (const slots of aftermath.slots) {
    for (const { lag, chance } of curve) {
      const slot = slots[lag];
      if (slot) dueAtClock[slot.clock]! += chance;
    }
  }
  let anyType = 1;
  let otherType = 1;
  const mainType = SYMPTOM_TYPES.map(() => 1);
  for (const { episode, lags } of aftermath.episodes) {
    const typical = (STRENGTH * dueAtClock[episode.slot.clock]!) / episode.expectedAtClock;
    if (typical === 0) continue;
    let due = 0;
    for (const lag of lags) due += curve[lag - curve[0]!.lag]?.chance ?? 0;
    const here = (STRENGTH * due) / episode.expectedHere;
    const odds = (fit: number): number => (1 + fit * here) / (1 + fit * typical);
    const asOther = odds(1 - MAIN_TYPE_SHARE);
    anyType *= odds(1);
    otherType *= asOther;
    for (const { index, share } of episode.kinds) {
      mainType[index]! *= odds(1 - MAIN_TYPE_SHARE + MAIN_TYPE_SHARE / share) / asOther;
    }
  }
  return (1 - ONE_TYPE_PRIOR) * anyType + ONE_TYPE_PRIOR * otherType * mean(mainType);
}

export function weighEvidence(
  meals: Meal[],
  timeline: Timeline,
  baseline: RatedEpisode[]
): Evidence {
  const episodes = baseline.map((episode) => ({ at: episode.at, episode, lags: [] as number[] }));
  for (const { at } of meals) {
    for (const later of soonAfter(at, episodes)) later.lags.push(tickOf(later.at) - tickOf(at));
  }
  const slots = meals.map(({ at }) =>
    slotsBetween(timeline, tickOf(at), tickOf(at) + LOOK_BACK_HOURS * TICKS_AN_HOUR)
  );
  const fits = DELAYS.map((delay) => ({
    range: delay.range,
    odds: delay.prior * oddsAt(delay, { slots, episodes }),
  }));
  const best = fits.reduce((a, b) => (b.odds > a.odds ? b : a));
  return { range: best.range, odds: sum(fits.map(({ odds }) => odds)) };
}
