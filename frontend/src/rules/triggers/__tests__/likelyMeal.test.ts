import { meal, symptom } from '@tumwell/test/support/entries';
import { analyseEntries, createGarlicDiary, getTime } from '@tumwell/test/support/triggerDiaries';

import { findLikelyMeal } from '../likelyMeal';

const MEALS = [
  meal(getTime(20, 14), ['rice'], 'Late lunch'),
  meal(getTime(20, 19), ['garlic'], 'Garlic dinner'),
  meal(getTime(21, 13), ['rice'], 'Latest meal'),
];

async function findLink(entry) {
  return findLikelyMeal(entry, MEALS, await analyseEntries(createGarlicDiary()));
}

test('a symptom is linked to the meal with its suspect, not to the latest meal', async () => {
  const expected = { meal: { name: 'Garlic dinner' }, delayHours: 20, suspect: { name: 'Garlic' } };
  expect(await findLink(symptom(getTime(21, 15)))).toMatchObject(expected);
});

test('a symptom of an unlinked type falls back to the meal nearest the transit time', async () => {
  const expected = { meal: { name: 'Late lunch' }, suspect: null };
  expect(await findLink(symptom(getTime(21, 15), 5, 'fatigue'))).toMatchObject(expected);
});

test('a symptom outside the reaction window names no suspect', async () => {
  expect(await findLink(symptom(getTime(22, 15)))).toMatchObject({ suspect: null });
});

test('a symptom with no meal in the previous 48 h has no link', async () => {
  expect(await findLink(symptom(getTime(23, 13.5)))).toBeNull();
});
