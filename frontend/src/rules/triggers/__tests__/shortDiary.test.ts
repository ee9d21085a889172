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

const EXPECTED_GARLIC = {
  name: 'Garlic',
  ratio: 0.8,
  exposures: 5,
  confidence: 'high',
  linkedSymptomTypes: ['bloating'],
  usualDelayHours: 20,
};

async function findLikelyTriggers(entries) {
  const { candidates } = await analyseEntries(entries);
  return candidates.filter(({ verdict }) => verdict === 'standsOut');
}

describe.each([
  { schedule: 'daily', garlicDays: [1, 2, 3, 4, 5], dayCount: 7 },
  { schedule: 'days apart', garlicDays: [1, 4, 7, 10, 13], dayCount: 15 },
])('check 5: garlic eaten $schedule is the only likely trigger', ({ garlicDays, dayCount }) => {
  const garlicMeals = createMeals(garlicDays, 19, ['garlic']);
  const reactions = createReactions(garlicMeals.slice(0, 4), 20);

  test('when it is the only food', async () => {
    const entries = [...createLoggedDays(dayCount), ...garlicMeals, ...reactions];
    expect(await findLikelyTriggers(entries)).toMatchObject([EXPECTED_GARLIC]);
  });

  test('when rice is in the same meal and is eaten every day', async () => {
    const otherDays = listDays(dayCount).filter((day) => !garlicDays.includes(day));
    const meals = [
      ...createMeals(garlicDays, 19, ['rice', 'garlic']),
      ...createMeals(otherDays, 19, ['rice']),
    ];
    expect(await findLikelyTriggers([...meals, ...reactions])).toMatchObject([EXPECTED_GARLIC]);
  });

  test('when rice is eaten every day, 2 h before the symptoms', async () => {
    const entries = [
      ...createMeals(listDays(dayCount), 13, ['rice']),
      ...garlicMeals,
      ...reactions,
    ];
    expect(await findLikelyTriggers(entries)).toMatchObject([EXPECTED_GARLIC]);
  });
});

test('check 5: garlic stands out when only its days and the symptoms’ days are logged', async () => {
  const meals = createMeals([1, 4, 7, 10, 13], 19, ['garlic']);
  const entries = [...meals, ...createReactions(meals.slice(0, 4), 20)];
  expect(await findLikelyTriggers(entries)).toMatchObject([EXPECTED_GARLIC]);
});

test('three exposures stand out at medium confidence', async () => {
  const meals = createMeals([1, 3, 5], 19, ['garlic']);
  const entries = [...createLoggedDays(7), ...meals, ...createReactions(meals, 20)];
  expect(await analyseFood('Garlic', entries)).toMatchObject({
    verdict: 'standsOut',
    confidence: 'medium',
  });
});

test('one unrelated symptom does not stop a food standing out', async () => {
  const entries = [...createGarlicDiary(), symptom(getTime(1, 10), 3, 'fatigue')];
  expect(await findLikelyTriggers(entries)).toMatchObject([EXPECTED_GARLIC]);
});

test('a food stands out when the only symptoms follow it at irregular delays', async () => {
  const meals = createMeals([1, 6, 11, 16], 12, ['garlic']);
  const reactions = [3, 10, 28, 46].flatMap((delayHours, index) =>
    createReactions([meals[index]], delayHours)
  );
  const entries = [...createLoggedDays(20), ...meals, ...reactions];
  expect(await analyseFood('Garlic', entries)).toMatchObject({ verdict: 'standsOut' });
});

test('a single symptom links no food', async () => {
  const meals = createMeals([1, 3, 5], 19, ['garlic']);
  const entries = [...createLoggedDays(30), ...meals, ...createReactions(meals.slice(0, 1), 2)];
  expect(await analyseFood('Garlic', entries)).toMatchObject({ verdict: 'noLink' });
});

test('a food eaten on most days does not stand out for a symptom that comes every day', async () => {
  const symptoms = listDays(10).map((day) => symptom(getTime(day, 11)));
  const entries = [...createMeals([1, 2, 3, 5, 6, 7, 9, 10], 9, ['oats']), ...symptoms];
  expect(await findLikelyTriggers(entries)).toEqual([]);
});
