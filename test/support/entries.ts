import { itemOf } from '@/rules/mealItems';
import type {
  Meal,
  MealItem,
  MoodStress,
  Stool,
  Supplement,
  Symptom,
  Water,
} from '@/types/entries';
import type { Moment } from '@/types/time';
import { findFoodByName } from '@tumwell/common/foods/table';

let made = 0;

/** "2027-01-07T08:00" is in UTC; "2027-01-07T08:00+13:00" keeps its offset. */
export function at(time: string): Moment {
  const [, wall, zone = 'Z'] = /^(.+?T[\d:.]+)(.+)?$/.exec(time)!;
  const epochMs = Date.parse(wall + zone);
  return { epochMs, offsetMinutes: (Date.parse(`${wall}Z`) - epochMs) / 60_000 };
}

const base = (time: string) => ({ id: `entry-${(made += 1)}`, at: at(time) });

/** A food from the table, at its usual serving unless grams are given. */
export function item(name: string, grams?: number): MealItem {
  const food = findFoodByName(name);
  if (!food) throw new Error(`No food is named ${name}`);
  return itemOf(food, grams);
}

export function meal(time: string, foods: (string | MealItem)[] = [], name = 'Meal'): Meal {
  const items = foods.map((food) => (typeof food === 'string' ? item(food) : food));
  return { kind: 'meal', ...base(time), name, items, source: 'manual' };
}

export function symptom(time: string, severity = 5, type: Symptom['type'] = 'bloating'): Symptom {
  return { kind: 'symptom', ...base(time), type, severity };
}

export function stool(time: string, bristol: Stool['bristol'] = 4, flags = {}): Stool {
  return { kind: 'stool', ...base(time), bristol, blood: false, mucus: false, ...flags };
}

export function water(time: string, ml = 250): Water {
  return { kind: 'water', ...base(time), ml };
}

export function supplement(time: string, name = 'Vitamin D', details = {}): Supplement {
  return { kind: 'supplement', ...base(time), name, dose: '25 µg', ...details };
}

export function mood(time: string, level = 3, stress = 3): MoodStress {
  return { kind: 'mood', ...base(time), mood: level, stress };
}
