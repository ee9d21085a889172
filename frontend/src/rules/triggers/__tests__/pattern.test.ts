import { describeTrigger } from '@/utils/describeTrigger';
import { symptom } from '@tumwell/test/support/entries';
import {
  analyseFood,
  createGarlicDiary,
  createLoggedDays,
  createMeals,
  createReactions,
  getTime,
} from '@tumwell/test/support/triggerDiaries';

const MEALS = createMeals([1, 4, 7, 10, 13], 19, ['garlic']);
const DIARY = [...createLoggedDays(16), ...MEALS, ...createReactions(MEALS.slice(0, 4), 20)];

test('the counts compare exposures with the same hours on other days', async () => {
  const garlic = await analyseFood('Garlic', [...DIARY, symptom(getTime(16, 15))]);
  expect(describeTrigger(garlic)).toBe(
    'Bloating followed about 20 h later: 4 of 5 times, against 1 in 10 usually.'
  );
});

test('an exposure followed by an unlogged day is censored', async () => {
  const garlic = await analyseFood('Garlic', [...MEALS, ...createReactions(MEALS.slice(0, 4), 20)]);
  expect(garlic.counts).toMatchObject({ followedCount: 4, observedCount: 4 });
});

test('an exposure whose reaction window is in the future is censored', async () => {
  const garlic = await analyseFood('Garlic', createGarlicDiary(), getTime(10, 9.5));
  expect(garlic.counts).toMatchObject({ followedCount: 4, observedCount: 4 });
});

test('linked symptom types are ordered by excess count, and omit a single occurrence', async () => {
  const gas = createReactions(MEALS.slice(0, 3), 20.5, 'gas');
  const nausea = createReactions(MEALS.slice(0, 1), 20.5, 'nausea');
  const garlic = await analyseFood('Garlic', [...DIARY, ...gas, ...nausea]);
  expect(garlic.linkedSymptomTypes).toEqual(['bloating', 'gas']);
});

test('a reaction due during sleep counts when it is logged on waking', async () => {
  const lunches = createMeals([1, 5, 9, 13], 12, ['garlic']);
  const dinners = createMeals([3, 7, 11, 15], 18, ['garlic']);
  const reactions = [...createReactions(lunches, 8), ...createReactions(dinners, 14)];
  const garlic = await analyseFood('Garlic', [
    ...createLoggedDays(20),
    ...lunches,
    ...dinners,
    ...reactions,
  ]);
  expect(garlic.counts).toMatchObject({ followedCount: 8, observedCount: 8 });
});
