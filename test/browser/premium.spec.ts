import { expect, test } from '../support/browserTest';

const TRIAL_END = '2027-01-14T15:00:00Z';
const ENTITLEMENT_POLL_INTERVAL_MS = 15_000;

test('the trial unlocks the feature that led to the paywall', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Six-week program', 'Try free for 7 days', 'Start 7-day free trial');
  await expect(phone.control('Start the program')).toBeVisible();
});

test('Settings shows the end of the trial after a restart', async ({ phone, page }) => {
  await phone.open();
  await phone.tap('More', 'Tumwell Premium', 'Start 7-day free trial');
  await phone.sees('Your free trial has started');
  await page.reload();
  await phone.tap('More', 'Settings');
  await expect(phone.control('Subscription')).toContainText('Premium until 14 January 2027');
});

test('the end of the trial locks a screen that is open', async ({ phone, page }) => {
  await phone.open();
  await phone.tap('More', 'Six-week program', 'Try free', 'Start 7-day', 'Start the program');
  await phone.sees('Week 1 of 6');

  await page.clock.setSystemTime(TRIAL_END);
  await page.clock.fastForward(ENTITLEMENT_POLL_INTERVAL_MS);
  await phone.sees('Premium ended on 14 January 2027');
  await phone.doesNotSee('Week 1 of 6');
});

test('a purchase after expiry brings back the challenge in progress', async ({ phone }) => {
  await phone.open({ switches: { premium: 'premium' } });
  await phone.tap('More', 'Reintroduction', 'Milk', 'Start and log day 1');
  await phone.sees('Day 1 check-in');
  await phone.setSwitches({ premium: 'expired' });
  await phone.doesNotSee('Milk');

  await phone.tap('Renew Premium', 'Subscribe');
  await phone.sees('Milk', 'Day 1 check-in');
});

test('a restore that failed can be retried', async ({ phone }) => {
  await phone.open({ switches: { billing: 'failing' } });
  await phone.tap('More', 'Tumwell Premium', 'Restore purchase');
  await phone.sees('The store could not be reached');
  await phone.setSwitches({ billing: 'restorable' });
  await phone.tap('Restore purchase');
  await phone.sees('Premium restored');
});

test('without billing, the paywall explains and offers no purchase', async ({ phone }) => {
  await phone.open({ switches: { billing: 'absent' } });
  await phone.tap('More', 'Reintroduction', 'About Premium');
  await phone.sees('Subscriptions are not available yet');
  await expect(phone.control(/trial|Subscribe|Restore/)).toHaveCount(0);
});
