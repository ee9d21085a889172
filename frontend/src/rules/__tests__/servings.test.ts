import { findFoodByName } from '@tumwell/common/foods/table';

import { getQueryGrams } from '../servings';

test.each([
  ['200g rice', 'rice', 200],
  ['Milk 150 ML', 'milk', 150],
  ['1,5 g garlic', 'garlic', 1.5],
  ['3 eggs', 'egg', 165],
  ['2 cloves of garlic', 'garlic', 6],
  ['1 slice toast', 'wheat bread', 35],
  ['2 bananas', 'banana', 200],
])('the query "%s" sets %s to %d g', (query, name, expectedGrams) => {
  expect(getQueryGrams(query, findFoodByName(name)!.serving)).toBe(expectedGrams);
});

test.each([
  ['rice', 'rice'],
  ['2% milk', 'milk'],
  ['7 grain bread', 'wheat bread'],
  ['2 slices apple', 'apple'],
  ['99999g rice', 'rice'],
])('the query "%s" leaves %s at its usual serving', (query, name) => {
  const { serving } = findFoodByName(name)!;
  expect(getQueryGrams(query, serving)).toBe(serving.grams);
});
