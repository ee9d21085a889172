import type { Meal } from '@/types/entries';
import type { MealOutcome } from '@/types/triggers';

import type { Episode } from './episodes';
import { MIN_EXPOSURES } from './limits';

const FOLLOWED_SHARE = 0.5;
const STRAY_SHARE = 0.25;
const DAYS_WITHOUT = 2;

/** Symptoms follow this food and are otherwise all but absent: plain enough to need no more days. */
export function isPlainCase(
  outcomes: MealOutcome[],
  strays: Episode[],
  otherDays: Meal[]
): boolean {
  const followed = outcomes.filter(({ symptoms }) => symptoms.length > 0).length;
  return (
    followed >= MIN_EXPOSURES &&
    followed >= FOLLOWED_SHARE * outcomes.filter(({ known }) => known).length &&
    strays.length <= STRAY_SHARE * followed &&
    otherDays.length >= DAYS_WITHOUT
  );
}
