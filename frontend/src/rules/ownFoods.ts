import { z } from 'zod';

import { FODMAP_GROUPS, FODMAP_LEVELS } from '@tumwell/common/fodmap';
import { nameKey } from '@tumwell/common/foods/nameKey';
import { type Food, FOOD_TAGS } from '@tumwell/common/foods/types';

import { FIELDS } from './fields';

/** What a user can say about a food of their own. */
export type OwnFoodDetails = Required<Pick<Food, 'ownLevel' | 'groups' | 'tags'>>;

/** Its id follows from its name, so the same food made twice, or on two phones, is one food. */
export function ownFood(
  name: string,
  { ownLevel = 'unknown', groups = [], tags = [] }: Partial<OwnFoodDetails> = {}
): Food {
  return {
    id: `own:${nameKey(name)}`,
    name: name.trim(),
    aliases: [],
    category: 'own',
    groups,
    lowMaxGrams: 0,
    highMinGrams: 0,
    serving: { label: '1 portion', grams: 100 },
    tags,
    swaps: [],
    isAlcohol: false,
    ownLevel,
  };
}

/** Reads an own food from an export. Its other fields follow from these. */
export const ownFoodSchema = z
  .object({
    name: FIELDS.name.min(1, 'Give the food a name.'),
    ownLevel: z.enum(FODMAP_LEVELS).optional(),
    groups: z.array(z.enum(FODMAP_GROUPS)).optional(),
    tags: z.array(z.enum(FOOD_TAGS)).optional(),
  })
  .transform(({ name, ...details }) => ownFood(name, details));
