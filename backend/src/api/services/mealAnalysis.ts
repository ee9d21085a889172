import { getFoodLevel } from '@tumwell/common/foods/level';
import type { MealAnalysis } from '@tumwell/common/wire';

import { ApiError } from '../errors';
import { findTableFood, sortUniqueGroups } from '../foods';
import { type MealReply, mealReplySchema } from '../prompts/meal';

type ReplyItem = MealReply['items'][number];
type AnalysisItem = MealAnalysis['items'][number];

function parseMealReply(reply: string): MealReply {
  // A server that ignores `response_format` lets the model wrap the object in a code fence.
  const json = reply.slice(reply.indexOf('{'), reply.lastIndexOf('}') + 1);
  try {
    return mealReplySchema.parse(JSON.parse(json));
  } catch (cause) {
    throw new ApiError('modelFailed', { cause });
  }
}

/** Keeps the model's `fodmapGroups` and `level` only when the food table lacks `item.label`. */
function rateItem(item: ReplyItem): AnalysisItem {
  const food = findTableFood(item.label);
  if (!food) return { ...item, fodmapGroups: sortUniqueGroups(item.fodmapGroups) };
  return {
    ingredientId: food.id,
    label: food.name,
    grams: item.grams,
    fodmapGroups: food.groups,
    level: getFoodLevel(food, item.grams),
  };
}

export function buildMealAnalysis(reply: string): MealAnalysis {
  const meal = parseMealReply(reply);
  return { ...meal, items: meal.items.map(rateItem) };
}
