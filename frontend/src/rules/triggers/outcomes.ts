import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { wallMs } from '@/rules/moments';
import type { Meal } from '@/types/entries';
import type { Moment } from '@/types/time';
import type {
  MealOutcome,
  ReactionWindow,
  TriggerCandidate,
  WindowOutcome,
} from '@/types/triggers';

import { hasIngredient } from './foodGroups';
import { getHoursSinceWaking } from './sleep';
import { getObservedIntervals, type Timeline } from './timeline';
import { selectBetween, selectFollowing } from './timeSearch';

/** A symptom that starts during sleep is logged up to this many hours after waking. */
const WAKING_REPORT_HOURS = 2;
const MAX_CONTROL_GAP_HOURS = 12;

function getWindowEndHours(origin: Moment, { toHours, wakingHour }: ReactionWindow): number {
  const end = { ...origin, epochMs: origin.epochMs + toHours * millisecondsInHour };
  return toHours + Math.max(0, WAKING_REPORT_HOURS - getHoursSinceWaking(end, wakingHour));
}

/** Returns the items that fall in `window` after `origin`. */
export function selectInWindow<Item extends { at: Moment }>(
  sortedItems: Item[],
  origin: Moment,
  window: ReactionWindow
): Item[] {
  const items = selectBetween(
    sortedItems,
    origin,
    window.fromHours,
    getWindowEndHours(origin, window)
  );
  return selectFollowing(items, origin);
}

export function getOutcome(at: Moment, window: ReactionWindow, timeline: Timeline): WindowOutcome {
  const symptoms = selectInWindow(timeline.symptoms, at, window);
  let observedHours = 0;
  for (const { fromHours, toHours } of getObservedIntervals(timeline, at)) {
    const overlapHours = Math.min(toHours, window.toHours) - Math.max(fromHours, window.fromHours);
    observedHours += Math.max(0, overlapHours);
  }
  const isMostlyObserved = observedHours > (window.toHours - window.fromHours) / 2;
  return { at, symptoms, isCensored: symptoms.length === 0 && !isMostlyObserved };
}

/** Returns each exposure of `candidate` with its linked symptoms, most recent first. */
export function listMealOutcomes(candidate: TriggerCandidate, timeline: Timeline): MealOutcome[] {
  const { ingredientId, reactionWindow, linkedSymptomTypes } = candidate;
  const exposures = timeline.meals.filter((meal) => hasIngredient(meal, ingredientId));
  return exposures.reverse().map((meal) => {
    const outcome = getOutcome(meal.at, reactionWindow, timeline);
    const symptoms = outcome.symptoms.filter(({ type }) => linkedSymptomTypes.includes(type));
    return { ...outcome, meal, symptoms };
  });
}

/**
 * Returns the control times of a case-crossover comparison: on each logged day, the clock time of
 * one of `exposures` (in rotation), unless the food was also eaten near that time.
 */
export function getControlTimes(
  exposures: Meal[],
  window: ReactionWindow,
  timeline: Timeline
): Moment[] {
  const gapHours = Math.min(MAX_CONTROL_GAP_HOURS, window.toHours - window.fromHours);
  return timeline.periods
    .map(({ at: dayStart }, index) => {
      const exposure = exposures[index % exposures.length]!;
      const differenceMs = wallMs(exposure.at) - wallMs(dayStart);
      const wholeDaysMs = Math.floor(differenceMs / millisecondsInDay) * millisecondsInDay;
      return { ...dayStart, epochMs: dayStart.epochMs + differenceMs - wholeDaysMs };
    })
    .filter((time) => selectBetween(exposures, time, -gapHours, gapHours).length === 0);
}
