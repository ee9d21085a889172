import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { meal, stool, symptom, water } from '@tumwell/test/support/entries';

import { calculateDailyMean, DAILY } from '../daily';

test('a daily mean excludes the days that lack the measure', () => {
  const days = buildDiaryDays([water('2027-01-01T09:00', 2000), stool('2027-01-02T09:00')]);
  expect(calculateDailyMean(days, 'waterMl')).toBe(2000);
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
