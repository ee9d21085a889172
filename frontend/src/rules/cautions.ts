import type { Condition } from '@/types/settings';
import type { FoodTag } from '@tumwell/common/foods/types';

/** Gluten matters with coeliac disease, and every other tag with reflux. */
export function cautionsFor(tags: FoodTag[], conditions: Condition[]): FoodTag[] {
  return tags.filter((tag) => conditions.includes(tag === 'gluten' ? 'coeliac' : 'gerd'));
}
