import { symptom } from '@tumwell/test/support/entries';
import {
  analyseEntries,
  analyseFood,
  createGarlicDiary,
  createLoggedDays,
  createMeals,
  createReactions,
  getTime,
  listDays,
} from '@tumwell/test/support/triggerDiaries';

import { selectByVerdict } from '../grouping';
import { isQuickReaction } from '../transit';

const ALL_DAYS = listDays(28);
const GARLIC_DAYS = [1, 4, 6, 11, 15, 16, 21, 25];
const BREAKFASTS = createMeals(ALL_DAYS, 8, ['oats']);
const GARLIC_MEALS = createMeals(GARLIC_DAYS, 19, ['garlic']);
const GARLIC_DIARY = [...BREAKFASTS, ...GARLIC_MEALS, ...createReactions(GARLIC_MEALS, 20)];

describe('the baseline comparison', () => {
  test('a food is low despite a ratio of 1 when the same symptom comes every day', async () => {
    const entries = [
      ...BREAKFASTS,
      ...GARLIC_MEALS,
      ...ALL_DAYS.map((day) => symptom(getTime(day, 15), 3)),
    ];
    expect(await analyseFood('Garlic', entries)).toMatchObject({
      ratio: 1,
      verdict: 'noLink',
      confidence: 'low',
    });
  });

  test('a daily food is not linked to a daily symptom', async () => {
    const entries = [...BREAKFASTS, ...createReactions(BREAKFASTS, 1)];
    expect(await analyseFood('Oats', entries)).toMatchObject({ verdict: 'noLink' });
  });

  test('a food eaten only during a flare does not stand out', async () => {
    const flareDays = [10, 11, 12, 13, 14, 15];
    const symptoms = flareDays.flatMap((day) =>
      [9, 14, 19].map((hour) => symptom(getTime(day, hour + (day % 4))))
    );
    const background = [2, 6, 20, 25].map((day) => symptom(getTime(day, 16)));
    const entries = [
      ...BREAKFASTS,
      ...createMeals([10, 11, 12, 13, 14], 12, ['rice']),
      ...symptoms,
      ...background,
    ];
    expect((await analyseFood('Rice', entries)).verdict).not.toBe('standsOut');
  });

  test('a food with a high ratio and weak evidence leans, at medium confidence', async () => {
    const meals = GARLIC_MEALS.slice(0, 5);
    const background = [10, 14, 19, 20, 23, 26].map((day) => symptom(getTime(day, 9 + (day % 12)), 6));
    const entries = [
      ...BREAKFASTS,
      ...meals,
      ...createReactions(meals.slice(0, 4), 20),
      ...background,
    ];
    expect(await analyseFood('Garlic', entries)).toMatchObject({
      ratio: 0.8,
      verdict: 'leans',
      confidence: 'medium',
    });
  });

  test('a diary with no symptoms links no food', async () => {
    expect(await analyseFood('Oats', BREAKFASTS)).toMatchObject({
      verdict: 'noLink',
      usualDelayHours: null,
    });
  });
});

describe('confounding', () => {
  test('a food mostly eaten with a trigger is low, and names that trigger', async () => {
    const sharedMeals = createMeals([2, 8, 13, 18, 23], 19, ['tomato', 'garlic']);
    const entries = [...GARLIC_DIARY, ...sharedMeals, ...createReactions(sharedMeals, 20)];
    const expected = { ratio: 1, verdict: 'noLink', confidence: 'low', explainedBy: 'Garlic' };
    expect(await analyseFood('Tomato', entries)).toMatchObject(expected);
  });

  test('of two foods that fit equally well, the high-FODMAP one stands out and the other leans', async () => {
    const { candidates } = await analyseEntries([
      ...GARLIC_DIARY,
      ...createMeals(GARLIC_DAYS, 19.5, ['egg']),
    ]);
    expect(candidates.slice(0, 2)).toMatchObject([
      { name: 'Garlic', verdict: 'standsOut' },
      { name: 'Egg', verdict: 'leans' },
    ]);
  });

  test('two independent triggers both stand out', async () => {
    const milkMeals = createMeals([2, 3, 8, 13, 14, 19, 23, 27], 10, ['milk']);
    const { candidates } = await analyseEntries([
      ...GARLIC_DIARY,
      ...milkMeals,
      ...createReactions(milkMeals, 2, 'gas'),
    ]);
    const names = selectByVerdict('standsOut', candidates).map(({ name }) => name);
    expect(names.sort()).toEqual(['Garlic', 'Milk']);
  });

  test('foods always eaten together are shown as one, with the high-FODMAP food first', async () => {
    const { candidates } = await analyseEntries(createGarlicDiary(['chicken', 'garlic']));
    const expected = [{ name: 'Garlic', alwaysWith: [{ name: 'Chicken' }] }];
    expect(selectByVerdict('standsOut', candidates)).toMatchObject(expected);
  });
});

describe('quick reactions', () => {
  const meals = createMeals([1, 4, 8, 11, 15, 21, 25], 10, ['milk']);
  const createDiary = (delayHours) => [
    ...createLoggedDays(28),
    ...meals,
    ...createReactions(meals, delayHours),
  ];

  test.each([
    [0.25, true],
    [5.5, true],
    [6, false],
  ])('a usual delay of %d h is a quick reaction: %s', async (delayHours, expected) => {
    expect(isQuickReaction(await analyseFood('Milk', createDiary(delayHours)))).toBe(expected);
  });

  test('a quick reaction keeps the transit-weighted ratio', async () => {
    expect(await analyseFood('Milk', createDiary(2))).toMatchObject({
      ratio: 0.3,
      confidence: 'low',
    });
  });
});
