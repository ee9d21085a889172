import { sum } from 'simple-statistics';

import { toOneDecimal } from '@/rules/amounts';
import { LIMITS } from '@/rules/fields';
import type { DetectedItem } from '@/types/assistant';
import type { MealItem } from '@/types/entries';
import type { Product, ProductIngredient } from '@tumwell/common/wire';

interface WeighedIngredient extends ProductIngredient {
  grams: number;
}

interface ProductItems {
  /** One item for each ingredient that is a table food, or has a FODMAP group or gluten. */
  trackedItems: DetectedItem[];
  /** All other ingredients as one item. Its level is 'unknown' if any of them is unrecognised. */
  remainderItem: MealItem | null;
}

/** The catalogue often lists garlic at 0%, and it must still count as an exposure. */
const MIN_PERCENT = 1;
const MAX_NAME_LENGTH = 100;

/** Labels are in descending order of weight, so a missing `percent` is capped by the one before. */
function estimateWeights(ingredients: ProductIngredient[], grams: number): WeighedIngredient[] {
  let unassignedPercent = 100 - sum(ingredients.map(({ percent = 0 }) => percent));
  let previousPercent = 100;
  const weighed: WeighedIngredient[] = [];
  for (const [index, ingredient] of ingredients.entries()) {
    let { percent } = ingredient;
    if (!percent) {
      const isLast = index === ingredients.length - 1;
      const estimate = isLast ? unassignedPercent : unassignedPercent / 2;
      percent = Math.max(MIN_PERCENT, Math.min(previousPercent, estimate));
      unassignedPercent -= percent;
    }
    previousPercent = percent;
    weighed.push({ ...ingredient, grams: (grams * percent) / 100 });
  }
  return weighed;
}

function roundGrams(grams: number): number {
  return Math.min(LIMITS.grams.max, Math.max(LIMITS.grams.min, toOneDecimal(grams)));
}

function isTracked({ ingredientId, groups, gluten }: ProductIngredient): boolean {
  return ingredientId !== undefined || groups.length > 0 || gluten;
}

function createTrackedItem(ingredient: WeighedIngredient): DetectedItem {
  return {
    label: ingredient.label,
    ingredientId: ingredient.ingredientId,
    grams: roundGrams(ingredient.grams),
    fodmapGroups: ingredient.groups,
    level: ingredient.groups.length > 0 ? 'unknown' : 'low',
    tags: ingredient.gluten ? ['gluten'] : [],
  };
}

export function getProductName(product: Product): string {
  return product.name.slice(0, MAX_NAME_LENGTH);
}

/** Splits `grams` of `product` into meal items, so trigger detection sees each ingredient. */
export function splitProduct(product: Product, grams: number): ProductItems {
  const ingredients = estimateWeights(product.ingredients, grams);
  const trackedItems = ingredients.filter(isTracked).map(createTrackedItem);
  const untracked = ingredients.filter((ingredient) => !isTracked(ingredient));
  const isRecognised = product.known && untracked.every((ingredient) => ingredient.known);
  const wholeProduct: MealItem = {
    label: getProductName(product),
    grams,
    fodmapGroups: [],
    level: isRecognised ? 'low' : 'unknown',
  };

  if (trackedItems.length === 0) return { trackedItems, remainderItem: wholeProduct };
  if (untracked.length === 0) return { trackedItems, remainderItem: null };
  const remainderItem = {
    ...wholeProduct,
    label: `${wholeProduct.label}, other ingredients`,
    grams: roundGrams(sum(untracked.map((ingredient) => ingredient.grams))),
  };
  return { trackedItems, remainderItem };
}
