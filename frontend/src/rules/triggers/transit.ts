import { mean } from 'simple-statistics';

import type { Meal } from '@/types/entries';
import type { Moment } from '@/types/time';
import type { TransitProfile, TriggerCandidate } from '@/types/triggers';

import { findNearestMeal } from './likelyMeal';
import { LOOK_BACK_HOURS } from './limits';
import type { Timeline } from './timeline';
import { selectBetween } from './timeSearch';

export const DEFAULT_TRANSIT = { meanHours: 24, lowHours: 6, highHours: 72 } as const;
export const MIN_TRANSIT_SAMPLES = 5;
export const MIN_TRANSIT_SEVERITY = 5;
const RANGE_MARGIN_HOURS = 12;

interface RankedFood extends Pick<TriggerCandidate, 'usualDelayHours'> {
  exposures: Meal[];
}

export function isLearned({ sampleCount }: Pick<TransitProfile, 'sampleCount'>): boolean {
  return sampleCount >= MIN_TRANSIT_SAMPLES;
}

/** A delay below every transit range always has weight 0.3, so its ratio understates the link. */
export function isQuickReaction({ verdict, usualDelayHours }: TriggerCandidate): boolean {
  return (
    verdict === 'standsOut' &&
    usualDelayHours !== null &&
    usualDelayHours < DEFAULT_TRANSIT.lowHours
  );
}

/**
 * Returns, for each symptom of severity 5 or more, the lag to the meal 6 to 48 hours before it that
 * contains the highest-ranked of `rankedFoods`.
 */
export function collectTransitLags(
  { meals, symptoms }: Timeline,
  rankedFoods: RankedFood[]
): number[] {
  const ranks = new Map<Meal, number>();
  for (const [rank, { exposures }] of rankedFoods.entries()) {
    for (const meal of exposures) if (!ranks.has(meal)) ranks.set(meal, rank);
  }
  const getRank = (meal: Meal): number => ranks.get(meal) ?? rankedFoods.length;

  const lags: number[] = [];
  for (const symptom of symptoms.filter(({ severity }) => severity >= MIN_TRANSIT_SEVERITY)) {
    const earlierMeals = selectBetween(
      meals,
      symptom.at,
      -LOOK_BACK_HOURS,
      -DEFAULT_TRANSIT.lowHours
    );
    const bestRank = Math.min(...earlierMeals.map(getRank));
    const bestMeals = earlierMeals.filter((meal) => getRank(meal) === bestRank);
    const targetHours = rankedFoods[bestRank]?.usualDelayHours ?? DEFAULT_TRANSIT.meanHours;
    const link = findNearestMeal(bestMeals, symptom, targetHours);
    if (link) lags.push(link.delayHours);
  }
  return lags;
}

/** Returns `DEFAULT_TRANSIT` until there are `MIN_TRANSIT_SAMPLES` of `lags`. */
export function estimateTransit(lags: number[], updatedAt: Moment): TransitProfile {
  const profile = { ...DEFAULT_TRANSIT, sampleCount: lags.length, updatedAt };
  if (!isLearned(profile)) return profile;
  const meanHours = mean(lags);
  return {
    ...profile,
    meanHours,
    lowHours: Math.max(DEFAULT_TRANSIT.lowHours, meanHours - RANGE_MARGIN_HOURS),
    highHours: Math.min(DEFAULT_TRANSIT.highHours, meanHours + RANGE_MARGIN_HOURS),
  };
}
