import type { Meal } from '@/types/entries';
import type { ReactionWindow } from '@/types/triggers';
import type { Work } from '@/types/work';

import type { Episode } from './episodes';
import type { FoodGroup } from './foodGroups';
import { fitTriggerModel } from './model/bayesFactor';
import { getReactionWindow } from './model/delays';
import { calculateExposureTerms, type ExposureTerm, fitNullModel } from './model/exposureTerms';
import { getControlTimes, selectInWindow } from './outcomes';
import type { Timeline } from './timeline';

export interface RankedGroup extends FoodGroup {
  /** Evidence for the food against the better of the null model and the negative control. */
  logBayesFactor: number;
  reactionWindow: ReactionWindow;
}

/** Prior odds of a high-FODMAP food against any other. They only decide near ties. */
const HIGH_FODMAP_PRIOR_ODDS = 2;

function getLogPosteriorOdds({ foods, logBayesFactor }: RankedGroup): number {
  const isHighFodmap = foods.some(({ hasHighFodmapPortion }) => hasHighFodmapPortion);
  return logBayesFactor + (isHighFodmap ? Math.log(HIGH_FODMAP_PRIOR_ODDS) : 0);
}

/** Scores how well each of `groups` explains `episodes`, and returns them best first. */
export function* rankFoodGroups(
  groups: FoodGroup[],
  episodes: Episode[],
  timeline: Timeline
): Work<RankedGroup[]> {
  if (groups.length === 0) return [];
  const fittedEpisodes = fitNullModel(episodes, timeline);
  const termsByMeal = new Map<Meal, ExposureTerm[]>();
  for (const meal of timeline.meals) {
    yield;
    termsByMeal.set(meal, calculateExposureTerms(meal.at, fittedEpisodes, timeline));
  }

  const ranking: RankedGroup[] = [];
  for (const { key, foods, exposures } of groups) {
    const terms = exposures.map((meal) => termsByMeal.get(meal)!);
    const foodFit = yield* fitTriggerModel(terms, episodes.length);
    const reactionWindow = getReactionWindow(foodFit.delay, timeline.wakingHour);
    let { logBayesFactor } = foodFit;

    // Negative control: refit as if the food had been eaten at its usual time every day. If that
    // fits as well, the symptoms follow the daily routine and not the food.
    if (logBayesFactor > 0) {
      for (const time of getControlTimes(exposures, reactionWindow, timeline)) {
        yield;
        terms.push(calculateExposureTerms(time, fittedEpisodes, timeline));
      }
      const controlFit = yield* fitTriggerModel(terms, episodes.length);
      logBayesFactor -= Math.max(0, controlFit.logBayesFactor);
    }
    ranking.push({ key, foods, exposures, logBayesFactor, reactionWindow });
  }
  return ranking.sort((a, b) => getLogPosteriorOdds(b) - getLogPosteriorOdds(a));
}

/** Returns the `episodes` that are outside every reaction window of `group`. */
export function selectUnexplained(episodes: Episode[], group: RankedGroup): Episode[] {
  const explained = new Set(
    group.exposures.flatMap(({ at }) => selectInWindow(episodes, at, group.reactionWindow))
  );
  return episodes.filter((episode) => !explained.has(episode));
}
