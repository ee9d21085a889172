import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { stool } from '@tumwell/test/support/entries';

import { findStoolRuns } from '../stoolRuns';

/** `typesByDate` maps a day of January 2027 to the Bristol type logged on it. */
function findRuns(typesByDate) {
  const entries = Object.entries(typesByDate).map(([date, bristol]) =>
    stool(`2027-01-${date.padStart(2, '0')}T09:00`, bristol)
  );
  return findStoolRuns(buildDiaryDays(entries));
}

test('three consecutive loose stools are a run', () => {
  expect(findRuns({ 1: 6, 2: 7, 3: 6 })).toEqual([
    { kind: 'looseRun', from: '2027-01-01', to: '2027-01-03', count: 3 },
  ]);
});

test('two loose stools are not a run', () => {
  expect(findRuns({ 1: 6, 2: 7 })).toEqual([]);
});

test('a formed stool ends a run', () => {
  expect(findRuns({ 1: 6, 2: 6, 3: 5, 4: 6 })).toEqual([]);
});

test('a day without a stool ends a loose run', () => {
  expect(findRuns({ 1: 6, 2: 6, 4: 6 })).toEqual([]);
});

test('hard stools up to four days apart are a run', () => {
  expect(findRuns({ 1: 1, 5: 2, 9: 1 })).toEqual([
    { kind: 'hardRun', from: '2027-01-01', to: '2027-01-09', count: 3 },
  ]);
});

test('an interval of five days ends a hard run', () => {
  expect(findRuns({ 1: 1, 2: 2, 7: 1 })).toEqual([]);
});

test('a long run is one alert', () => {
  expect(findRuns({ 1: 6, 2: 6, 3: 6, 4: 7, 5: 7, 6: 7 })).toMatchObject([{ count: 6 }]);
});

test('three formed stools on one day are not a run', () => {
  const entries = ['08:00', '12:00', '18:00'].map((time) => stool(`2027-01-01T${time}`, 4));
  expect(findStoolRuns(buildDiaryDays(entries))).toEqual([]);
});
