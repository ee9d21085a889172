import { test } from '../support/browserTest';
import { shoot } from '../support/shoot';
import {
  createGarlicDiary,
  createLoggedDays,
  createMeals,
  createReactions,
  getTime,
  listDays,
} from '../support/triggerDiaries';

const switches = { premium: 'premium' };

test('triggers in the sample diary', async ({ phone }) => {
  await phone.openSample({ switches });
  await phone.tap('Insights');
  await phone.sees('Likely triggers');
  await shoot(phone, 'triggers');
  await phone.tap('Garlic');
  await phone.sees(/h later ·/);
  await shoot(phone, 'trigger-detail');
  await phone.tap('Back', 'No clear link', 'Carrot');
  await phone.sees('Each meal');
  await shoot(phone, 'trigger-detail-no-link');
});

test('triggers for a free user', async ({ phone }) => {
  await phone.openSample({ switches: { premium: 'free' } });
  await phone.tap('Insights');
  await shoot(phone, 'triggers-locked');
});

test('triggers during calibration', async ({ phone }) => {
  await phone.open({ entries: createLoggedDays(4) });
  await phone.tap('Insights');
  await shoot(phone, 'triggers-calibrating-free');
  await phone.setSwitches(switches);
  await phone.sees('Your transit time');
  await shoot(phone, 'triggers-calibrating');
});

test('triggers with no finding', async ({ phone }) => {
  await phone.open({ switches, entries: createMeals(listDays(8), 13, ['rice', 'salmon']) });
  await phone.tap('Insights');
  await phone.sees('Nothing stands out yet');
  await shoot(phone, 'triggers-none');
});

test('a quick reaction to foods that are always eaten together', async ({ phone }) => {
  const breakfasts = createMeals(
    [1, 2, 5, 8, 9, 13, 16, 19],
    9,
    ['wheat bread', 'lactose-free milk', 'coffee'],
    'Second breakfast at the café by the station'
  );
  const snacks = createMeals([3, 6, 11, 17], 16, ['apple'], 'Snack');
  const entries = [
    ...createLoggedDays(21),
    ...breakfasts,
    ...snacks,
    ...createReactions(breakfasts.slice(1), 0.75, 'diarrhoea urgency'),
    ...createReactions(snacks.slice(2), 20, 'gas', 3),
  ];
  await phone.open({ switches, entries, settings: { conditions: ['coeliac'] } });
  await phone.tap('Insights');
  await phone.sees('Quick reaction');
  await shoot(phone, 'triggers-grouped');
  await phone.tap(/Quick reaction/);
  await phone.sees(/min later ·/);
  await shoot(phone, 'trigger-detail-grouped');
});

test('the likely meal of a symptom', async ({ phone }) => {
  await phone.open({ switches, entries: createGarlicDiary(), now: getTime(8, 18) });
  await phone.tap('Bloating');
  await phone.text('at about this delay').scrollIntoViewIfNeeded();
  await shoot(phone, 'symptom-likely-meal');
});
