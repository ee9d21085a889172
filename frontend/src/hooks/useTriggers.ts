import type { UseQueryResult } from '@tanstack/react-query';

import { selectInputs } from '@/services/triggers/inputs';
import type { Symptom } from '@/types/entries';
import type { MealLink, MealOutcome, TriggerAnalysis, TriggerCandidate } from '@/types/triggers';

import { useStored } from './useStored';
import { useHour, useToday } from './useToday';

/** A query keyed on this is pending during a recomputation, so it never shows a stale result. */
function useAnalysisCacheKey(): string | undefined {
  return useStored({
    key: ['triggerInputs', useToday(), useHour()],
    topics: ['diary'],
    read: ({ db, ports }) => db.read((sql) => selectInputs(sql, ports.clock.now())),
    keepsPrevious: true,
  }).data?.cacheKey;
}

/** Like the other hooks here, it must only be called behind the premium gate. */
export function useTriggers(): UseQueryResult<TriggerAnalysis> {
  return useStored({
    key: ['triggers', useAnalysisCacheKey()],
    topics: ['diary'],
    read: ({ triggers }) => triggers.getAnalysis(),
  });
}

export function useMealOutcomes(candidate: TriggerCandidate): UseQueryResult<MealOutcome[]> {
  return useStored({
    key: ['mealOutcomes', candidate],
    topics: ['diary'],
    read: ({ triggers }) => triggers.readMealOutcomes(candidate),
  });
}

export function useLikelyMeal(symptom: Symptom): UseQueryResult<MealLink | null> {
  return useStored({
    key: ['likelyMeal', symptom, useAnalysisCacheKey()],
    topics: ['diary'],
    read: ({ triggers }) => triggers.readLikelyMeal(symptom),
  });
}
