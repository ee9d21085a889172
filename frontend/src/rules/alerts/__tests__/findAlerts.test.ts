import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { stool, symptom } from '@tumwell/test/support/entries';

import { findAlerts } from '../findAlerts';

const RANGE = { from: '2027-01-01', to: '2027-01-14' };

function findAlertKinds(entry) {
  return findAlerts(RANGE, buildDiaryDays([entry])).map((alert) => alert.kind);
}

test('blood in a stool raises an alert', () => {
  expect(findAlertKinds(stool('2027-01-05T09:00', 4, { blood: true }))).toEqual(['blood']);
});

test('mucus in a stool raises an alert', () => {
  expect(findAlertKinds(stool('2027-01-05T09:00', 4, { mucus: true }))).toEqual(['mucus']);
});

test.each([
  [9, []],
  [10, ['worstSeverity']],
])('a symptom of severity %i raises %j', (severity, expected) => {
  expect(findAlertKinds(symptom('2027-01-05T09:00', severity))).toEqual(expected);
});

test.each([
  ['23:59', []],
  ['00:00', ['nightSymptom']],
  ['05:59', ['nightSymptom']],
  ['06:00', []],
])('a symptom at %s raises %j', (time, expected) => {
  expect(findAlertKinds(symptom(`2027-01-05T${time}`))).toEqual(expected);
});

test('night is determined by the local time of the entry', () => {
  expect(findAlertKinds(symptom('2027-01-05T03:00+13:00'))).toEqual(['nightSymptom']);
});

test.each([
  [5, '03:00', []],
  [6, '03:00', ['nightDiarrhoea']],
  [7, '09:00', []],
])('a stool of type %i at %s raises %j', (bristol, time, expected) => {
  expect(findAlertKinds(stool(`2027-01-05T${time}`, bristol))).toEqual(expected);
});

test('entries of one day merge into one dated alert with a count', () => {
  const days = buildDiaryDays([symptom('2027-01-05T09:00', 10), symptom('2027-01-05T19:00', 10)]);
  expect(findAlerts(RANGE, days)).toEqual([
    { kind: 'worstSeverity', from: '2027-01-05', to: '2027-01-05', count: 2 },
  ]);
});
