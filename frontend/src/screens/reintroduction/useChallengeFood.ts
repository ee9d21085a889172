import { useFoods } from '@/hooks/useFoods';
import { ownFood } from '@/rules/ownFoods';
import { adjustOwnServing } from '@/rules/reintroduction/portions';
import type { ChallengeRecord } from '@/types/program';
import type { Food } from '@tumwell/common/foods/types';

export type Ingredient = Pick<ChallengeRecord, 'ingredientId' | 'label'>;

/** Falls back to an own food named `label`: a photo or barcode item may be in no food table. */
export function useIngredientFood({ ingredientId, label }: Ingredient): Food {
  return useFoods().findFood(ingredientId) ?? { ...ownFood(label), id: ingredientId };
}

export function useChallengeFood(challenge: ChallengeRecord): Food {
  return adjustOwnServing(useIngredientFood(challenge), challenge.dayPortionsGrams);
}
