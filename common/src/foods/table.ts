import type { Food } from './types';
import foods from '../../assets/foods.json';

export const FOODS = foods as Food[];

/** The table's food with exactly this name or alias, whatever its case. */
export function foodNamed(name: string): Food | undefined {
  const wanted = name.trim().toLowerCase();
  return FOODS.find((food) =>
    [food.name, ...food.aliases].some((known) => known.toLowerCase() === wanted)
  );
}
