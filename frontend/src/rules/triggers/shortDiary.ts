import { hoursBetween } from '@/rules/moments';

import type { Episode } from './episodes';
import { LOOK_BACK_HOURS } from './limits';
import { getOutcome } from './outcomes';
import { type RankedGroup, selectUnexplained } from './ranking';
import { HOURS_PER_DAY } from './sleep';
import type { Timeline } from './timeline';
import { selectBetween } from './timeSearch';

const MIN_UNEXPOSED_DAY_FRACTION = 0.15;
const MIN_FOLLOWED_FRACTION = 0.5;
const MAX_UNEXPLAINED_PER_FOLLOWED = 0.25;
const MAX_UNEXPLAINED_PER_UNEXPOSED_DAY = 0.3;
const MAX_EXPECTED_CHANCE_MATCHES = 0.2;

function countUnexposedDays({ exposures }: RankedGroup, { periods }: Timeline): number {
  const exposedDays = exposures.map(({ at }) =>
    selectBetween(periods, at, -HOURS_PER_DAY, 0).at(-1)
  );
  return periods.length - new Set(exposedDays).size;
}

/** Returns the total length of the reaction windows as a fraction of the diary's length. */
function calculateCoverage(
  { exposures, reactionWindow }: RankedGroup,
  { periods }: Timeline
): number {
  const diaryHours = hoursBetween(periods[0]!.at, periods.at(-1)!.at) + HOURS_PER_DAY;
  return (exposures.length * (reactionWindow.toHours - reactionWindow.fromHours)) / diaryHours;
}

function isSoleExplanation(
  group: RankedGroup,
  episodes: Episode[],
  timeline: Timeline,
  comparisonCount: number
): boolean {
  const outcomes = group.exposures.map(({ at }) => getOutcome(at, group.reactionWindow, timeline));
  const observedCount = outcomes.filter(({ isCensored }) => !isCensored).length;
  const unexplainedCount = selectUnexplained(episodes, group).length;
  // Exposures with overlapping windows can share an episode, which must count only once.
  const followedCount = Math.min(
    outcomes.filter(({ symptoms }) => symptoms.length > 0).length,
    episodes.length - unexplainedCount
  );

  // Among several foods, one is likely to match two episodes by chance.
  const minFollowedCount = Math.max(
    comparisonCount > 1 ? 3 : 2,
    MIN_FOLLOWED_FRACTION * observedCount
  );
  const maxUnexplainedCount = Math.min(
    MAX_UNEXPLAINED_PER_FOLLOWED * followedCount,
    Math.ceil(MAX_UNEXPLAINED_PER_UNEXPOSED_DAY * countUnexposedDays(group, timeline))
  );
  const expectedChanceMatches =
    comparisonCount * calculateCoverage(group, timeline) ** followedCount;
  return (
    followedCount >= minFollowedCount &&
    unexplainedCount <= maxUnexplainedCount &&
    expectedChanceMatches <= MAX_EXPECTED_CHANCE_MATCHES
  );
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
  const minUnexposedDays = MIN_UNEXPOSED_DAY_FRACTION * timeline.periods.length;
  const eligible = ranking.filter(
    (group) => countUnexposedDays(group, timeline) >= minUnexposedDays
  );
  const [best] = eligible;
  if (!best) return undefined;

  const fullLookBack = { ...best.reactionWindow, fromHours: 0, toHours: LOOK_BACK_HOURS };
  const variants = [best, { ...best, reactionWindow: fullLookBack }];
  return variants.find((group) => isSoleExplanation(group, episodes, timeline, eligible.length));
}
