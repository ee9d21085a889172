import { entriesIn } from '@/rules/diaryDays';
import { ingredientKey } from '@/rules/mealItems';
import type { DiaryDay } from '@/types/diary';
import type { Meal, MealItem } from '@/types/entries';
import type { FoodSummary, FoodTally } from '@/types/trends';
import { FODMAP_GROUPS, FODMAP_LEVELS, type FodmapLevel } from '@tumwell/common/fodmap';

import { commonestFirst, recordOf, tally } from './tally';

/** Each ingredient once for every meal that holds it. */
export function portionsIn(meals: Meal[]): MealItem[] {
  return meals.flatMap(({ items }) => commonestFirst(items, ingredientKey).map(([item]) => item));
}

export function tallyFoods(portions: MealItem[]): FoodTally[] {
  const foods = commonestFirst(portions, ingredientKey);
  return foods.map((group) => ({ item: group[0], count: group.length }));
}

function tallyLevels(portions: MealItem[]): Record<FodmapLevel, number> {
  const levels = portions.map(({ level }) => level);
  return tally(FODMAP_LEVELS, levels);
}

export function summariseFood(days: DiaryDay[]): FoodSummary {
  const meals = entriesIn(days, 'meal');
  const portions = portionsIn(meals);
  return {
    meals: meals.length,
    mealsWithoutItems: meals.filter(({ items }) => items.length === 0).length,
    portions: portions.length,
    byLevel: tallyLevels(portions),
    byGroup: recordOf(FODMAP_GROUPS, (group) =>
      tallyLevels(portions.filter(({ fodmapGroups }) => fodmapGroups.includes(group)))
    ),
    highFoods: tallyFoods(portions.filter(({ level }) => level === 'high')),
  };
}
