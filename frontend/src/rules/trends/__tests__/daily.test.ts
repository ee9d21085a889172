import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { meal, stool, symptom, water } from '@tumwell/test/support/entries';

import { calendarOf, DAILY, measureOn } from '../daily';

test('an unlogged day is a gap in the series', () => {
  const days = buildDiaryDays([water('2027-01-01T09:00', 2000), water('2027-01-03T09:00', 1000)]);
  const calendar = calendarOf({ from: '2027-01-01', to: '2027-01-03' }, days);
  expect(calendar.map((day) => measureOn(day, 'score'))).toEqual([100, null, 90]);
});

test.each(['symptomLoad', 'maxSeverity', 'highPortions', 'waterMl', 'mood', 'stress'])(
  '%s is null on a day that has only a stool',
  (measure) => {
    const [day] = buildDiaryDays([stool('2027-01-01T09:00')]);
    expect(DAILY[measure](day)).toBeNull();
  }
);

test('a day marked "no symptoms" has a load of 0', () => {
  const [day] = buildDiaryDays([], ['2027-01-01']);
  expect(DAILY.symptomLoad(day)).toBe(0);
});

test('a day of low-FODMAP meals has 0 high portions', () => {
  const [day] = buildDiaryDays([meal('2027-01-01T13:00', ['carrot'])]);
  expect(DAILY.highPortions(day)).toBe(0);
});

test('maxSeverity is the highest severity of the day', () => {
  const [day] = buildDiaryDays([symptom('2027-01-01T09:00', 7), symptom('2027-01-01T10:00', 2)]);
  expect(DAILY.maxSeverity(day)).toBe(7);
});
