import { expect, test } from '../support/browserTest';
import { buildHealthScenario } from '../support/healthDiary';

const SLEEP_FINDING = /Your symptoms were .+ after nights under \d\sh/;

test('granting access in onboarding leads to the sleep link in the sample diary', async ({
  phone,
}) => {
  await phone.openSample({ settings: { onboarded: false, healthSync: false } });
  await phone.tap('Get started', 'Continue', 'Allow health access');
  await phone.sees('A few gentle reminders');
  await phone.tap('Skip for now', 'Start my diary', 'Body insights');
  await phone.sees('Clear link', SLEEP_FINDING, /After shorter nights · \d+ days/);
});

test('Today points out a short night and opens its link', async ({ phone }) => {
  await phone.openSample();
  await phone.sees('A shorter night: 5 h 37');
  await phone.tap('See the link');
  await phone.sees(
    SLEEP_FINDING,
    'Today: 5 h 37, lower than usual.',
    'Fatigue',
    'A link is not a cause'
  );
});

test('a measure page charts the chosen period', async ({ phone, page }) => {
  await phone.open({ settings: { healthSync: true } });
  await phone.tap('Body insights', 'Steps', '6 weeks');
  await expect(page.getByRole('img', { name: /^Steps on 42 days/ })).toBeVisible();
});

test('a past day shows its own five measures', async ({ phone }) => {
  await phone.open({ settings: { healthSync: true } });
  await phone.tap('History', 'Monday 4 Jan');
  await phone.sees('6 h 56', '7,065', '31 min', '59 bpm', '52 ms');
});

test('Body counts the paired days until there are 14', async ({ phone }) => {
  await phone.open(buildHealthScenario(9, () => 3));
  await phone.tap('Body insights');
  await phone.sees('5 more days to go', '9 of 14 days needed');
});

test('Body presents no clear link as a result', async ({ phone }) => {
  await phone.open(buildHealthScenario(20, () => 3));
  await phone.tap('Body insights');
  await phone.sees('No clear link so far', 'No clear link in 20 days');
});

test('after a denial, granting access in the health store starts the sync', async ({ phone }) => {
  await phone.open({ switches: { health: 'denied' } });
  await phone.tap('Insights', 'Body', 'Turn on health sync');
  await phone.sees('Access was not given');
  await phone.tap('Open Health Connect');
  await phone.sees('Last synced: Today, 15:00');
});

test('a partial grant names the measures that are not shared', async ({ phone }) => {
  await phone.open({ settings: { healthSync: true }, switches: { health: 'partial' } });
  await phone.tap('Body insights');
  await phone.sees(
    'Not shared with Tumwell',
    'To add resting heart rate, heart rate and heart rate variability'
  );
});

test('onboarding offers to install a missing Health Connect', async ({ phone }) => {
  await phone.open({ settings: { onboarded: false }, switches: { health: 'missing' } });
  await phone.tap('Get started', 'Continue', 'Allow health access');
  await phone.tap('Get Health Connect', 'Turn on health sync');
  await phone.sees('Health sync is on.');
});

test('revoked access is reported above the data that was already read', async ({ phone }) => {
  await phone.open({ settings: { healthSync: true } });
  await phone.tap('Body insights');
  await phone.sees('Last synced');
  await phone.setSwitches({ health: 'denied' });
  await phone.returnAt('2027-01-08T09:00Z');
  await phone.sees('Health access was turned off', '5 h 37', 'Last synced: Yesterday, 15:00');
});

test('turning sync off offers to remove the stored samples', async ({ phone }) => {
  await phone.open({ settings: { healthSync: true } });
  await phone.tap('Body insights', 'Last synced', 'Health Connect');
  await phone.sees('Remove the copied data?');
  await phone.tap('Remove from Tumwell');
  await phone.sees('Health data removed from Tumwell');
  await phone.tap('Back');
  await phone.sees('What you can find out');
});
