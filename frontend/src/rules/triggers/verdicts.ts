import type { Meal } from '@/types/entries';
import type { MealOutcome, TriggerVerdict } from '@/types/triggers';
import type { Work } from '@/types/work';

import { baselineOf, type RatedEpisode } from './baseline';
import { type Evidence, weighEvidence } from './evidence';
import { mealsMovedToOtherDays, outcomeOf } from './outcomes';
import { type FoodSet, foodSetsIn } from './regularFoods';
import { isPlainCase } from './shortDiary';
import type { Timeline } from './timeline';

type Weighed = FoodSet & Evidence;
export type Judged = Weighed & { verdict: TriggerVerdict };

/** The more foods are tried, the likelier that one fits by luck, so the bar rises with their number. */
const STANDS_OUT_ODDS_A_FOOD = 2.5;
const FEWEST_FOODS = 10;
const LEANING_ODDS = 3;
const MOST_LEANING = 3;

function* weighAll(sets: FoodSet[], timeline: Timeline, episodes: RatedEpisode[]): Work<Weighed[]> {
  const weighed: Weighed[] = [];
  for (const set of sets) {
    yield;
    weighed.push({ ...set, ...weighEvidence(set.meals, timeline, episodes) });
  }
  return weighed.sort((a, b) => b.odds - a.odds || a.meals.length - b.meals.length);
}

function unexplained(episodes: RatedEpisode[], outcomes: MealOutcome[]): RatedEpisode[] {
  const explained = new Set(
    outcomes.flatMap(({ symptoms }) => symptoms.map(({ at }) => at.epochMs))
  );
  return episodes.filter(({ at }) => !explained.has(at.epochMs));
}

/**
 * Judges the foods, best first. One that stands out takes its symptoms with it, and the rest are
 * weighed again on what is left, so that a food is not blamed for the company it keeps.
 */
export function* judgeFoods(meals: Meal[], days: number[], timeline: Timeline): Work<Judged[]> {
  const sets = foodSetsIn(meals);
  const bar = STANDS_OUT_ODDS_A_FOOD * Math.max(sets.length, FEWEST_FOODS);
  yield;
  let episodes = baselineOf(timeline, meals);
  let waiting = yield* weighAll(sets, timeline, episodes);
  const standing: Judged[] = [];

  for (let [best] = waiting; best; [best] = waiting) {
    const { range } = best;
    const outcomes = best.meals.map((meal) => outcomeOf(meal, range, timeline));
    episodes = unexplained(episodes, outcomes);
    const isPlain =
      standing.length === 0 &&
      isPlainCase(outcomes, episodes, mealsMovedToOtherDays(best.meals, days, timeline));
    if (best.odds < bar && !isPlain) break;
    standing.push({ ...best, verdict: 'standsOut' });
    waiting = yield* weighAll(waiting.slice(1), timeline, episodes);
  }

  const rest = waiting.map((set, place): Judged => {
    const leans = place < MOST_LEANING && set.odds >= LEANING_ODDS;
    return { ...set, verdict: leans ? 'leans' : 'noLink' };
  });
  return [...standing, ...rest];
}
