import { itemOf } from '@/rules/mealItems';
import { ownFood } from '@/rules/ownFoods';
import { findFoodByName, FOODS } from '@tumwell/common/foods/table';
import { meal } from '@tumwell/test/support/entries';

import { adjustOwnServing, portionsFor } from '../portions';

test('the portions are a quarter, a half and all of highMinGrams', () => {
  const food = { ...findFoodByName('milk'), highMinGrams: 240 };
  expect(portionsFor(food, [])).toEqual([60, 120, 240]);
});

test('a portion under 10 g keeps one decimal', () => {
  const food = { ...findFoodByName('garlic'), highMinGrams: 3 };
  expect(portionsFor(food, [])).toEqual([0.8, 1.5, 3]);
});

test('a food with no FODMAP group is tested up to its usual serving', () => {
  const food = { ...findFoodByName('egg'), serving: { label: '2 eggs', grams: 100 } };
  expect(portionsFor(food, [])).toEqual([25, 50, 100]);
});

test('an alcoholic drink is tested up to one serving', () => {
  const lager = findFoodByName('lager');
  expect(portionsFor(lager, [])[2]).toBe(lager.serving.grams);
});

test('an own food is tested up to its median amount in recent meals', () => {
  const food = ownFood('Ketjap');
  const meals = [10, 20, 90].map((grams) => meal('2027-01-07T12:00', [itemOf(food, grams)]));
  expect(portionsFor(food, meals)).toEqual([5, 10, 20]);
});

test('no portion is above the largest amount that a meal item can hold', () => {
  const food = ownFood('Broth');
  const meals = [meal('2027-01-07T12:00', [itemOf(food, 4000), itemOf(food, 4000)])];
  expect(portionsFor(food, meals)).toEqual([2000, 4000, 5000]);
});

test('no portion is below the smallest amount that a meal can hold', () => {
  const food = { ...findFoodByName('saffron'), serving: { label: '1 pinch', grams: 0.1 } };
  expect(portionsFor(food, [])).toEqual([0.1, 0.1, 0.1]);
});

test('every food in the table with a serving of 0.4 g or more has increasing portions', () => {
  const divisibleFoods = FOODS.filter((food) => food.serving.grams >= 0.4);
  const invalidFoods = divisibleFoods.filter((food) => {
    const [first, second, third] = portionsFor(food, []);
    return first >= second || second >= third;
  });
  expect(invalidFoods.map((food) => food.name)).toEqual([]);
});

test('the serving of an own food is adjusted to its full portion', () => {
  expect(adjustOwnServing(ownFood('Ketjap'), [5, 10, 20]).serving.grams).toBe(20);
});

test('the serving of a table food is not adjusted', () => {
  const milk = findFoodByName('milk');
  expect(adjustOwnServing(milk, [50, 100, 200])).toBe(milk);
});
