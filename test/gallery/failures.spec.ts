import { SETTINGS_KEY } from '@/store/settingsStore';

import { querySql } from '../support/browserSql';
import { test } from '../support/browserTest';
import { stool } from '../support/entries';
import { shoot } from '../support/shoot';

test.use({ expectedComplaints: /TypeError/ });

test('failure screens', async ({ phone, page }) => {
  await phone.open({ entries: [stool('2027-01-04T09:00')] });
  await querySql(page, "UPDATE entries SET body = json_set(body, '$.bristol', 99)");
  await phone.tap('History', 'Monday 4 Jan');
  await phone.sees('This screen ran into a problem');
  await shoot(phone, 'failure-render');

  await page.evaluate((key) => localStorage.setItem(key, '{'), SETTINGS_KEY);
  await page.reload();
  await phone.sees('Your settings could not be read');
  await shoot(phone, 'failure-settings');

  await querySql(page, 'PRAGMA user_version = 999');
  await page.reload();
  await phone.sees('Please update Tumwell');
  await shoot(phone, 'failure-newer-database');

  await page.goto('/?storage=unreadable');
  await phone.sees('Your diary could not be opened');
  await shoot(phone, 'failure-startup');
});
