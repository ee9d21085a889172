import { LIMITS } from '@/rules/fields';
import type { OwnFoodDetails } from '@/rules/ownFoods';
import type { DetectedItem } from '@/types/assistant';
import type { MealItem } from '@/types/entries';
import type { Food } from '@tumwell/common/foods/types';

/**
 * Gives every item an `ingredientId`, creating an own food where the food table has none. A food
 * then has one identity whether it is photographed, scanned or typed.
 */
export async function resolveDetectedItems(
  detectedItems: DetectedItem[],
  addOwnFood: (name: string, details: Partial<OwnFoodDetails>) => Promise<Food>
): Promise<MealItem[]> {
  const items: MealItem[] = [];
  for (const { tags, ...item } of detectedItems) {
    const label = item.label.slice(0, LIMITS.nameLength);
    const details = { ownLevel: item.level, groups: item.fodmapGroups, tags };
    const ingredientId = item.ingredientId ?? (await addOwnFood(label, details)).id;
    items.push({ ...item, label, ingredientId });
  }
  return items;
}
