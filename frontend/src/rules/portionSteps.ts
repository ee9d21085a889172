import { toOneDecimal } from './amounts';
import { LIMITS } from './fields';

/** Few portions are weighed, so a step is half a serving, with a quarter as the smallest amount. */
export function stepGrams(grams: number, servingGrams: number, direction: 1 | -1): number {
  const half = servingGrams / 2;
  const halves = toOneDecimal(grams / half);
  const next = direction === 1 ? Math.floor(halves) + 1 : Math.ceil(halves) - 1;
  const stepped = next > 0 ? next * half : Math.min(grams, half / 2);
  return toOneDecimal(Math.min(LIMITS.grams.max, Math.max(LIMITS.grams.min, stepped)));
}
