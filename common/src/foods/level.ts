import type { FodmapLevel } from '../fodmap';
import type { Food } from './types';

export function levelOf(food: Food, grams: number): FodmapLevel {
  if (food.ownLevel) return food.ownLevel;
  if (food.groups.length === 0 || grams <= food.lowMaxGrams) return 'low';
  return grams >= food.highMinGrams ? 'high' : 'moderate';
}
