import type { MealItem } from '@/types/entries';
import { findFoodByName, FOODS } from '@tumwell/common/foods/table';
import type { Food } from '@tumwell/common/foods/types';

import { LIMITS } from '../fields';
import { rateItems } from '../mealItems';
import { ownFood } from '../ownFoods';
import type { FileItem } from './entrySchemas';

interface ItemResolver {
  /** Fills in `ingredientId`, `level` and `fodmapGroups` for one meal. Labels are unchanged. */
  resolveItems(items: FileItem[]): MealItem[];
  /** Own foods created so far, for labels that matched no known food. */
  createdFoods: Food[];
}

export function createItemResolver(ownFoods: Food[]): ItemResolver {
  const foodsById = new Map([...ownFoods, ...FOODS].map((food) => [food.id, food]));
  const createdFoods: Food[] = [];

  function resolveFoodId(item: FileItem): string | undefined {
    const { ingredientId, label, level, fodmapGroups } = item;
    if (item.unlisted) return undefined;
    if (ingredientId && (level || foodsById.has(ingredientId))) return ingredientId;

    const name = label.trim().slice(0, LIMITS.nameLength);
    const food = findFoodByName(label) ?? ownFood(name, { ownLevel: level, groups: fodmapGroups });
    if (!foodsById.has(food.id)) {
      foodsById.set(food.id, food);
      createdFoods.push(food);
    }
    return food.id;
  }

  function createUnratedItem(item: FileItem): MealItem {
    const { label, grams } = item;
    return { ingredientId: resolveFoodId(item), label, grams, fodmapGroups: [], level: 'unknown' };
  }

  function resolveItems(items: FileItem[]): MealItem[] {
    const ratedItems = rateItems(items.map(createUnratedItem), (id) => foodsById.get(id));
    // A rating in the file takes precedence, because its day was scored with it.
    return ratedItems.map((ratedItem, index) => ({
      ...ratedItem,
      fodmapGroups: items[index]?.fodmapGroups ?? ratedItem.fodmapGroups,
      level: items[index]?.level ?? ratedItem.level,
    }));
  }

  return { resolveItems, createdFoods };
}
