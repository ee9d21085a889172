import { CATEGORY_LABELS } from '@/config/foods';
import { GROUP_LABELS } from '@/config/labels';
import { itemsOfDish } from '@/rules/mealItems';
import { getFoodLevel } from '@tumwell/common/foods/level';
import type { Dish, FindFood, Food } from '@tumwell/common/foods/types';

import { summariseItems } from './describeEntry';
import { capitalise, inSentence } from './format';
import { describePortion, formatAmount } from './portions';

const MAX_ALIAS_COUNT = 4;

/** Returns a row's subtitle, such as "1 clove · 3 g · fructans". Groups appear only above low. */
export function describeFood(food: Food, grams: number = food.serving.grams): string {
  const parts = [
    food.category === 'own' ? CATEGORY_LABELS.own : describePortion(food.serving, grams),
    formatAmount(food.serving, grams),
  ];
  if (food.abv !== undefined) parts.push(`${food.abv}%`);
  if (getFoodLevel(food, grams) !== 'low' && food.groups.length > 0) {
    parts.push(food.groups.map((group) => inSentence(GROUP_LABELS[group])).join(', '));
  }
  return capitalise(parts.join(' · '));
}

/** Lists the aliases that do not repeat `name`, such as "zucchini". Returns '' when there are none. */
export function describeAliases({ name, aliases }: Food | Dish): string {
  const otherNames = aliases.filter((alias) => !alias.toLowerCase().includes(name.toLowerCase()));
  return otherNames.length > 0 ? `Also: ${otherNames.slice(0, MAX_ALIAS_COUNT).join(', ')}` : '';
}

export function describeDish(dish: Dish, findFood: FindFood): string {
  return `Dish · ${summariseItems(itemsOfDish(dish, findFood))}`;
}
