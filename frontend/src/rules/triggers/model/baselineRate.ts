import { sum } from 'simple-statistics';

import { hourOfDay } from '@/rules/moments';

import type { Episode } from '../episodes';
import { getHoursSinceWaking, HOURS_PER_DAY, SLEEP_HOURS } from '../sleep';
import type { Timeline } from '../timeline';
import { selectBetween } from '../timeSearch';
import { calculateDensity, type NormalDistribution } from './probability';

/** Each estimator is leave-one-out, so that an episode does not raise its own baseline. */
type Estimator = (episode: Episode) => number;

const SLEEP_RATE_RATIO = 0.15;
const EFFECTIVE_HOURS_PER_DAY = HOURS_PER_DAY - SLEEP_HOURS * (1 - SLEEP_RATE_RATIO);
const POST_MEAL_HOURS = 3;
const POST_MEAL_PRIOR_RATE_RATIO = 2;
const MAX_POST_MEAL_TIME_FRACTION = 0.8;
const FLARE_RADIUS_HOURS = 60;
const TIME_OF_DAY_KERNEL: NormalDistribution = { mean: 0, standardDeviation: 1.2 };

/** The weight of each prior, in episodes. It shrinks an estimate that rests on few of them. */
const PSEUDO_COUNTS = { postMeal: 6, timeOfDay: 30, flare: 4 };

/** Estimates the rate ratio for being, or not being, within 3 hours after any meal. */
function fitPostMealEffect(episodes: Episode[], { meals, periods }: Timeline): Estimator {
  const isPostMeal = ({ at }: Episode): boolean =>
    selectBetween(meals, at, -POST_MEAL_HOURS, 0).length > 0;
  const postMealCount = episodes.filter(isPostMeal).length;
  const timeFraction = Math.min(
    MAX_POST_MEAL_TIME_FRACTION,
    (meals.length * POST_MEAL_HOURS) / (periods.length * EFFECTIVE_HOURS_PER_DAY)
  );
  const priorOdds = (POST_MEAL_PRIOR_RATE_RATIO * timeFraction) / (1 - timeFraction);
  const priorCount = (PSEUDO_COUNTS.postMeal * priorOdds) / (1 + priorOdds);
  const totalCount = episodes.length - 1 + PSEUDO_COUNTS.postMeal;

  return (episode) => {
    if (isPostMeal(episode)) return (postMealCount - 1 + priorCount) / totalCount / timeFraction;
    return (1 - (postMealCount + priorCount) / totalCount) / (1 - timeFraction);
  };
}

/** Estimates the density over the hours of a day: a kernel estimate, shrunk to sleep and meals. */
function fitTimeOfDayDensity(episodes: Episode[], timeline: Timeline): Estimator {
  const estimatePostMealEffect = fitPostMealEffect(episodes, timeline);
  const histogram = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { at } of episodes) histogram[hourOfDay(at)]! += 1;
  const smoothedCounts = histogram.map((_, hour) => smoothHistogram(histogram, hour));
  const ownContribution = calculateDensity(TIME_OF_DAY_KERNEL, 0);

  return (episode) => {
    // The waking hour is a rough estimate, so the hour before it counts as awake.
    const isAsleep = getHoursSinceWaking(episode.at, timeline.wakingHour) < -1;
    const sleepEffect = isAsleep ? SLEEP_RATE_RATIO : 1;
    const priorDensity = (sleepEffect * estimatePostMealEffect(episode)) / EFFECTIVE_HOURS_PER_DAY;
    const otherCount = smoothedCounts[hourOfDay(episode.at)]! - ownContribution;
    const totalCount = episodes.length - 1 + PSEUDO_COUNTS.timeOfDay;
    return (otherCount + PSEUDO_COUNTS.timeOfDay * priorDensity) / totalCount;
  };
}

function smoothHistogram(histogram: number[], centreHour: number): number {
  const weightedCounts = histogram.map((count, hour) => {
    const difference = Math.abs(hour - centreHour);
    const circularDistance = Math.min(difference, HOURS_PER_DAY - difference);
    return count * calculateDensity(TIME_OF_DAY_KERNEL, circularDistance);
  });
  return sum(weightedCounts);
}

/** Estimates the rate over the surrounding five days, relative to the overall rate. */
function fitFlareEffect(episodes: Episode[], { periods }: Timeline): Estimator {
  const halfDay = HOURS_PER_DAY / 2;
  return ({ at }) => {
    const nearbyEpisodes = selectBetween(episodes, at, -FLARE_RADIUS_HOURS, FLARE_RADIUS_HOURS);
    // Periods are indexed by their start, so this selects those whose midpoint is in the radius.
    const nearbyDays = selectBetween(
      periods,
      at,
      -FLARE_RADIUS_HOURS - halfDay,
      FLARE_RADIUS_HOURS - halfDay
    );
    const expectedCount = ((episodes.length - 1) * nearbyDays.length) / periods.length;
    return (
      (nearbyEpisodes.length - 1 + PSEUDO_COUNTS.flare) / (expectedCount + PSEUDO_COUNTS.flare)
    );
  };
}

/** Estimates the episodes per hour at an episode's time, under the null hypothesis of no trigger. */
export function fitBaselineRate(episodes: Episode[], timeline: Timeline): Estimator {
  const episodesPerDay = episodes.length / timeline.periods.length;
  const estimateTimeOfDayDensity = fitTimeOfDayDensity(episodes, timeline);
  const estimateFlareEffect = fitFlareEffect(episodes, timeline);
  return (episode) =>
    episodesPerDay * estimateTimeOfDayDensity(episode) * estimateFlareEffect(episode);
}
