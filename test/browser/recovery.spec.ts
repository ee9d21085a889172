import { MIGRATIONS } from '@/services/database/migrations';
import { SETTINGS_KEY } from '@/store/settingsStore';

import { countRows, querySql } from '../support/browserSql';
import { expect, test } from '../support/browserTest';
import { stool, water } from '../support/entries';

test('a database from a newer version asks for an update, and is not modified', async ({
  phone,
  page,
}) => {
  await phone.open({ entries: [water('2027-01-07T09:00')] });
  await querySql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await phone.sees('Please update Tumwell');
  expect(await countRows(page, 'entries')).toBe(1);
  expect(await querySql(page, 'PRAGMA user_version')).toEqual([{ user_version: 999 }]);
});

test('a migration that fails once shows Retry, and then all 100 entries', async ({
  phone,
  page,
}) => {
  await phone.open({ entries: Array.from({ length: 100 }, () => water('2027-01-07T09:00', 10)) });
  // Reverts the latest migration, so that the next start-up applies it again.
  // DROP TABLE would fail with SQLITE_LOCKED while the app has a read in progress.
  await querySql(page, 'ALTER TABLE settings_rollback RENAME TO unused_table');
  await querySql(page, `PRAGMA user_version = ${MIGRATIONS.length - 1}`);
  await page.goto('/?storage=full');
  await phone.sees('Your diary could not be opened', 'Nothing has been lost');

  await phone.setSwitches({ storage: 'working' });
  await phone.tap('Retry');
  await phone.seesScore(90);
  expect(await countRows(page, 'entries')).toBe(100);
});

test('corrupt settings reopen onboarding with a notice, and keep the diary', async ({
  phone,
  page,
}) => {
  await phone.open({ entries: [water('2027-01-07T09:00', 500)], settings: { waterGoalMl: 1000 } });
  await page.evaluate((key) => localStorage.setItem(key, '{"onboarded":tr'), SETTINGS_KEY);
  await page.reload();
  await phone.sees('Your settings could not be read', 'Your diary is safe');

  await phone.tap('Get started', 'Continue', 'Skip for now', 'Skip for now', 'Start my diary');
  await phone.seesScore(90);
});

test.describe('a render error', () => {
  test.use({ expectedComplaints: /TypeError/ });

  test('is contained in its screen, which offers a way back', async ({ phone, page }) => {
    await phone.open({ entries: [stool('2027-01-04T09:00')] });
    // No label exists for this Bristol type, so rendering the entry throws.
    await querySql(page, "UPDATE entries SET body = json_set(body, '$.bristol', 99)");
    await phone.tap('History', 'Monday 4 Jan');
    await phone.sees('This screen ran into a problem');

    await phone.tap('Go back', 'Back');
    await phone.sees('Thursday 7 Jan');
  });
});

test.describe('a time zone change while the app is running', () => {
  // An empty `timezoneId` leaves the override to the test's own DevTools session.
  test.use({ timezoneId: '' });

  test('keeps each entry on the date and time where it was logged', async ({
    phone,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
    await phone.open({ now: '2027-05-27T05:00:00+12:00' });
    await phone.tap('Log water', '500 ml', 'Save');
    await phone.sees('05:00 · 500 ml');

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await phone.returnAt('2027-05-26T17:00:00-10:00');
    await phone.tap('Log water', '250 ml', 'Save');
    await phone.sees('Wednesday 26 May', '17:00 · 250 ml');
    await phone.doesNotSee('· 500 ml');

    await phone.tap('History', 'Thursday 27 May');
    await phone.sees('05:00 · 500 ml');
  });
});

test('a prepared statement that SQLite rejected once can run again', async ({ phone, page }) => {
  await phone.open();
  await querySql(
    page,
    "CREATE TRIGGER reject_insert BEFORE INSERT ON entries BEGIN SELECT RAISE(ABORT, 'rejected'); END"
  );
  await phone.tap('Add 250 ml');
  await phone.sees('That could not be saved');

  await querySql(page, 'DROP TRIGGER reject_insert');
  await phone.tap('Add 250 ml');
  await phone.sees('Water 0.25 of 2 L');
});
