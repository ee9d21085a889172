import { expect, test } from '../support/browserTest';
import { stool, symptom, water } from '../support/entries';
import type { Phone } from '../support/phone';

async function expectChart(phone: Phone, name: string) {
  await expect(phone.page.getByRole('img', { name })).toBeVisible();
}

test('each period compares its average score with the previous period', async ({ phone }) => {
  // The scores are 100, 90, 86 and 100, newest first.
  await phone.open({
    entries: [
      water('2027-01-01T09:00', 2000),
      water('2026-12-31T09:00', 1000),
      water('2026-12-08T09:00', 600),
      water('2026-10-09T09:00', 2000),
    ],
  });
  await phone.tap('Trends');
  await phone.sees('10 points', 'Up from 90 in the 7 days before');
  await phone.tap('30 days');
  await phone.sees('9 points', 'Up from 86 in the 30 days before');
  await phone.tap('90 days');
  await phone.sees('8 points', 'Down from 100 in the 90 days before');
});

test('an unlogged day is a gap, and a well day is zero', async ({ phone }) => {
  await phone.open({ entries: [symptom('2027-01-04T09:00', 6)], noSymptomDays: ['2027-01-06'] });
  await phone.tap('Trends');
  await expectChart(phone, 'Mon 6, Tue not logged, Wed 0');
});

test('the 90-day charts average each week', async ({ phone }) => {
  await phone.open({ entries: [water('2027-01-04T09:00', 2000), water('2027-01-05T09:00', 1000)] });
  await phone.tap('Trends', '90 days');
  await expectChart(phone, 'Water in ml over 1 week: lowest 1,500');
});

test('the score part with the highest penalty is named', async ({ phone }) => {
  await phone.open({ entries: [water('2027-01-06T09:00', 2000), stool('2027-01-06T10:00', 7)] });
  await phone.tap('Trends');
  await phone.sees('Hard or soft stools, at 10 points a day.');
});

test('with the day starting at 08:00, the chart puts water at 02:00 on the previous day', async ({
  phone,
}) => {
  await phone.open({
    settings: { dayStartHour: 8 },
    entries: [water('2027-01-04T23:00', 500), water('2027-01-05T02:00', 500)],
  });
  await phone.tap('Trends');
  await expectChart(phone, 'Mon 1,000, Tue not logged');
});

test('the first entry replaces the empty state with charts', async ({ phone }) => {
  await phone.open();
  await phone.tap('Trends');
  await phone.sees('Your trends start today');
  await phone.tap('Today', /250 ml/, 'Trends');
  await expectChart(phone, 'Thu 250');
});
