import { z } from 'zod';

import { parseGrams } from '@/rules/amounts';
import { FIELDS, LIMITS, typedGrams } from '@/rules/fields';
import { rateItems } from '@/rules/mealItems';
import {
  type EntryDetails,
  type Meal,
  MEAL_SOURCES,
  type MealAddition,
  type MealItem,
} from '@/types/entries';
import { summariseItems } from '@/utils/describeEntry';
import type { FindFood } from '@tumwell/common/foods/types';

/** An item in the form, beside its amount as it is typed. */
interface ItemValues {
  item: MealItem;
  grams: string;
}

export interface MealValues extends Pick<Meal, 'name' | 'source'> {
  rows: ItemValues[];
  photo: Pick<Meal, 'photoUri' | 'inflammatoryScore'> | null;
}

export function rowOf(item: MealItem): ItemValues {
  return { item, grams: String(item.grams) };
}

/** The name that a meal has until the user gives it one. */
export function ownName(items: MealItem[]): string {
  return summariseItems(items).slice(0, LIMITS.nameLength);
}

/** A meal that named itself goes on doing so as its items change. */
export function repeatOf({ name, items }: Pick<Meal, 'name' | 'items'>): MealAddition {
  return { name: name === ownName(items) ? undefined : name, items };
}

export function valuesOf(meal?: Meal): MealValues {
  if (!meal) return { name: '', rows: [], source: 'manual', photo: null };
  const { items, source, photoUri, inflammatoryScore } = meal;
  const photo =
    photoUri || inflammatoryScore !== undefined ? { photoUri, inflammatoryScore } : null;
  return { name: repeatOf(meal).name ?? '', rows: items.map(rowOf), source, photo };
}

/** The items as they stand. One whose amount cannot be read yet keeps the amount that it had. */
export function liveItems(rows: ItemValues[], findFood: FindFood): MealItem[] {
  const items = rows.map(({ item, grams }) => ({
    ...item,
    grams: parseGrams(grams) ?? item.grams,
  }));
  return rateItems(items, findFood);
}

export function mealSchema(findFood: FindFood): z.ZodType<EntryDetails, MealValues> {
  const row = z.object({ item: z.custom<MealItem>(), grams: typedGrams });
  return z
    .object({
      name: FIELDS.name,
      rows: z.array(row).max(LIMITS.itemsInMeal, `A meal can hold ${LIMITS.itemsInMeal} items.`),
      source: z.enum(MEAL_SOURCES),
      photo: z.custom<MealValues['photo']>(),
    })
    .refine(({ name, rows }) => name !== '' || rows.length > 0, {
      path: ['name'],
      error: 'Give the meal a name, or add a food.',
    })
    .transform(({ name, rows, source, photo }) => {
      const items = rateItems(
        rows.map(({ item, grams }) => ({ ...item, grams })),
        findFood
      );
      return { kind: 'meal' as const, name: name || ownName(items), items, source, ...photo };
    });
}
