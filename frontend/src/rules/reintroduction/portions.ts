import { toOneDecimal } from '@/rules/amounts';
import { cautionsFor } from '@/rules/cautions';
import { LIMITS } from '@/rules/fields';
import type { PerChallengeDay } from '@/types/program';
import type { Condition } from '@/types/settings';
import type { Food } from '@tumwell/common/foods/types';

const WHOLE_GRAMS_FROM = 10;

/** Gluten harms the gut in coeliac disease even when it causes no symptom. */
export function isBarred(food: Food, conditions: Condition[]): boolean {
  return cautionsFor(food.tags, conditions).includes('gluten');
}

function fullPortion(food: Food): number {
  const hasHighServing = food.groups.length > 0 && !food.ownLevel;
  // No challenge asks for more than one drink.
  return hasHighServing && !food.isAlcohol ? food.highMinGrams : food.serving.grams;
}

function weighable(grams: number): number {
  return Math.max(
    LIMITS.grams.min,
    grams < WHOLE_GRAMS_FROM ? toOneDecimal(grams) : Math.round(grams)
  );
}

export function portionsFor(food: Food): PerChallengeDay<number> {
  const full = fullPortion(food);
  return [weighable(full / 4), weighable(full / 2), full];
}
