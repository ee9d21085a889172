import { buildDiaryDays } from '@tumwell/test/support/diaryDays';

import { countDays, splitIntoPeriods } from '../periods';

const RANGE = { from: '2027-01-01', to: '2027-01-10' };

test('countDays includes both bounds', () => {
  expect(countDays(RANGE)).toBe(10);
});

test('periods are aligned to the end of the range', () => {
  expect(splitIntoPeriods(RANGE, [], 7)).toEqual([
    { from: '2027-01-01', to: '2027-01-03', days: [] },
    { from: '2027-01-04', to: '2027-01-10', days: [] },
  ]);
});

test('each day is assigned to the period that contains it', () => {
  const days = buildDiaryDays([], ['2027-01-03', '2027-01-04', '2027-01-10']);
  const periods = splitIntoPeriods(RANGE, days, 7);
  expect(periods.map((period) => period.days.map(({ day }) => day))).toEqual([
    ['2027-01-03'],
    ['2027-01-04', '2027-01-10'],
  ]);
});
