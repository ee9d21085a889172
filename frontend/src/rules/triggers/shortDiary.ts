import { hoursBetween } from '@/rules/moments';

import type { Episode } from './episodes';
import { LOOK_BACK_HOURS } from './limits';
import { getOutcome } from './outcomes';
import { type RankedGroup, selectUnexplained } from './ranking';
import { HOURS_PER_DAY } from './sleep';
import type { Timeline } from './timeline';
import { selectBetween } from './timeSearch';

const MIN_UNEXPOSED_DAY_FRACTION = 0.2;
const MIN_FOLLOWED_FRACTION = 0.5;
const MAX_UNEXPLAINED_PER_FOLLOWED = 0.25;
const MAX_EXPECTED_CHANCE_MATCHES = 0.2;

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
  const eligible = ranking.filter((group) => hasUnexposedDays(group, timeline));
  const [best] = eligible;
  if (!best) return undefined;
  // Among several foods, one is likely to match two symptoms by chance.
  const minFollowedCount = eligible.length > 1 ? 3 : 2;

  function isSoleExplanation(group: RankedGroup): boolean {
    const { exposures, reactionWindow } = group;
    const outcomes = exposures.map(({ at }) => getOutcome(at, reactionWindow, timeline));
    const observedCount = outcomes.filter(({ isCensored }) => !isCensored).length;
    const followedCount = outcomes.filter(({ symptoms }) => symptoms.length > 0).length;
    const unexplainedCount = selectUnexplained(episodes, group).length;
    const chanceProbability = calculateCoverage(group, timeline) ** followedCount;
    return (
      Math.min(followedCount, episodes.length - unexplainedCount) >= minFollowedCount &&
      followedCount >= MIN_FOLLOWED_FRACTION * observedCount &&
      unexplainedCount <= MAX_UNEXPLAINED_PER_FOLLOWED * followedCount &&
      chanceProbability * eligible.length <= MAX_EXPECTED_CHANCE_MATCHES
    );
  }

  const fullLookBack = { ...best.reactionWindow, fromHours: 0, toHours: LOOK_BACK_HOURS };
  return [best, { ...best, reactionWindow: fullLookBack }].find(isSoleExplanation);
}
