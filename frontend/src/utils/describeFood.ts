import { CATEGORY_LABELS } from '@/config/foods';
import { GROUP_LABELS } from '@/config/labels';
import { itemsOfDish } from '@/rules/mealItems';
import { getFoodLevel } from '@tumwell/common/foods/level';
import { getFoodOrDish } from '@tumwell/common/foods/results';
import type { Dish, FindFood, Food, SearchResult } from '@tumwell/common/foods/types';

import { summariseItems } from './describeEntry';
import { capitalise, inSentence } from './format';
import { describePortion, formatAmount } from './portions';

const MAX_ALIAS_COUNT = 4;

function isDistinctAlias(alias: string, name: string): boolean {
  const [lowerAlias, lowerName] = [alias.toLowerCase(), name.toLowerCase()];
  return !lowerAlias.includes(lowerName) && !lowerName.includes(lowerAlias);
}

/** Appends the alias that explains the match, as in "Courgette (zucchini)". */
export function formatResultName(result: SearchResult): string {
  const { name } = getFoodOrDish(result);
  const alias = result.matchedAlias;
  return alias && isDistinctAlias(alias, name) ? `${name} (${alias})` : name;
}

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
  const otherNames = aliases.filter((alias) => isDistinctAlias(alias, name));
  return otherNames.length > 0 ? `Also: ${otherNames.slice(0, MAX_ALIAS_COUNT).join(', ')}` : '';
}

export function describeDish(dish: Dish, findFood: FindFood): string {
  return `Dish · ${summariseItems(itemsOfDish(dish, findFood))}`;
}
