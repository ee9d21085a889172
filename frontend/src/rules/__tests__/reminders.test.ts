import { REMINDER_KINDS } from '@/types/settings';
import { supplement, symptom } from '@tumwell/test/support/entries';
import { fakeClock } from '@tumwell/test/support/fakes/clock';

import { clockTime } from '../clockTime';
import { planReminders } from '../reminders';

const timeZone = 'America/New_York';

function plan({
  now = '2027-01-07T15:00-05:00',
  kinds = [...REMINDER_KINDS],
  dayStartHour = 0,
  ...facts
} = {}) {
  const clock = fakeClock(now, timeZone);
  return planReminders({
    settings: { reminders: kinds, dayStartHour },
    now: clock.now(),
    atLocalTime: clock.atLocalTime,
    symptoms: [],
    supplements: [],
    isTodayLogged: false,
    ...facts,
  });
}

const evenings = (facts) =>
  plan({ ...facts, kinds: ['evening'] }).map(({ onceAtMs }) =>
    new Date(onceAtMs).toLocaleString('sv', { timeZone }).slice(5, 16)
  );
const symptomsAt = (...times) => times.map((time) => symptom(`2027-01-03T${time}`));

test.each([
  ['nothing is logged', { now: '2027-01-07T15:00-05:00' }, '01-07 20:00'],
  ['today is logged', { isTodayLogged: true }, '01-08 20:00'],
  ['it is just before midnight', { now: '2027-01-07T23:59-05:00' }, '01-08 20:00'],
  [
    'something is logged just after midnight',
    { now: '2027-01-08T00:01-05:00', isTodayLogged: true },
    '01-09 20:00',
  ],
  [
    'a night shift is logged after midnight',
    { now: '2027-01-08T02:00-05:00', isTodayLogged: true, dayStartHour: 8 },
    '01-08 20:00',
  ],
  ['the day starts after 20:00', { isTodayLogged: true, dayStartHour: 21 }, '01-08 20:00'],
])('the next evening reminder when %s', (_, facts, first) => {
  expect(evenings(facts)[0]).toBe(first);
});

test.each([
  ['2027-11-06T12:00-04:00', ['11-06 20:00', '11-07 20:00', '11-08 20:00']],
  ['2027-03-13T12:00-05:00', ['03-13 20:00', '03-14 20:00', '03-15 20:00']],
])('over the clock change after %s it comes once a day, at 20:00 local', (now, expected) => {
  expect(evenings({ now }).slice(0, 3)).toEqual(expected);
});

test('the check-in needs five symptoms, and comes an hour before the commonest hour', () => {
  const kinds = ['pattern'];
  const four = symptomsAt('14:10', '14:50', '14:30', '09:00');
  expect(plan({ kinds, symptoms: four })).toEqual([]);
  expect(plan({ kinds, symptoms: [...four, ...symptomsAt('21:00')] })).toEqual([
    { kind: 'pattern', dailyAtMinute: 13 * 60 },
  ]);
  expect(plan({ kinds, symptoms: symptomsAt(...Array(5).fill('00:20')) })).toEqual([
    { kind: 'pattern', dailyAtMinute: 23 * 60 },
  ]);
});

test('supplements due together share a reminder, and one with no time has none', () => {
  const supplements = ['08:00', undefined, '08:00'].map((reminderTime, index) =>
    supplement('2027-01-03T08:00', `Pill ${index}`, { reminderTime })
  );
  expect(plan({ kinds: ['supplement'], supplements })).toEqual([
    { kind: 'supplement', dailyAtMinute: 480, supplements: [supplements[0], supplements[2]] },
  ]);
});

test('the plan stays within 64, and still reaches more than a week ahead', () => {
  const supplements = Array.from({ length: 80 }, (_, index) =>
    supplement('2027-01-03T08:00', `Pill ${index}`, { reminderTime: clockTime(index * 10) })
  );
  const planned = plan({ supplements });
  expect(planned).toHaveLength(64);
  expect(planned.filter(({ kind }) => kind === 'evening').length).toBeGreaterThan(7);
});
