import { FODMAP_GROUPS } from '@tumwell/common/fodmap';
import { findFoodByName } from '@tumwell/common/foods/table';
import type { Product } from '@tumwell/common/wire';

import type { Label } from '../ports';

export type Classification = Pick<Product, 'known' | 'groups' | 'ingredients'>;

export function classifyLabel(label: Label, productName = ''): Classification {
  const ingredients = (label.ingredients ?? []).map(({ text, percent }) => {
    const food = findFoodByName(text.replace(/ powder$/, ''));
    const lactoseFree = /lactose.free/i.test(productName);
    const groups = (food?.groups ?? []).filter((group) => !lactoseFree || group !== 'lactose');
    const gluten = !!food?.tags.includes('gluten');
    return { label: text, known: !!food, groups, gluten, percent, ingredientId: food?.id };
  });
  return {
    known: ingredients.some(({ known }) => known),
    groups: FODMAP_GROUPS.filter((one) => ingredients.some(({ groups }) => groups.includes(one))),
    ingredients,
  };
}
