import { at, meal, symptom } from '@tumwell/test/support/entries';
import { fakeClock } from '@tumwell/test/support/fakes/clock';
import { fakeEntitlements } from '@tumwell/test/support/fakes/entitlements';
import { testPorts } from '@tumwell/test/support/testPorts';
import {
  createGarlicDiary,
  createMeals,
  getTime,
  listDays,
} from '@tumwell/test/support/triggerDiaries';

import { openCore } from '../core';
import { openPremiumStore } from '../premiumStore';
import { openTriggerStore } from '../triggerStore';

const FIFTH_REACTION = symptom(getTime(10, 15), 6);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openStores({ entries = createGarlicDiary(), isPremium = true } = {}) {
  const ports = testPorts({
    clock: fakeClock(getTime(11, 12)),
    entitlements: fakeEntitlements(isPremium),
  });
  const core = await openCore(ports);
  await core.diary.addRecords({ entries, noSymptomDays: [] });
  const triggers = await openTriggerStore(core, await openPremiumStore(core));
  await core.lifecycle.foreground.emit();
  const getFirstCandidate = async () => (await triggers.getAnalysis()).candidates[0];
  return { ...core, triggers, getFirstCandidate };
}

test.each([
  { isPremium: true, expected: 1 },
  { isPremium: false, expected: 0 },
])(
  'a save stores $expected candidates when isPremium is $isPremium',
  async ({ isPremium, expected }) => {
    const { db, diary } = await openStores({ isPremium });
    await diary.save(FIFTH_REACTION);
    await jest.advanceTimersByTimeAsync(1000);
    expect(await db.read((sql) => sql.all('SELECT * FROM trigger_candidates'))).toHaveLength(
      expected
    );
  }
);

test('an unchanged diary is not read again', async () => {
  const { diary, triggers } = await openStores();
  const readDays = jest.spyOn(diary, 'readDays');
  await Promise.all([triggers.getAnalysis(), triggers.getAnalysis()]);
  expect(readDays).toHaveBeenCalledTimes(1);
});

test('saving a symptom invalidates the cached analysis', async () => {
  const { diary, getFirstCandidate } = await openStores();
  await getFirstCandidate();
  await diary.save(FIFTH_REACTION);
  expect(await getFirstCandidate()).toMatchObject({ ratio: 1 });
});

test('deleting a symptom invalidates the cached analysis', async () => {
  const { diary, getFirstCandidate } = await openStores({
    entries: [...createGarlicDiary(), FIFTH_REACTION],
  });
  await getFirstCandidate();
  await diary.remove(FIFTH_REACTION);
  expect(await getFirstCandidate()).toMatchObject({ ratio: 0.8 });
});

test('a save during an analysis is included in its result', async () => {
  const { diary, getFirstCandidate } = await openStores();
  const { readDays } = diary;
  jest.spyOn(diary, 'readDays').mockImplementationOnce(async (range) => {
    const staleDays = await readDays(range);
    await diary.save(FIFTH_REACTION);
    return staleDays;
  });
  expect(await getFirstCandidate()).toMatchObject({ ratio: 1 });
});

test('a "no symptoms" tap counts as the seventh logged day', async () => {
  const { diary, getFirstCandidate } = await openStores({
    entries: createMeals(listDays(6), 19, ['garlic']),
  });
  await getFirstCandidate();
  await diary.markNoSymptoms('2026-10-07', true);
  expect(await getFirstCandidate()).toMatchObject({ name: 'Garlic' });
});

test('meal outcomes list every exposure, most recent first', async () => {
  const { triggers, getFirstCandidate } = await openStores();
  const outcomes = await triggers.readMealOutcomes(await getFirstCandidate());
  expect(outcomes.map(({ symptoms }) => symptoms.length)).toEqual([0, 1, 1, 1, 1]);
});

test('editing a 21:00 meal to 08:00 makes the delay of a 22:00 symptom 14 h', async () => {
  const dinner = meal(getTime(1, 21), ['garlic']);
  const bloating = symptom(getTime(1, 22));
  const { diary, triggers } = await openStores({ entries: [dinner, bloating] });
  await diary.save({ ...dinner, at: at(getTime(1, 8)) });
  expect(await triggers.readLikelyMeal(bloating)).toMatchObject({ delayHours: 14 });
});
