import type { Challenge, ChallengeResult, IngredientStatus } from '@/types/program';

const STATUS_AFTER: Record<ChallengeResult, IngredientStatus> = {
  tolerated: 'tolerated',
  partial: 'suspected',
  not_tolerated: 'confirmed',
};

/** `challenges` are oldest first. */
export function latestResultOf(
  ingredientId: string,
  challenges: Challenge[]
): ChallengeResult | undefined {
  const judged = challenges.filter((one) => one.ingredientId === ingredientId && one.result);
  return judged.at(-1)?.result;
}

export function statusOf(ingredientId: string, challenges: Challenge[]): IngredientStatus {
  const result = latestResultOf(ingredientId, challenges);
  return result ? STATUS_AFTER[result] : 'suspected';
}
