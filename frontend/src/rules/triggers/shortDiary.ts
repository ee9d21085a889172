import { hoursBetween } from '@/rules/moments';
import type { Meal } from '@/types/entries';
import type { ReactionWindow } from '@/types/triggers';

import type { Episode } from './episodes';
import { LOOK_BACK_HOURS } from './limits';
import { getOutcome, selectInWindow } from './outcomes';
import type { RankedGroup } from './ranking';
import { HOURS_PER_DAY } from './sleep';
import type { Timeline } from './timeline';
import { selectBetween } from './timeSearch';

const MIN_UNEXPOSED_DAY_FRACTION = 0.2;
const MIN_FOLLOWED_FRACTION = 0.5;
const MAX_UNEXPLAINED_PER_FOLLOWED = 0.25;
const MAX_WINDOW_COVERAGE = 0.6;

/** Returns the episodes outside the reaction window of every one of `exposures`. */
export function selectUnexplained(
  episodes: Episode[],
  exposures: Meal[],
  window: ReactionWindow
): Episode[] {
  const explained = new Set(exposures.flatMap(({ at }) => selectInWindow(episodes, at, window)));
  return episodes.filter((episode) => !explained.has(episode));
}

function hasUnexposedDays({ exposures }: RankedGroup, { periods }: Timeline): boolean {
  const unexposedDays = periods.filter(
    ({ at }) => selectBetween(exposures, at, 0, HOURS_PER_DAY).length === 0
  );
  return unexposedDays.length >= MIN_UNEXPOSED_DAY_FRACTION * periods.length;
}

/** Returns the total length of the reaction windows as a fraction of the diary's length. */
function calculateCoverage(
  { exposures, reactionWindow }: RankedGroup,
  { periods }: Timeline
): number {
  const diaryHours = hoursBetween(periods[0]!.at, periods.at(-1)!.at) + HOURS_PER_DAY;
  return (exposures.length * (reactionWindow.toHours - reactionWindow.fromHours)) / diaryHours;
}

/**
 * The short-diary case: returns the best of `ranking` if symptoms follow it and are otherwise almost
 * absent. Such a diary has too few episodes to reach the Bayes factor threshold.
 */
export function findSoleExplanation(
  ranking: RankedGroup[],
  episodes: Episode[],
  timeline: Timeline
): RankedGroup | undefined {
  const [best, ...alternatives] = ranking.filter((group) => hasUnexposedDays(group, timeline));
  if (!best) return undefined;
  // Among several foods, one is likely to match two symptoms by chance.
  const minFollowedCount = alternatives.length > 0 ? 3 : 2;

  function isSoleExplanation(group: RankedGroup): boolean {
    const { exposures, reactionWindow } = group;
    const outcomes = exposures.map(({ at }) => getOutcome(at, reactionWindow, timeline));
    const observedCount = outcomes.filter(({ isCensored }) => !isCensored).length;
    const followedCount = outcomes.filter(({ symptoms }) => symptoms.length > 0).length;
    const unexplainedCount = selectUnexplained(episodes, exposures, reactionWindow).length;
    return (
      Math.min(followedCount, episodes.length - unexplainedCount) >= minFollowedCount &&
      followedCount >= MIN_FOLLOWED_FRACTION * observedCount &&
      unexplainedCount <= MAX_UNEXPLAINED_PER_FOLLOWED * followedCount &&
      calculateCoverage(group, timeline) <= MAX_WINDOW_COVERAGE
    );
  }

  const fullLookBack = { ...best.reactionWindow, fromHours: 0, toHours: LOOK_BACK_HOURS };
  return [best, { ...best, reactionWindow: fullLookBack }].find(isSoleExplanation);
}
