import type { MealItem } from '@/types/entries';
import { findFoodByName, FOODS } from '@tumwell/common/foods/table';
import type { Food } from '@tumwell/common/foods/types';

import { rateItems } from '../mealItems';
import { ownFood } from '../ownFoods';
import type { FileItem } from './entrySchemas';

interface ItemResolver {
  /** One meal's items, each with a food and a level, and with its label as the file spelt it. */
  resolve(items: FileItem[]): MealItem[];
  /** The own foods made so far, for labels that named no known food. */
  madeFoods: Food[];
}

export function createItemResolver(ownFoods: Food[]): ItemResolver {
  const known = new Map([...ownFoods, ...FOODS].map((food) => [food.id, food]));
  const madeFoods: Food[] = [];

  function foodIdOf({ ingredientId, label, level }: FileItem): string {
    if (ingredientId && (level || known.has(ingredientId))) return ingredientId;
    const food = findFoodByName(label) ?? ownFood(label);
    if (!known.has(food.id)) {
      known.set(food.id, food);
      madeFoods.push(food);
    }
    return food.id;
  }

  function resolve(items: FileItem[]): MealItem[] {
    const unrated = items.map((item): MealItem => ({
      ...item,
      ingredientId: foodIdOf(item),
      fodmapGroups: [],
      level: 'unknown',
    }));
    // A level in the file is the one that its day was scored with, so it stands.
    return rateItems(unrated, (id) => known.get(id)).map((rated, index) => ({
      ...rated,
      ...items[index],
      ingredientId: rated.ingredientId,
    }));
  }

  return { resolve, madeFoods };
}
