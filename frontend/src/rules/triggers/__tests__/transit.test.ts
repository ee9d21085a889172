import { at } from '@tumwell/test/support/entries';
import {
  analyseEntries,
  analyseFood,
  createLoggedDays,
  createMeals,
  createReactions,
  listDays,
} from '@tumwell/test/support/triggerDiaries';

import { estimateTransit } from '../transit';

const NOW = at('2026-11-01T12:00');
const GARLIC_MEALS = createMeals([1, 5, 9, 13, 17], 19, ['garlic']);

describe('estimateTransit', () => {
  test('four lags leave the default of 24 h in a range of 6 to 72 h', () => {
    const expected = { meanHours: 24, lowHours: 6, highHours: 72, sampleCount: 4 };
    expect(estimateTransit([30, 30, 30, 30], NOW)).toMatchObject(expected);
  });

  test('five lags give their mean, plus and minus 12 h', () => {
    const expected = { meanHours: 22, lowHours: 10, highHours: 34, sampleCount: 5 };
    expect(estimateTransit([18, 19, 20, 21, 32], NOW)).toMatchObject(expected);
  });

  test('the range is clamped at 6 h', () => {
    expect(estimateTransit([10, 10, 10, 10, 10], NOW)).toMatchObject({
      lowHours: 6,
      highHours: 22,
    });
  });
});

describe('transit samples', () => {
  test.each([
    [4, 0],
    [5, 5],
  ])('five symptoms of severity %d give %d samples', async (severity, expected) => {
    const { transit } = await analyseEntries([
      ...GARLIC_MEALS,
      ...createReactions(GARLIC_MEALS, 20, 'pain', severity),
    ]);
    expect(transit.sampleCount).toBe(expected);
  });

  test.each([
    [5.9, 0],
    [6, 5],
    [48, 5],
    [48.1, 0],
  ])('five symptoms %d h after a meal give %d samples', async (delayHours, expected) => {
    const { transit } = await analyseEntries([
      ...GARLIC_MEALS,
      ...createReactions(GARLIC_MEALS, delayHours),
    ]);
    expect(transit.sampleCount).toBe(expected);
  });

  test('the lag is to the meal whose food recurs before symptoms, not to the latest meal', async () => {
    const { transit } = await analyseEntries([
      ...createMeals(listDays(20), 8, ['oats']),
      ...createMeals(listDays(20), 13, ['rice']),
      ...GARLIC_MEALS,
      ...createReactions(GARLIC_MEALS, 20),
    ]);
    expect(transit).toMatchObject({ meanHours: 20, lowHours: 8, highHours: 32 });
  });

  test('the learned range sets the weights of the ratio', async () => {
    // Each apple is 2 h before a symptom, which is outside the learned range of 8 to 32 h.
    const apples = createMeals([2, 6, 10], 13, ['apple']);
    const entries = [
      ...createLoggedDays(20),
      ...apples,
      ...GARLIC_MEALS,
      ...createReactions(GARLIC_MEALS, 20),
    ];
    expect(await analyseFood('Apple', entries)).toMatchObject({ ratio: 0.3 });
  });
});
