import { mean, numericSort } from 'simple-statistics';

import type { HealthMetric, LinkGroups, LinkSide } from '@/types/health';

import type { PairedDay } from './pairs';

export const MIN_GROUP_DAYS = 3;
/** The threshold that parts days with none of a measure from days with any. */
export const ANY_AT_ALL = 1;

const ROUND_STEPS: Record<HealthMetric, number> = {
  sleep: 15,
  steps: 500,
  exercise: 5,
  hr: 1,
  hrv: 1,
};

export function sideOf(value: number, threshold: number): LinkSide {
  return value < threshold ? 'lower' : 'higher';
}

export function otherSide(side: LinkSide): LinkSide {
  return side === 'lower' ? 'higher' : 'lower';
}

export function daysOnSide(pairs: PairedDay[], threshold: number, side: LinkSide): PairedDay[] {
  return pairs.filter(({ value }) => sideOf(value, threshold) === side);
}

function roundThreshold(values: number[], step: number, lowerShare: number): number | undefined {
  const sorted = numericSort(values);
  const cuts = sorted.flatMap((value, index) => {
    const threshold = value === 0 ? ANY_AT_ALL : (Math.floor(value / step) + 1) * step;
    const under = index + 1;
    const partsHere = (sorted[under] ?? 0) >= threshold;
    const leavesEnough = Math.min(under, sorted.length - under) >= MIN_GROUP_DAYS;
    const miss = Math.abs(under / sorted.length - lowerShare);
    return partsHere && leavesEnough ? { threshold, miss } : [];
  });
  return cuts.sort((a, b) => a.miss - b.miss)[0]?.threshold;
}

/**
 * Parts the days at a round value that leaves about `lowerShare` of them under it. The symptoms play
 * no part in choosing the value, because the most striking split would overstate the link.
 */
export function groupsOf(
  pairs: PairedDay[],
  metric: HealthMetric,
  lowerShare: number
): LinkGroups | null {
  const values = pairs.map(({ value }) => value);
  const threshold = roundThreshold(values, ROUND_STEPS[metric], lowerShare);
  if (threshold === undefined) return null;
  const group = (side: LinkSide): LinkGroups[LinkSide] => {
    const loads = daysOnSide(pairs, threshold, side).map(({ load }) => load);
    return { days: loads.length, meanLoad: mean(loads) };
  };
  return { threshold, lower: group('lower'), higher: group('higher') };
}
