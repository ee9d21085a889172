import { getFoodLevel } from '../level';
import { createFood, type FoodRecord } from '../records';

function createTestFood(fields: Partial<FoodRecord> = {}) {
  return createFood(
    { id: 'test', name: 'Test', serving: { label: '1 cup', grams: 100 }, ...fields },
    'fruit'
  );
}

test.each([
  [20, 'low'],
  [20.1, 'moderate'],
  [79.9, 'moderate'],
  [80, 'high'],
])('with thresholds of 20 g and 80 g, %d g is %s', (grams, expectedLevel) => {
  const food = createTestFood({ groups: ['polyols'], lowMaxGrams: 20, highMinGrams: 80 });
  expect(getFoodLevel(food, grams)).toBe(expectedLevel);
});

test('a food with no FODMAP group is low at any amount', () => {
  expect(getFoodLevel(createTestFood(), 5000)).toBe('low');
});

test('an untested food is unknown, never low', () => {
  expect(getFoodLevel(createTestFood({ isUntested: true }), 1)).toBe('unknown');
});
