import type { TriggerVerdict } from '@/types/triggers';
import type { Work } from '@/types/work';

import { type Episode, groupIntoEpisodes } from './episodes';
import { groupFoods } from './foodGroups';
import { type RankedGroup, rankFoodGroups } from './ranking';
import { findSoleExplanation, selectUnexplained } from './shortDiary';
import type { Timeline } from './timeline';

export interface ClassifiedGroup extends RankedGroup {
  verdict: TriggerVerdict;
}

const MIN_STANDS_OUT_BAYES_FACTOR = 20;
const MIN_LEANING_BAYES_FACTOR = 3;
const MIN_LEANING_EPISODES = 2;
const MAX_LEANING_COUNT = 3;

function isLeaning(
  { logBayesFactor, exposures, reactionWindow }: RankedGroup,
  episodes: Episode[]
): boolean {
  if (logBayesFactor < Math.log(MIN_LEANING_BAYES_FACTOR)) return false;
  const unexplained = selectUnexplained(episodes, exposures, reactionWindow);
  return episodes.length - unexplained.length >= MIN_LEANING_EPISODES;
}

/**
 * Classifies every food by forward selection, and returns them best first. The episodes of a food
 * that stands out are removed before the others are ranked again, which controls for confounding
 * between foods in the same meals.
 */
export function* classifyFoods(timeline: Timeline): Work<ClassifiedGroup[]> {
  const groups = groupFoods(timeline.meals);
  // Multiple-comparison correction: each food has prior odds of 1 to `groups.length`.
  const threshold = Math.max(MIN_STANDS_OUT_BAYES_FACTOR, groups.length);
  const isAboveThreshold = (group: RankedGroup): boolean =>
    group.logBayesFactor >= Math.log(threshold);
  yield;

  const classified: ClassifiedGroup[] = [];
  let episodes = groupIntoEpisodes(timeline.symptoms);
  let ranking = yield* rankFoodGroups(groups, episodes, timeline);
  let selected = ranking.find(isAboveThreshold) ?? findSoleExplanation(ranking, episodes, timeline);
  while (selected) {
    classified.push({ ...selected, verdict: 'standsOut' });
    const { exposures, reactionWindow } = selected;
    const remaining = ranking.filter((group) => group.exposures !== exposures);
    episodes = selectUnexplained(episodes, exposures, reactionWindow);
    ranking = yield* rankFoodGroups(remaining, episodes, timeline);
    selected = ranking.find(isAboveThreshold);
  }

  for (const [index, group] of ranking.entries()) {
    const verdict = index < MAX_LEANING_COUNT && isLeaning(group, episodes) ? 'leans' : 'noLink';
    classified.push({ ...group, verdict });
  }
  return classified;
}
