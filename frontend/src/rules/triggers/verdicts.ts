import type { TriggerVerdict } from '@/types/triggers';
import type { Work } from '@/types/work';

import { type Episode, groupIntoEpisodes } from './episodes';
import { groupFoods } from './foodGroups';
import { type RankedGroup, rankFoodGroups, selectUnexplained } from './ranking';
import { findSoleExplanation } from './shortDiary';
import type { Timeline } from './timeline';

export interface ClassifiedGroup extends RankedGroup {
  verdict: TriggerVerdict;
}

const MIN_STANDS_OUT_BAYES_FACTOR = 20;
const MIN_LEANING_BAYES_FACTOR = 3;
const MIN_LEANING_EPISODES = 2;
const MAX_LEANING_COUNT = 3;
/** A food within this factor of a selected one fits the same episodes almost as well. */
const NEAR_TIE_BAYES_FACTOR = 5;
/** A food below this has evidence against it, and is not refitted after a selection. */
const MIN_REFIT_BAYES_FACTOR = 0.05;

function selectAbove(ranking: RankedGroup[], minBayesFactor: number): RankedGroup[] {
  return ranking.filter(({ logBayesFactor }) => logBayesFactor >= Math.log(minBayesFactor));
}

function selectNearTies(ranking: RankedGroup[], selected: RankedGroup): RankedGroup[] {
  const minLogBayesFactor = selected.logBayesFactor - Math.log(NEAR_TIE_BAYES_FACTOR);
  return ranking.filter(({ logBayesFactor }) => logBayesFactor >= minLogBayesFactor);
}

function isLeaning(group: RankedGroup, episodes: Episode[]): boolean {
  if (group.logBayesFactor < Math.log(MIN_LEANING_BAYES_FACTOR)) return false;
  const unexplained = selectUnexplained(episodes, group);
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
  const allEpisodes = groupIntoEpisodes(timeline.symptoms);
  yield;

  const classified = new Map<string, ClassifiedGroup>();
  const isUnclassified = (group: RankedGroup): boolean => !classified.has(group.key);

  const firstRanking = yield* rankFoodGroups(groups, allEpisodes, timeline);
  const nearTies: RankedGroup[] = [];
  let ranking = firstRanking;
  let episodes = allEpisodes;
  let selected =
    selectAbove(ranking, threshold)[0] ?? findSoleExplanation(ranking, episodes, timeline);
  while (selected) {
    classified.set(selected.key, { ...selected, verdict: 'standsOut' });
    nearTies.push(...selectNearTies(ranking, selected));
    episodes = selectUnexplained(episodes, selected);
    const remaining = selectAbove(ranking, MIN_REFIT_BAYES_FACTOR).filter(isUnclassified);
    ranking = yield* rankFoodGroups(remaining, episodes, timeline);
    selected = selectAbove(ranking, threshold)[0];
  }

  const leaning = [...nearTies, ...ranking].filter(
    (group) => isUnclassified(group) && isLeaning(group, allEpisodes)
  );
  for (const group of leaning.slice(0, MAX_LEANING_COUNT)) {
    classified.set(group.key, { ...group, verdict: 'leans' });
  }
  for (const group of firstRanking.filter(isUnclassified)) {
    classified.set(group.key, { ...group, verdict: 'noLink' });
  }
  return [...classified.values()];
}
