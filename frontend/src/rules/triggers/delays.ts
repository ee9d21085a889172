import { sum } from 'simple-statistics';

import type { DelayRange } from '@/types/triggers';

import { LOOK_BACK_HOURS } from './limits';
import { TICKS_AN_HOUR } from './timeline';

/** One guess at how long a reaction takes. */
export interface Delay {
  range: DelayRange;
  /** How believable it is before the diary is read. */
  prior: number;
  /** The chance that the reaction comes this many ticks after the meal. */
  curve: { lag: number; chance: number }[];
}

const CURVE_SPREADS = 2.5;
const RANGE_SPREADS = 2;
const LEAST_SPREAD_HOURS = 0.5;

function bellCurve(hours: number, relativeSpread: number, prior: number): Delay {
  const spread = Math.max(hours * relativeSpread, LEAST_SPREAD_HOURS);
  const points = Array.from({ length: LOOK_BACK_HOURS * TICKS_AN_HOUR + 1 }, (_, lag) => ({
    lag,
    distance: Math.abs(lag / TICKS_AN_HOUR - hours) / spread,
  }))
    .filter(({ distance }) => distance <= CURVE_SPREADS)
    .map(({ lag, distance }) => ({ lag, height: Math.exp(-(distance ** 2) / 2) }));
  const area = sum(points.map(({ height }) => height));
  return {
    prior,
    range: {
      fromHours: Math.max(0, Math.floor(hours - RANGE_SPREADS * spread)),
      toHours: Math.min(LOOK_BACK_HOURS, Math.ceil(hours + RANGE_SPREADS * spread)),
    },
    curve: points.map(({ lag, height }) => ({ lag, chance: height / area })),
  };
}

function family(share: number, relativeSpread: number, hours: number[]): Delay[] {
  return hours.map((each) => bellCurve(each, relativeSpread, share / hours.length));
}

/** Quick reactions, ordinary transit, slow transit, and reactions that keep no steady time. */
export const DELAYS: Delay[] = [
  ...family(0.35, 0.3, [1.25, 2, 3, 4, 5.25]),
  ...family(0.55, 0.13, [8, 10, 12, 14.5, 17, 20, 23, 26.5, 30, 34]),
  ...family(0.03, 0.13, [39, 44]),
  ...family(0.07, 0.35, [14, 26]),
];
