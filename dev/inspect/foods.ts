import { readFile } from 'node:fs/promises';

import { rateResult } from '@/rules/foodResults';
import type { FodmapGroup, FodmapLevel } from '@tumwell/common/fodmap';
import { getFoodOrDish } from '@tumwell/common/foods/results';
import { createFoodSearch } from '@tumwell/common/foods/search';
import { DISHES, FOODS } from '@tumwell/common/foods/table';

interface InspectedResult {
  name: string;
  level: FodmapLevel;
  groups: FodmapGroup[];
}

const RESULT_COUNT = 5;
const foodSearch = createFoodSearch({ foods: FOODS, dishes: DISHES });
const foodsById = new Map(FOODS.map((food) => [food.id, food]));

/** Returns the first results that a fresh install shows for `query`, rated at the usual serving. */
export function inspectQuery(query: string): InspectedResult[] {
  return foodSearch
    .search(query)
    .slice(0, RESULT_COUNT)
    .map((result) => ({
      name: getFoodOrDish(result).name,
      kind: result.kind,
      ...rateResult(result, (id) => foodsById.get(id)),
    }));
}

/** Yields one record for each line of each file, blank lines included. */
export async function* inspectFoods(paths: string[]): AsyncIterable<unknown> {
  for (const path of paths) {
    const lines = (await readFile(path, 'utf8')).replace(/^\uFEFF/, '').split(/\r\n|\r|\n/);
    if (lines.at(-1) === '') lines.pop();
    for (const query of lines) yield { query, results: inspectQuery(query) };
  }
}
