import { shiftDay } from '@/rules/days';
import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { symptom } from '@tumwell/test/support/entries';

import { findWorseningWeeks } from '../worseningWeeks';

const RANGE = { from: '2027-01-01', to: '2027-01-21' };

function createWeek(firstDay, severity, dayCount = 7) {
  return Array.from({ length: dayCount }, (_, index) =>
    symptom(`${shiftDay(firstDay, index)}T12:00`, severity)
  );
}

function findInWeeks(...weeks) {
  return findWorseningWeeks(RANGE, buildDiaryDays(weeks.flat()));
}

test('a load of 1.5 times and 3 points above the previous week raises an alert', () => {
  expect(findInWeeks(createWeek('2027-01-08', 6), createWeek('2027-01-15', 9))).toEqual([
    { kind: 'worseningWeek', from: '2027-01-15', to: '2027-01-21', load: 9, loadBefore: 6 },
  ]);
});

test('an increase under 3 points raises no alert', () => {
  expect(findInWeeks(createWeek('2027-01-08', 1), createWeek('2027-01-15', 3))).toEqual([]);
});

test('an increase under a factor of 1.5 raises no alert', () => {
  expect(findInWeeks(createWeek('2027-01-08', 7), createWeek('2027-01-15', 10))).toEqual([]);
});

test('a week with fewer than 4 known days is not a baseline', () => {
  expect(findInWeeks(createWeek('2027-01-08', 1, 3), createWeek('2027-01-15', 9))).toEqual([]);
});

test('weeks separated by an unlogged week are not compared', () => {
  expect(findInWeeks(createWeek('2027-01-01', 1), createWeek('2027-01-15', 9))).toEqual([]);
});

test('days marked "no symptoms" count as a load of 0', () => {
  const wellDays = ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
  const days = buildDiaryDays(createWeek('2027-01-15', 3), wellDays);
  expect(findWorseningWeeks(RANGE, days)).toMatchObject([{ load: 3, loadBefore: 0 }]);
});
