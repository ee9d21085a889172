import { buildReading, buildSpan } from '@tumwell/test/support/healthReadings';

import { healthDaysOf } from '../healthDays';

test('sleep rows under two hours apart belong to the date of the final waking', () => {
  const healthDays = healthDaysOf([
    buildSpan('sleep', '2027-01-05T21:00', '2027-01-05T23:30'),
    buildSpan('sleep', '2027-01-06T01:29', '2027-01-06T06:29'),
  ]);
  expect(healthDays).toMatchObject([{ date: '2027-01-06', sleep: 450 }]);
});

test('sleep rows two hours apart are separate sleeps', () => {
  const healthDays = healthDaysOf([
    buildSpan('sleep', '2027-01-05T20:00', '2027-01-05T21:00'),
    buildSpan('sleep', '2027-01-05T23:00', '2027-01-06T06:00'),
  ]);
  expect(healthDays.map(({ sleep }) => sleep)).toEqual([60, 420]);
});

test('time in bed never fills a gap in time asleep', () => {
  const healthDays = healthDaysOf([
    buildSpan('sleep', '2027-01-05T00:00', '2027-01-05T07:00', 'asleep'),
    buildSpan('sleep', '2027-01-06T00:00', '2027-01-06T09:00', 'inBed'),
  ]);
  expect(healthDays).toMatchObject([{ date: '2027-01-05', sleep: 420 }]);
});

test('SDNN is never pooled with RMSSD', () => {
  const healthDays = healthDaysOf([
    buildReading('hrv', '2027-01-05T03:00', 45, 'sdnn'),
    buildReading('hrv', '2027-01-05T04:00', 30, 'rmssd'),
    buildReading('hrv', '2027-01-06T04:00', 32, 'rmssd'),
  ]);
  expect(healthDays.map(({ hrv }) => hrv)).toEqual([30, 32]);
});

test('resting heart rate is preferred to the average', () => {
  const healthDays = healthDaysOf([
    buildReading('hr', '2027-01-05T12:00', 78, 'average'),
    buildReading('hr', '2027-01-05T12:00', 59, 'resting'),
  ]);
  expect(healthDays).toMatchObject([{ hr: 59 }]);
});

test('a day with steps and no workout has 0 minutes of exercise', () => {
  const [day] = healthDaysOf([buildReading('steps', '2027-01-05T12:00', 3000)]);
  expect(day.exercise).toBe(0);
});

test('a measure without samples is null', () => {
  const [day] = healthDaysOf([buildReading('hrv', '2027-01-05T03:00', 45)]);
  expect(day).toMatchObject({ sleep: null, steps: null, exercise: null, hr: null });
});

test('the order of overlapping samples does not affect the result', () => {
  const samples = [
    buildSpan('sleep', '2027-01-05T23:00', '2027-01-06T06:00'),
    buildSpan('sleep', '2027-01-05T23:00', '2027-01-06T02:00'),
    buildSpan('sleep', '2027-01-06T05:00', '2027-01-06T07:00'),
  ];
  expect(healthDaysOf([...samples].reverse())).toEqual(healthDaysOf(samples));
});
