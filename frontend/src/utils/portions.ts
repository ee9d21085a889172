import pluralize from 'pluralize';

import { FRACTION_VALUES, isSizeUnit, parseServingLabel } from '@/rules/servings';
import type { Serving } from '@tumwell/common/foods/types';

import { formatNumber } from './format';

interface RoundedCount {
  value: number;
  text: string;
}

const MAX_FRACTIONAL_COUNT = 4;
const MIN_COUNT = 0.2;
const ROUNDING_TOLERANCE = 0.08;
const LIQUID_SERVING = /\b(glass|mug|bottle|can|shot|measure|small cup)\b/;

/** Rounds to the nearest common fraction, or to an integer above `MAX_FRACTIONAL_COUNT`. */
function roundCount(count: number): RoundedCount {
  const integer = Math.floor(count);
  let nearest = { value: Math.round(count), text: formatNumber(Math.round(count)) };
  if (count > MAX_FRACTIONAL_COUNT) return nearest;
  for (const [symbol, fraction] of Object.entries(FRACTION_VALUES)) {
    const value = integer + fraction;
    if (Math.abs(value - count) < Math.abs(nearest.value - count)) {
      nearest = { value, text: integer > 0 ? `${integer}${symbol}` : symbol };
    }
  }
  return nearest;
}

/** Expresses `grams` in the serving's unit: "2 cloves", "about ¾ cup" or "under ¼ glass". */
export function describePortion(serving: Serving, grams: number): string {
  if (grams === serving.grams) return serving.label;
  const { count: servingCount, unit, suffix } = parseServingLabel(serving.label);
  const count = (servingCount * grams) / serving.grams;
  if (count < MIN_COUNT) return `under ¼ ${unit}${suffix}`;
  const rounded = roundCount(count);
  const noun = rounded.value > 1 && !isSizeUnit(unit) ? pluralize.plural(unit) : unit;
  const prefix = Math.abs(rounded.value - count) > count * ROUNDING_TOLERANCE ? 'about ' : '';
  return `${prefix}${rounded.text} ${noun}${suffix}`;
}

/** Drinks are stored in grams and shown in millilitres, at 1 g per ml. */
export function getAmountUnit(serving?: Serving): 'g' | 'ml' {
  return serving && LIQUID_SERVING.test(serving.label) ? 'ml' : 'g';
}

export function formatAmount(serving: Serving, grams: number): string {
  return `${formatNumber(grams)}\u00a0${getAmountUnit(serving)}`;
}
