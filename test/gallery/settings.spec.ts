import { test } from '../support/browserTest';
import { COMPLETE_DOCUMENT, serializeDocument } from '../support/diaryFile';
import { chooseFile } from '../support/fileTransfer';
import { shoot } from '../support/shoot';

test('settings', async ({ phone }) => {
  await phone.openSample({
    settings: { lastExportDay: '2026-12-28', conditions: ['ibs', 'gerd'] },
  });
  await phone.tap('More', 'Settings');
  await phone.sees('days logged');
  await shoot(phone, 'settings');
  await phone.tap('Conditions');
  await shoot(phone, 'settings-conditions');
  await phone.tap('Close', 'Water goal');
  await shoot(phone, 'settings-water-goal');
  await phone.tap('Close', 'Day starts at');
  await shoot(phone, 'settings-day-start');
  await phone.tap('Close', 'Export');
  await shoot(phone, 'data-export');
  await phone.tap('Close', 'Delete all data');
  await shoot(phone, 'data-delete');
  await phone.tap('Delete everything');
  await phone.sees('Welcome to Tumwell');
  await shoot(phone, 'data-deleted');
});

test('settings with an empty diary and a full disk', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Settings');
  await shoot(phone, 'settings-empty');
  await phone.setSwitches({ storage: 'full', shareSheet: 'failing' });
  await phone.tap('Water goal', 'Save');
  await shoot(phone, 'settings-failed');
  await phone.tap('Close', 'Export', 'JSON backup');
  await shoot(phone, 'data-export-failed');
  await phone.tap('Close', 'Delete all data', 'Delete everything');
  await shoot(phone, 'data-delete-failed');
});

test('restore', async ({ phone }) => {
  await phone.open({ settings: { onboarded: false } });
  await phone.tap('Restore from a backup');
  await shoot(phone, 'restore');
  await chooseFile(
    phone,
    serializeDocument({ symptoms: [{ ...COMPLETE_DOCUMENT.symptoms[0], severity: 12 }] })
  );
  await phone.sees('Nothing was changed');
  await shoot(phone, 'restore-rejected');
  await chooseFile(phone, serializeDocument(COMPLETE_DOCUMENT));
  await phone.sees('Meals');
  await shoot(phone, 'restore-found');
  await phone.tap('Restore');
  await phone.sees('Backup restored');
  await shoot(phone, 'restore-done');
  await phone.tap('Done', 'Restore from a backup');
  await chooseFile(
    phone,
    serializeDocument(COMPLETE_DOCUMENT),
    'Copy of my_old_phone_tumwell-2027-01-06 (2).json'
  );
  await phone.sees('Nothing new');
  await shoot(phone, 'restore-nothing-new');
  await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('Choose another file')]);
  await shoot(phone, 'restore-reading');
});
