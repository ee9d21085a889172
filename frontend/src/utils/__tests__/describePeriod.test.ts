import { describePeakTime, formatShare } from '../describePeriod';

test('a nonzero share is never formatted as 0%', () => {
  expect(formatShare(1, 1000)).toBe('<1%');
});

test.each([
  [{ morning: 1, evening: 3 }, 'Most often in the evening'],
  [{ morning: 3, evening: 3 }, null],
  [{ morning: 0, evening: 2 }, null],
])('the peak time of %j is %j', (counts, expected) => {
  const byTimeOfDay = { night: 0, afternoon: 0, ...counts };
  expect(describePeakTime({ byTimeOfDay })).toBe(expected);
});
