import { mean, numericSort } from 'simple-statistics';

import type { HealthMetric, LinkGroup, LinkGroups, LinkSide } from '@/types/health';

import type { PairedDay } from './pairs';

export const MIN_GROUP_DAYS = 3;
/** The threshold that separates a value of 0 from any positive value. */
export const NONZERO_THRESHOLD = 1;

const ROUNDING_STEPS: Record<HealthMetric, number> = {
  sleep: 15,
  steps: 500,
  exercise: 5,
  hr: 1,
  hrv: 1,
};

export function getSide(value: number, threshold: number): LinkSide {
  return value < threshold ? 'lower' : 'higher';
}

export function getOppositeSide(side: LinkSide): LinkSide {
  return side === 'lower' ? 'higher' : 'lower';
}

export function filterBySide(pairs: PairedDay[], threshold: number, side: LinkSide): PairedDay[] {
  return pairs.filter(({ value }) => getSide(value, threshold) === side);
}

/** The multiple of `step` nearest the midpoint that is above `below` and at most `above`. */
function findRoundThreshold(below: number, above: number, step: number): number | null {
  const midpoint = Math.round((below + above) / 2 / step) * step;
  const threshold = below === 0 ? NONZERO_THRESHOLD : midpoint;
  return below < threshold && threshold <= above ? threshold : null;
}

function chooseThreshold(values: number[], step: number, lowerFraction: number): number | null {
  const sorted = numericSort(values);
  let best: { threshold: number; error: number } | null = null;
  for (let index = MIN_GROUP_DAYS; index <= sorted.length - MIN_GROUP_DAYS; index += 1) {
    const threshold = findRoundThreshold(sorted[index - 1] ?? 0, sorted[index] ?? 0, step);
    const error = Math.abs(index / sorted.length - lowerFraction);
    if (threshold !== null && (!best || error < best.error)) best = { threshold, error };
  }
  return best?.threshold ?? null;
}

function summariseGroup(pairs: PairedDay[]): LinkGroup {
  return { days: pairs.length, meanLoad: mean(pairs.map(({ load }) => load)) };
}

/**
 * Splits `pairs` at a round value with about `lowerFraction` of them under it. The loads do not
 * affect the threshold, because the split with the largest difference would overstate the link.
 */
export function splitIntoGroups(
  pairs: PairedDay[],
  metric: HealthMetric,
  lowerFraction: number
): LinkGroups | null {
  const values = pairs.map(({ value }) => value);
  const threshold = chooseThreshold(values, ROUNDING_STEPS[metric], lowerFraction);
  if (threshold === null) return null;
  return {
    threshold,
    lower: summariseGroup(filterBySide(pairs, threshold, 'lower')),
    higher: summariseGroup(filterBySide(pairs, threshold, 'higher')),
  };
}
