import { axisTop } from '../axis';

test.each([
  [[], 2],
  [[null, 0], 2],
  [[3], 4],
  [[11, null], 12],
  [[21], 30],
  [[2250], 3000],
])('the axis for %j ends at %i', (values, expected) => {
  expect(axisTop(values)).toBe(expected);
});
