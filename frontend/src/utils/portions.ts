import type { Serving } from '@tumwell/common/foods/types';

import { formatNumber } from './format';

/** An amount in household terms. */
export function describePortion(serving: Serving, grams: number): string {
  return grams === serving.grams
    ? serving.label
    : `${formatNumber(grams / serving.grams)} × ${serving.label}`;
}
