import { FOODS } from '@tumwell/common/foods/table';

import { describePortion, formatAmount } from '../portions';

test.each([
  [6, '1 clove', 3, '2 cloves'],
  [35, '2 slices', 70, '1 slice'],
  [125, '1 glass', 250, '½ glass'],
  [500, '1 glass', 250, '2 glasses'],
  [180, '½ medium', 60, '1½ medium'],
  [140, '1½ cups, cooked', 210, '1 cup, cooked'],
  [100, '1 glass', 250, 'about ⅓ glass'],
  [20, '1 glass', 250, 'under ¼ glass'],
  [11, '10 almonds', 12, '9 almonds'],
])('%d g of a serving of "%s" (%d g) is "%s"', (grams, label, servingGrams, expected) => {
  expect(describePortion({ label, grams: servingGrams }, grams)).toBe(expected);
});

test('every serving label in the table survives parsing and formatting', () => {
  const servings = FOODS.map((food) => food.serving);
  const labels = servings.map((serving) => describePortion(serving, serving.grams * 1.001));
  expect(labels).toEqual(servings.map((serving) => serving.label));
});

test('a drink is shown in millilitres', () => {
  expect(formatAmount({ label: '1 bottle', grams: 375 }, 375)).toBe('375\u00a0ml');
});
