import { FODMAP_GROUPS } from '@tumwell/common/fodmap';
import { getFoodLevel } from '@tumwell/common/foods/level';
import { findFoodByName } from '@tumwell/common/foods/table';
import type { MealAnalysis } from '@tumwell/common/wire';

import { ApiError } from '../errors';
import { type MealReply, mealReplySchema } from '../prompts/meal';

type Item = MealAnalysis['items'][number];

function parseReply(reply: string): MealReply {
  // A server that ignores the schema lets the model wrap its object in a code fence.
  const json = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  try {
    return mealReplySchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new ApiError('modelFailed', { cause });
  }
}

/** The model's word on FODMAPs is taken only for a food that our table lacks. */
function rated(seen: MealReply['items'][number]): Item {
  const food = findFoodByName(seen.label);
  if (food) {
    const level = getFoodLevel(food, seen.grams);
    return { ...seen, ingredientId: food.id, label: food.name, fodmapGroups: food.groups, level };
  }
  return { ...seen, fodmapGroups: FODMAP_GROUPS.filter((one) => seen.fodmapGroups.includes(one)) };
}

export function readMealReply(reply: string): MealAnalysis {
  const meal = parseReply(reply);
  return { ...meal, items: meal.items.map(rated) };
}
