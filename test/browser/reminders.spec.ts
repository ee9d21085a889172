import { expect, test } from '../support/browserTest';
import { supplement, water } from '../support/entries';

const stored = (page, key) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? '[]'), key);
const daily = async (page) =>
  (await stored(page, 'dev.notifications')).filter(({ when }) => 'dailyAtMinute' in when);
const dailyMinutes = async (page) => (await daily(page)).map(({ when }) => when.dailyAtMinute);

test('a supplement’s reminder is set, opens its form, and is changed and stopped', async ({
  phone,
  page,
}) => {
  await phone.open({ entries: [supplement('2027-01-06T08:00')] });
  await phone.tap('More', 'Settings', 'Reminders', 'Supplements', 'Vitamin D', 'Done');
  await expect.poll(() => dailyMinutes(page)).toEqual([480]);

  const [{ link }] = await daily(page);
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('notificationtap', { detail })),
    link
  );
  await expect(phone.field('Dose')).toHaveValue('25 µg');
  await phone.tap('Change the time', 'Hour 09', 'Done', 'Save supplement');
  await expect.poll(() => dailyMinutes(page)).toEqual([540]);

  await phone.tap('Vitamin D Every day at 09:00', 'Stop this reminder');
  await expect.poll(() => dailyMinutes(page)).toEqual([]);
});

test('without permission, onboarding and Settings say so and offer a way forward', async ({
  phone,
  page,
}) => {
  await phone.open({ settings: { onboarded: false }, switches: { notifications: 'blocked' } });
  await phone.tap('Get started', 'Continue', 'Skip for now', 'Allow notifications');
  await phone.sees('Access was not given');
  await phone.tap('Continue', 'Start my diary', 'More', 'Settings', 'Reminders', 'Evening nudge');
  await phone.sees('Notifications are not allowed');
  expect(await stored(page, 'dev.notifications')).toEqual([]);

  await phone.tap('Open phone settings');
  await phone.doesNotSee('Notifications are not allowed');
  await expect
    .poll(async () => (await stored(page, 'dev.notifications')).length)
    .toBeGreaterThan(7);
});

test('the widget follows a save, and Settings previews it', async ({ phone, page }) => {
  await phone.open({ entries: [water('2027-01-07T09:00', 750)] });
  await phone.tap('Add 250 ml');
  await expect.poll(async () => (await stored(page, 'dev.widget'))[0]?.score).toBe('90');
  await phone.tap('More', 'Settings', 'Home screen widget');
  await expect(page.getByRole('img', { name: /^Widget preview/ })).toHaveAccessibleName(
    'Widget preview: score 90, 1-day streak, Water 1 of 2 L'
  );
});
