import { at, meal } from '@tumwell/test/support/entries';
import { createMeals, groupEntries, listDays } from '@tumwell/test/support/triggerDiaries';

import { buildTimeline } from '../timeline';

const NOW = at('2026-10-08T12:00');

function getDurations(entries) {
  return buildTimeline(groupEntries(entries), NOW, 0).periods.map(
    ({ durationHours }) => durationHours
  );
}

test('today is observed only up to now', () => {
  expect(getDurations([meal('2026-10-07T09:00'), meal('2026-10-08T09:00')])).toEqual([24, 12]);
});

test('eastward travel shortens the day before it', () => {
  expect(getDurations([meal('2026-10-01T09:00-07:00'), meal('2026-10-02T19:00+02:00')])).toEqual([
    15, 24,
  ]);
});

test.each([
  { mealHours: [13, 19], expected: 8 },
  { mealHours: [5.5, 12, 18], expected: 5 },
  { mealHours: [1, 6, 17.5], expected: 17 },
])('meals at hours $mealHours give a waking hour of $expected', ({ mealHours, expected }) => {
  const meals = mealHours.flatMap((hour) => createMeals(listDays(7), hour, ['rice']));
  expect(buildTimeline(groupEntries(meals), NOW, 0).wakingHour).toBe(expected);
});
