import { meal, symptom } from '@tumwell/test/support/entries';
import {
  analyseEntries,
  analyseFood,
  createLoggedDays,
  createMeals,
  createReactions,
  listDays,
} from '@tumwell/test/support/triggerDiaries';

import { calculateRatio, getConfidence } from '../ratio';

const TRANSIT = { lowHours: 8, highHours: 32 };

describe('calculateRatio', () => {
  const singleMeal = createMeals([1], 19, ['garlic']);

  test.each([
    [-1, 0],
    [0, 0],
    [7.9, 0.3],
    [8, 1],
    [32, 1],
    [32.1, 0.3],
    [48, 0.3],
    [48.1, 0],
  ])('a symptom %d h after the meal has weight %d', (delayHours, expected) => {
    expect(calculateRatio(singleMeal, createReactions(singleMeal, delayHours), TRANSIT)).toBe(
      expected
    );
  });

  test('an exposure counts once, at its highest weight', () => {
    const symptoms = [2, 20, 21, 40].flatMap((delayHours) =>
      createReactions(singleMeal, delayHours)
    );
    expect(calculateRatio(singleMeal, symptoms, TRANSIT)).toBe(1);
  });

  test('the ratio is the sum of the weights over the exposure count', () => {
    const meals = createMeals([1, 4, 7, 10], 19, ['garlic']);
    const symptoms = [
      ...createReactions(meals.slice(0, 1), 20),
      ...createReactions(meals.slice(1, 2), 40),
    ];
    expect(calculateRatio(meals, symptoms, TRANSIT)).toBe(0.325);
  });

  test('a delay across a clock change is elapsed time', () => {
    const meals = [meal('2027-11-06T20:00-04:00', ['garlic'])];
    const symptoms = [symptom('2027-11-07T08:00-05:00')];
    expect(calculateRatio(meals, symptoms, { lowHours: 13, highHours: 13 })).toBe(1);
  });
});

describe('getConfidence', () => {
  test.each([
    [0.7, 5, 'high'],
    [0.69, 5, 'medium'],
    [1, 4, 'medium'],
    [0.5, 3, 'medium'],
    [0.49, 20, 'low'],
  ])(
    'ratio %d with %d exposures is %s for a food that stands out',
    (ratio, exposureCount, expected) => {
      expect(getConfidence(ratio, exposureCount, 'standsOut')).toBe(expected);
    }
  );

  test('a leaning food is at most medium', () => {
    expect(getConfidence(1, 20, 'leans')).toBe('medium');
  });

  test('a leaning verdict does not raise a low ratio', () => {
    expect(getConfidence(0.4, 20, 'leans')).toBe('low');
  });

  test('a food with no link is low at any ratio', () => {
    expect(getConfidence(1, 20, 'noLink')).toBe('low');
  });
});

describe('candidate selection', () => {
  const threeMeals = createMeals([1, 2, 3], 19, ['garlic']);

  test.each([
    [0, 0],
    [6, 0],
    [7, 1],
  ])('%d logged days give %d candidates', async (dayCount, expected) => {
    const { candidates } = await analyseEntries(createMeals(listDays(dayCount), 19, ['garlic']));
    expect(candidates).toHaveLength(expected);
  });

  test.each([
    [2, 0],
    [3, 1],
  ])('%d exposures give %d candidates', async (exposureCount, expected) => {
    const { candidates } = await analyseEntries([
      ...createLoggedDays(7),
      ...threeMeals.slice(0, exposureCount),
    ]);
    expect(candidates).toHaveLength(expected);
  });

  test('an ingredient listed twice in a meal is one exposure', async () => {
    const entries = [...createLoggedDays(7), ...createMeals([1, 2, 3], 19, ['garlic', 'garlic'])];
    expect(await analyseFood('Garlic', entries)).toMatchObject({ exposures: 3 });
  });

  test('only the last 180 logged days are analysed', async () => {
    const entries = createMeals(listDays(200), 19, ['rice']);
    expect(await analyseFood('Rice', entries)).toMatchObject({ exposures: 180 });
  });
});
