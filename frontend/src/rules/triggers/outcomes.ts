import { millisecondsInDay } from 'date-fns/constants';

import { hoursBetween } from '@/rules/moments';
import type { Meal, Symptom } from '@/types/entries';
import type { DelayRange, MealOutcome } from '@/types/triggers';

import { LOOK_BACK_HOURS } from './limits';
import { slotsBetween, tickOf, TICKS_AN_HOUR, type Timeline } from './timeline';

/** The symptoms that came at this delay after a meal. */
export function outcomeOf(meal: Meal, range: DelayRange, timeline: Timeline): MealOutcome {
  const eaten = tickOf(meal.at);
  const slots = slotsBetween(
    timeline,
    eaten + range.fromHours * TICKS_AN_HOUR,
    eaten + range.toHours * TICKS_AN_HOUR
  );
  const symptoms: Symptom[] = [];
  let logged = 0;
  for (const slot of slots) {
    if (!slot) continue;
    logged += 1;
    for (const symptom of slot.symptoms) {
      const delay = hoursBetween(meal.at, symptom.at);
      if (delay > 0 && delay <= LOOK_BACK_HOURS && !symptoms.includes(symptom))
        symptoms.push(symptom);
    }
  }
  return { meal, symptoms, known: symptoms.length > 0 || logged > slots.length / 2 };
}

/** A food's meals, moved in turn to the same time on each logged day that went without it. */
export function mealsMovedToOtherDays(meals: Meal[], days: number[], timeline: Timeline): Meal[] {
  const eaten = meals.map((meal) => ({ meal, day: timeline.get(tickOf(meal.at))?.day ?? 0 }));
  const daysWith = new Set(eaten.map(({ day }) => day));
  return days
    .filter((day) => !daysWith.has(day))
    .map((otherDay, turn) => {
      const { meal, day } = eaten[turn % eaten.length]!;
      const epochMs = meal.at.epochMs + (otherDay - day) * millisecondsInDay;
      return { ...meal, at: { ...meal.at, epochMs } };
    });
}
