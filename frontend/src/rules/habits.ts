import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Meal, MealItem } from '@/types/entries';

import { ingredientKey } from './mealItems';
import { minuteOfDay } from './moments';

// Entries come newest first throughout this file.

/** How many of the latest entries of a kind are enough to show a person's habits. */
export const HABIT_SAMPLE = 120;
const RECENCY_HALF_LIFE = 60;
const SAME_TIME_OF_DAY_HOURS = 2;
/** What a meal from another time of day still counts for. */
const OFF_HOURS_WEIGHT = 0.02;

/** The newest value of each key, heaviest first. */
function rank<Value>(weighted: { key: string; value: Value; weight: number }[]): Value[] {
  const totals = new Map<string, { value: Value; weight: number }>();
  for (const { key, value, weight } of weighted) {
    const total = totals.get(key) ?? { value, weight: 0 };
    totals.set(key, { value: total.value, weight: total.weight + weight });
  }
  return [...totals.values()].sort((a, b) => b.weight - a.weight).map(({ value }) => value);
}

const recency = (age: number): number => 0.5 ** (age / RECENCY_HALF_LIFE);

function mealWeight(meal: Meal, age: number, hour: number): number {
  const gap = Math.abs(minuteOfDay(meal.at) - (hour + 0.5) * minutesInHour);
  const hoursApart = Math.min(gap, minutesInDay - gap) / minutesInHour;
  return (
    recency(age) * (OFF_HOURS_WEIGHT + Math.exp(-((hoursApart / SAME_TIME_OF_DAY_HOURS) ** 2)))
  );
}

/** The meals most often eaten around this hour. Of meals that share a name, the usual recipe. */
export function usualMeals(meals: Meal[], hour: number): Meal[] {
  const nameOf = (meal: Meal): string => meal.name.toLowerCase();
  const recipes = rank(
    meals.map((meal, age) => ({
      key: [nameOf(meal), ...meal.items.map(ingredientKey).sort()].join('\n'),
      value: meal,
      weight: mealWeight(meal, age, hour),
    }))
  );
  const names = recipes.map(nameOf);
  return recipes.filter((meal, index) => names.indexOf(nameOf(meal)) === index);
}

/** The foods most often eaten around this hour, each at the amount last logged. */
export function usualItems(meals: Meal[], hour: number): MealItem[] {
  return rank(
    meals.flatMap((meal, age) => {
      const weight = mealWeight(meal, age, hour);
      return meal.items.map((item) => ({ key: ingredientKey(item), value: item, weight }));
    })
  );
}
