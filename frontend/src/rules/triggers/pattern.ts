import { median } from 'simple-statistics';

import { hoursBetween } from '@/rules/moments';
import { SYMPTOM_TYPES, type SymptomType } from '@/types/entries';
import type { MealOutcome, TriggerCandidate } from '@/types/triggers';

export type Pattern = Pick<TriggerCandidate, 'linkedSymptomTypes' | 'usualDelayHours' | 'counts'>;

/** A second symptom is named when it is at least this closely tied, beside the first. */
const SECOND_TYPE_SHARE = 0.4;

function followedBy(types: SymptomType[], outcomes: MealOutcome[]): MealOutcome[] {
  return outcomes.filter(({ symptoms }) => symptoms.some(({ type }) => types.includes(type)));
}

/** The types that followed the food most, beyond how often they came without it. */
function linkedTypes(withFood: MealOutcome[], without: MealOutcome[]): SymptomType[] {
  const scale = withFood.length / Math.max(1, without.length);
  const [first, ...others] = SYMPTOM_TYPES.flatMap((type) => {
    const seen = followedBy([type], withFood).length;
    return seen > 0 ? { type, excess: seen - scale * followedBy([type], without).length } : [];
  }).sort((a, b) => b.excess - a.excess);
  if (!first) return [];
  const close = others.filter(
    ({ excess }) => excess > 1 && excess >= SECOND_TYPE_SHARE * first.excess
  );
  return [first, ...close].map(({ type }) => type);
}

/** What followed a food and what followed the same hours without it, as plain counts. */
export function patternOf(outcomes: MealOutcome[], otherDays: MealOutcome[]): Pattern {
  const withFood = outcomes.filter(({ known }) => known);
  const without = otherDays.filter(({ known }) => known);
  const types = linkedTypes(withFood, without);
  const delays = withFood.flatMap(({ meal, symptoms }) => {
    const first = symptoms.find(({ type }) => types.includes(type));
    return first ? hoursBetween(meal.at, first.at) : [];
  });
  return {
    linkedSymptomTypes: types,
    usualDelayHours: delays.length > 0 ? median(delays) : null,
    counts: {
      followed: delays.length,
      known: withFood.length,
      usualShare: without.length > 0 ? followedBy(types, without).length / without.length : null,
    },
  };
}
