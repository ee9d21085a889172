import type { FodmapLevel } from '../fodmap';
import type { Food } from './types';

/** Both thresholds are inclusive. A food with no FODMAP group is low at any `grams`. */
export function getFoodLevel(food: Food, grams: number = food.serving.grams): FodmapLevel {
  if (food.ownLevel) return food.ownLevel;
  if (food.isUntested) return 'unknown';
  if (food.groups.length === 0 || grams <= food.lowMaxGrams) return 'low';
  return grams >= food.highMinGrams ? 'high' : 'moderate';
}
