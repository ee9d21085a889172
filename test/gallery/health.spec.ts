import { test } from '../support/browserTest';
import { buildHealthScenario } from '../support/healthDiary';
import { shoot } from '../support/shoot';

test('Body and the measure pages with the sample diary', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('Body insights');
  await phone.sees('Clear link');
  await shoot(phone, 'body');
  await phone.tap('Sleep');
  await shoot(phone, 'measure-sleep');
  await phone.tap('3 months');
  await phone.text('Bolder columns').scrollIntoViewIfNeeded();
  await shoot(phone, 'measure-sleep-3-months');
  await phone.tap('Back', 'Resting heart rate', '6 weeks');
  await shoot(phone, 'measure-heart-rate');
  await phone.tap('Back', 'Steps');
  await shoot(phone, 'measure-steps');
});

test('Today after a short night', async ({ phone }) => {
  await phone.openSample();
  await phone.control('See the link').scrollIntoViewIfNeeded();
  await shoot(phone, 'today-short-night');
});

test('Body with too few days', async ({ phone }) => {
  await phone.openSample({ sampleDays: 9 });
  await phone.tap('Body insights');
  await phone.sees('more days to go');
  await shoot(phone, 'body-too-few-days');
  await phone.tap('Heart rate variability');
  await shoot(phone, 'measure-too-few-days');
});

test('Body with no link and a partial grant', async ({ phone }) => {
  await phone.open({ ...buildHealthScenario(30, () => 3), switches: { health: 'partial' } });
  await phone.tap('Body insights');
  await phone.sees('No clear link so far');
  await shoot(phone, 'body-no-link');
  await phone.tap('Last synced');
  await shoot(phone, 'health-sync-partial');
});

test('Body with two measures that are one finding', async ({ phone }) => {
  await phone.open(buildHealthScenario(50, (body) => (body.restingHeartRate > 61 ? 6 : 2)));
  await phone.tap('Body insights');
  await phone.sees('really one finding');
  await shoot(phone, 'body-same-finding');
});

for (const [position, title] of [
  ['empty', 'No data found'],
  ['missing', 'is not installed'],
  ['slow', 'Catching up'],
]) {
  test(`Body when the health store is ${position}`, async ({ phone }) => {
    await phone.open({ settings: { healthSync: true }, switches: { health: position } });
    await phone.tap('Insights', 'Body');
    await phone.sees(title);
    await shoot(phone, `body-${position}`);
  });
}

test('health sync from off to on and off again', async ({ phone }) => {
  await phone.open();
  await phone.tap('Insights', 'Body');
  await shoot(phone, 'body-off');
  await phone.tap('Turn on health sync', 'Last synced');
  await shoot(phone, 'health-sync');
  await phone.tap('Health Connect');
  await shoot(phone, 'health-sync-remove');
  await phone.tap('Keep it');
  await shoot(phone, 'health-sync-off');
  await phone.tap('Privacy policy');
  await shoot(phone, 'privacy');
});

test('onboarding after health access is denied', async ({ phone }) => {
  await phone.open({ settings: { onboarded: false }, switches: { health: 'denied' } });
  await phone.tap('Get started', 'Continue', 'Allow health access');
  await shoot(phone, 'onboarding-3-health-denied');
});
