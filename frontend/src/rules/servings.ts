import pluralize from 'pluralize';

import type { Serving } from '@tumwell/common/foods/types';

import { parseGrams, toOneDecimal } from './amounts';
import { FIELDS } from './fields';

interface ServingLabel {
  count: number;
  /** Singular, such as "cup". */
  unit: string;
  /** The rest of the label, such as ", cooked". */
  suffix: string;
}

export const FRACTION_VALUES: Record<string, number> = {
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '½': 1 / 2,
  '⅔': 2 / 3,
  '¾': 3 / 4,
};

const SERVING_LABEL = /^(\d*)([¼⅓½⅔¾]?) ([^,]+)(.*)$/;
const WEIGHT_IN_QUERY = /\d[\d.,]* ?(g|grams?|kg|ml|oz)\b/;
const COUNT_IN_QUERY = /^(\d+) /;

/** Splits a label such as "1½ cups, cooked". */
export function parseServingLabel(label: string): ServingLabel {
  const match = SERVING_LABEL.exec(label);
  if (!match) return { count: 1, unit: label, suffix: '' };
  const [, integer = '', fraction = '', unit = '', suffix = ''] = match;
  const count = Number(integer) + (FRACTION_VALUES[fraction] ?? 0);
  return { count, unit: pluralize.singular(unit), suffix };
}

/** True when `unit` is the size of a whole item, as in "1 medium". */
export function isSizeUnit(unit: string): boolean {
  return ['small', 'medium', 'large'].includes(unit);
}

/** Returns null unless `query` counts whole items ("2 bananas") or the serving's unit ("3 slices"). */
function parseCountedGrams(query: string, serving: Serving): number | null {
  const typedCount = COUNT_IN_QUERY.exec(query)?.[1];
  if (!typedCount) return null;
  const { count, unit } = parseServingLabel(serving.label);
  const words = query.split(/\s+/).slice(1);
  const hasServingUnit = words.some((word) => pluralize.singular(word) === unit);
  const countsWholeItems = isSizeUnit(unit) && words.length === 1;
  if (!hasServingUnit && !countsWholeItems) return null;
  return toOneDecimal((Number(typedCount) * serving.grams) / count);
}

/** Returns the amount typed in a search, as in "200g rice" or "3 eggs", or else `serving.grams`. */
export function getQueryGrams(query: string, serving: Serving): number {
  const text = query.trim().toLowerCase();
  const weight = WEIGHT_IN_QUERY.exec(text)?.[0];
  const grams = weight ? parseGrams(weight) : parseCountedGrams(text, serving);
  if (grams === null) return serving.grams;
  return FIELDS.grams.safeParse(grams).data ?? serving.grams;
}
