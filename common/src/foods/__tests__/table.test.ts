import { createHash } from 'node:crypto';

import { FODMAP_GROUPS } from '../../fodmap';
import { getFoodLevel } from '../level';
import { nameKey } from '../nameKey';
import { DISHES, findFoodByName, FOODS, TABLE_CHECKSUM } from '../table';
import { type Food, FOOD_TAGS } from '../types';

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

function listFoodIds(predicate: (food: Food) => boolean) {
  return FOODS.filter(predicate).map((food) => food.id);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('TABLE_CHECKSUM matches the assets, so installed apps reseed after an edit', () => {
  const digest = createHash('sha256')
    .update(JSON.stringify([FOODS, DISHES]))
    .digest('hex');
  expect(TABLE_CHECKSUM).toBe(digest.slice(0, 12));
});

test.each([
  [300, 'foods', FOODS.filter((food) => !food.isAlcohol)],
  [50, 'dishes', DISHES],
  [25, 'alcoholic drinks', FOODS.filter((food) => food.isAlcohol)],
])('the table has at least %d %s', (minCount, _kind, records) => {
  expect(records.length).toBeGreaterThanOrEqual(minCount);
});

test('ids are unique across foods and dishes', () => {
  expect(findDuplicates([...FOODS, ...DISHES].map(({ id }) => id))).toEqual([]);
});

test('no name or alias belongs to two records', () => {
  const names = [...FOODS, ...DISHES].flatMap(({ name, aliases }) => [name, ...aliases]);
  expect(findDuplicates(names.map(nameKey))).toEqual([]);
});

test('the groups in use are exactly the five FODMAP groups', () => {
  expect(new Set(FOODS.flatMap((food) => food.groups))).toEqual(new Set(FODMAP_GROUPS));
});

test('the tags in use are exactly FOOD_TAGS', () => {
  expect(new Set(FOODS.flatMap((food) => food.tags))).toEqual(new Set(FOOD_TAGS));
});

test('a food with a group has 0 < lowMaxGrams < highMinGrams', () => {
  const hasInvalidThresholds = (food: Food) =>
    food.lowMaxGrams <= 0 || food.lowMaxGrams >= food.highMinGrams;
  expect(listFoodIds((food) => food.groups.length > 0 && hasInvalidThresholds(food))).toEqual([]);
});

test('a food that is moderate or high at its usual serving has a swap', () => {
  const needsSwap = (food: Food) => ['moderate', 'high'].includes(getFoodLevel(food));
  expect(listFoodIds((food) => needsSwap(food) && food.swaps.length === 0)).toEqual([]);
});

test('every swap is a food that is low at its usual serving', () => {
  const lowIds = new Set(listFoodIds((food) => getFoodLevel(food) === 'low'));
  expect(FOODS.flatMap((food) => food.swaps).filter((id) => !lowIds.has(id))).toEqual([]);
});

test('every dish ingredient is a food in the table', () => {
  const ingredients = DISHES.flatMap((dish) => dish.ingredients);
  expect(ingredients.filter(({ foodId }) => !foodsById.has(foodId))).toEqual([]);
});

test('every alcoholic drink has a strength and a gut impact', () => {
  expect(
    listFoodIds((food) => food.isAlcohol && (!food.alcoholNote || food.abv === undefined))
  ).toEqual([]);
});

test('nothing named gluten-free has a gluten ingredient', () => {
  const glutenIds = new Set(listFoodIds((food) => food.tags.includes('gluten')));
  const glutenRecords = [
    ...FOODS.filter((food) => glutenIds.has(food.id)),
    ...DISHES.filter((dish) => dish.ingredients.some(({ foodId }) => glutenIds.has(foodId))),
  ];
  const names = glutenRecords.flatMap(({ name, aliases }) => [name, ...aliases]);
  expect(names.filter((name) => /gluten.free/i.test(name))).toEqual([]);
});

test.each(['garlic', 'onion', 'milk', 'apple', 'honey', 'ripe banana', 'silken tofu', 'rum'])(
  'a usual serving of %s is high',
  (name) => {
    expect(getFoodLevel(findFoodByName(name)!)).toBe('high');
  }
);

test.each(['rice', 'garlic-infused oil', 'lactose-free milk', 'cheddar', 'banana', 'firm tofu'])(
  'a usual serving of %s is low',
  (name) => {
    expect(getFoodLevel(findFoodByName(name)!)).toBe('low');
  }
);

test.each(['spelt sourdough', 'wheat starch', 'soy sauce', 'oats', 'lager'])(
  '%s is tagged gluten although it is low in FODMAPs',
  (name) => {
    expect(findFoodByName(name)?.tags).toContain('gluten');
  }
);
