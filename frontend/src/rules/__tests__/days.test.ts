import fc from 'fast-check';

import { formatTime } from '@/utils/format';
import { at } from '@tumwell/test/support/entries';
import { fakeClock } from '@tumwell/test/support/fakes/clock';

import { calendarDateWithin, dayOf, daysIn, monthOf, shiftDay, splitRange } from '../days';
import { isoOf, momentSchema } from '../isoTime';
import { hoursBetween, minuteOfDay } from '../moments';
import { latestDayWith, momentAtOffset } from '../pickedTime';
import { streakOf } from '../streak';

test('a meal in Auckland keeps its date and clock time in Kathmandu', () => {
  const clock = fakeClock('2027-05-26T17:00:00Z', 'Pacific/Auckland');
  const eaten = clock.now();
  clock.moveTo('Asia/Kathmandu');
  expect(dayOf(clock.now(), 0)).toBe('2027-05-26');
  expect([dayOf(eaten, 0), formatTime(eaten)]).toEqual(['2027-05-27', '05:00']);
});

test('the clocks going back in New York keep the streak, and lengthen a delay', () => {
  const clock = fakeClock(undefined, 'America/New_York');
  const dates = ['2027-11-06', '2027-11-07', '2027-11-08'];
  const days = dates.map((date) => dayOf(clock.atLocalTime(date, 23 * 60 + 30), 0));
  expect(streakOf(days, '2027-11-08')).toBe(3);
  expect(
    hoursBetween(clock.atLocalTime(dates[0], 20 * 60), clock.atLocalTime(dates[1], 8 * 60))
  ).toBe(13);
});

test.each([
  ['2027-01-07T00:20', 23 * 60 + 30, 0, '2027-01-06'],
  ['2027-01-07T00:20', 20, 0, '2027-01-07'],
  ['2027-01-07T03:00', 2 * 60, 8, '2027-01-06'],
  ['2027-01-07T09:00', 2 * 60, 8, '2027-01-06'],
])('at %s, minute %i with days starting at %i was last on %s', (now, minutes, startHour, day) => {
  expect(latestDayWith(minutes, at(now), startHour)).toBe(day);
});

test.each([
  ['an empty today does not break it', ['05', '06'], 2],
  ['a missed day resets it', ['04', '05'], 0],
  ['it starts again after a gap', ['03', '04', '07'], 1],
  ['a day that has not come yet is left out', ['06', '07', '08'], 2],
])('streak: %s', (_, days, streak) => {
  expect(
    streakOf(
      days.map((day) => `2027-01-${day}`),
      '2027-01-07'
    )
  ).toBe(streak);
});

test('a month runs to its own last day', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthOf('2027-12-31')).toEqual({ from: '2027-12-01', to: '2027-12-31' });
});

describe('for any time', () => {
  const zone = fc.constantFrom(
    'Europe/London',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Pacific/Kiritimati'
  );
  const epochMs = fc.integer({ min: 27e6, max: 32e6 }).map((minutes) => minutes * 60_000);
  const moment = fc.tuple(zone, epochMs).map(([name, ms]) => fakeClock(undefined, name).at(ms));
  const startHour = fc.integer({ min: 0, max: 23 });
  const holds = (property) => fc.assert(property, { seed: 20270107, numRuns: 300 });

  test('its day is the local date, or the one before until the day starts', () =>
    holds(
      fc.property(zone, epochMs, startHour, (timeZone, ms, hour) => {
        const [date, time] = new Date(ms).toLocaleString('sv', { timeZone }).split(' ');
        const expected = parseInt(time) < hour ? shiftDay(date, -1) : date;
        expect(dayOf(fakeClock(undefined, timeZone).at(ms), hour)).toBe(expected);
      })
    ));

  test('picking its day and clock time gives it back, as does writing and reading it', () =>
    holds(
      fc.property(moment, startHour, (original, hour) => {
        const minutes = minuteOfDay(original);
        const date = calendarDateWithin(dayOf(original, hour), minutes, hour);
        expect(momentAtOffset(date, minutes, original.offsetMinutes)).toEqual(original);
        expect(momentSchema.parse(isoOf(original))).toEqual(original);
      })
    ));

  test('the streak is what counting back gives', () =>
    holds(
      fc.property(fc.subarray(daysIn({ from: '2026-12-28', to: '2027-01-07' })), (logged) => {
        const last = logged.includes('2027-01-07') ? '2027-01-07' : '2027-01-06';
        let counted = 0;
        while (logged.includes(shiftDay(last, -counted))) counted += 1;
        expect(streakOf(logged, '2027-01-07')).toBe(counted);
      })
    ));

  test('the pieces of a range hold each of its days once', () =>
    holds(
      fc.property(fc.nat(100), fc.integer({ min: 1, max: 40 }), (days, length) => {
        const range = { from: '2027-01-07', to: shiftDay('2027-01-07', days) };
        expect(splitRange(range, length).flatMap(daysIn)).toEqual(daysIn(range));
      })
    ));
});
