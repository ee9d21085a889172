import { item, meal } from '@tumwell/test/support/entries';

import { usualItems, usualMeals } from '../habits';

const newestFirst = [
  meal('2027-01-06T23:40', ['egg'], 'Night snack'),
  meal('2027-01-06T19:00', ['carrot'], 'Soup'),
  meal('2027-01-06T08:00', [item('oats', 35)], 'Porridge'),
  meal('2027-01-05T19:00', ['carrot', 'onion'], 'Soup'),
  meal('2027-01-05T08:00', [item('oats', 60)], 'Porridge'),
  meal('2027-01-04T19:00', ['onion', 'carrot'], 'soup'),
];

test.each([
  [7, 'Porridge'],
  [18, 'Soup'],
  [0, 'Night snack'],
])('at hour %i the first meal offered is %s', (hour, name) => {
  expect(usualMeals(newestFirst, hour)[0].name).toBe(name);
});

test('a name is offered once, with its usual recipe and not a one-off', () => {
  const offered = usualMeals(newestFirst, 19);
  expect(offered).toHaveLength(3);
  expect(offered[0].items.map(({ label }) => label)).toEqual(['Carrot', 'Onion']);
});

test('a recent food comes back at the amount last logged', () => {
  expect(usualItems(newestFirst, 8)[0]).toMatchObject({ label: 'Oats', grams: 35 });
});
