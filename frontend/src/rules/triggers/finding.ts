import type { Meal } from '@/types/entries';
import type { MealOutcome, TriggerCandidate } from '@/types/triggers';

import { mealsMovedToOtherDays, outcomeOf } from './outcomes';
import { type Pattern, patternOf } from './pattern';
import type { FoodSet } from './regularFoods';
import type { Timeline } from './timeline';
import type { Judged } from './verdicts';

export type Finding = FoodSet &
  Pattern &
  Pick<TriggerCandidate, 'verdict' | 'delayRange' | 'explainedBy'>;

/** The likely trigger that was in most of the meals that symptoms followed. */
function companionIn(outcomes: MealOutcome[], judged: Judged[]): string | null {
  const followed = outcomes.filter(({ symptoms }) => symptoms.length > 0);
  const companion = judged.find(
    ({ verdict, meals }) =>
      verdict === 'standsOut' &&
      followed.filter(({ meal }) => meals.includes(meal)).length > followed.length / 2
  );
  return companion?.foods[0]?.name ?? null;
}

/** A verdict with the facts that a person can check it against. */
export function findingOf(
  { foods, meals, verdict, range }: Judged,
  judged: Judged[],
  days: number[],
  timeline: Timeline
): Finding {
  const outcome = (meal: Meal): MealOutcome => outcomeOf(meal, range, timeline);
  const outcomes = meals.map(outcome);
  return {
    foods,
    meals,
    verdict,
    delayRange: range,
    ...patternOf(outcomes, mealsMovedToOtherDays(meals, days, timeline).map(outcome)),
    explainedBy: verdict === 'noLink' ? companionIn(outcomes, judged) : null,
  };
}
