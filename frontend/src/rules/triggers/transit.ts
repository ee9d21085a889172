import { mean } from 'simple-statistics';

import { hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { Moment } from '@/types/time';
import type { TransitProfile, TriggerCandidate } from '@/types/triggers';

import { nearestTo } from './likelyMeal';
import { soonBefore } from './soonAfter';

export const DEFAULT_TRANSIT = { meanHours: 24, lowHours: 6, highHours: 72 } as const;
export const TRANSIT_SAMPLES = 5;
export const TRANSIT_SEVERITY = 5;
const RANGE_HOURS = 12;

interface Recurring extends Pick<TriggerCandidate, 'usualDelayHours'> {
  meals: Meal[];
}

export function isLearned({ sampleCount }: Pick<TransitProfile, 'sampleCount'>): boolean {
  return sampleCount >= TRANSIT_SAMPLES;
}

/** It comes sooner than any transit, so a confidence that is based on transit would undersell it. */
export function isQuickReaction({ verdict, usualDelayHours }: TriggerCandidate): boolean {
  return verdict === 'standsOut' && (usualDelayHours ?? Infinity) < DEFAULT_TRANSIT.lowHours;
}

/**
 * The lag from each strong symptom back to the meal, 6 to 48 hours before it, whose food best recurs
 * before symptoms. `foods` are in that order, best first.
 */
export function transitSamples(symptoms: Symptom[], meals: Meal[], foods: Recurring[]): number[] {
  const ranks = new Map<Meal, number>();
  foods.forEach((food, rank) => {
    for (const meal of food.meals) if (!ranks.has(meal)) ranks.set(meal, rank);
  });
  const rankOf = (meal: Meal): number => ranks.get(meal) ?? foods.length;

  return symptoms
    .filter(({ severity }) => severity >= TRANSIT_SEVERITY)
    .flatMap((symptom) => {
      const earlier = soonBefore(symptom.at, meals).filter(
        (meal) => hoursBetween(meal.at, symptom.at) >= DEFAULT_TRANSIT.lowHours
      );
      const best = Math.min(...earlier.map(rankOf));
      const usualHours = foods[best]?.usualDelayHours ?? DEFAULT_TRANSIT.meanHours;
      const holding = earlier.filter((meal) => rankOf(meal) === best);
      return nearestTo(usualHours, symptom, holding)?.delayHours ?? [];
    });
}

export function transitOf(samples: number[], updatedAt: Moment): TransitProfile {
  const profile = { ...DEFAULT_TRANSIT, sampleCount: samples.length, updatedAt };
  if (!isLearned(profile)) return profile;
  const meanHours = mean(samples);
  return {
    ...profile,
    meanHours,
    lowHours: Math.max(DEFAULT_TRANSIT.lowHours, meanHours - RANGE_HOURS),
    highHours: Math.min(DEFAULT_TRANSIT.highHours, meanHours + RANGE_HOURS),
  };
}
