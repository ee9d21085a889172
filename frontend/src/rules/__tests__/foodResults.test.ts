import { createDishResult, createFoodResult, getFoodOrDish } from '@tumwell/common/foods/results';
import { DISHES, FOODS } from '@tumwell/common/foods/table';

import { filterResults, findSwaps, rateResult } from '../foodResults';

function getFood(id: string) {
  return FOODS.find((food) => food.id === id)!;
}

function rateDish(id: string) {
  return rateResult(createDishResult(DISHES.find((dish) => dish.id === id)!), getFood);
}

test('a dish has the level of its highest ingredient', () => {
  expect(rateDish('marinara-sauce').level).toBe('high');
});

test('a dish omits the groups of ingredients that are low at their amount', () => {
  expect(rateDish('tea-with-milk').groups).toEqual([]);
});

test('a dish inherits the gluten tag from an ingredient', () => {
  expect(rateDish('lasagne').tags).toContain('gluten');
});

test.each([
  ['lactose', ['milk']],
  ['low', ['rice']],
] as const)('the %s filter keeps only %j', (filter, expectedIds) => {
  const results = ['milk', 'rice', 'garlic', 'jackfruit'].map(getFood).map(createFoodResult);
  const ids = filterResults(results, filter, getFood).map((result) => getFoodOrDish(result).id);
  expect(ids).toEqual(expectedIds);
});

test('a swap with gluten is offered without coeliac disease', () => {
  expect(findSwaps(getFood('cider'), getFood, ['ibs'])).toContain(getFood('lager'));
});

test('a swap with gluten is omitted with coeliac disease', () => {
  expect(findSwaps(getFood('cider'), getFood, ['coeliac'])).not.toContain(getFood('lager'));
});
