import type { Page } from '@playwright/test';

import { SAVE_FAILED } from '@/config/messages';
import { SETTINGS_KEY } from '@/store/settingsStore';

import { CONSENTING_USER, recordRequests, sendQuestion } from '../support/assistant';
import { countRows, dumpTables } from '../support/browserSql';
import { MINIMAL_DOCUMENT, serializeDocument } from '../support/diaryFile';
import { meal, symptom, water } from '../support/entries';
import { chooseFile } from '../support/fileTransfer';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/serverTest';

type WriteActions = Record<string, (phone: Phone) => Promise<void>>;

const DIARY_WRITES: WriteActions = {
  'add an entry': (phone) => phone.tap('Log stool', 'Type 4', 'Save stool'),
  'edit an entry': (phone) => phone.tap('Water 08:00', '500 ml', 'Save water'),
  'delete an entry': (phone) => phone.tap('Water 08:00', 'Delete water'),
  'repeat a meal': (phone) => phone.tap('Repeat Soup'),
  'mark a symptom-free day': (phone) => phone.tap('No symptoms'),
  'add an own food': async (phone) => {
    await phone.tap('Log meal');
    await phone.field('Search foods').fill('Zorbel paste');
    await phone.tap('Add “Zorbel paste”');
  },
};

const SETTINGS_WRITES: WriteActions = {
  'change the day start': (phone) =>
    phone.tap('More', 'Settings', 'Day starts at', '08:00', 'Save'),
  'change the appearance': (phone) => phone.tap('More', 'Settings', 'Dark'),
  'enable a reminder': (phone) => phone.tap('More', 'Settings', 'Reminders', 'Evening nudge'),
};

const PREMIUM_WRITES: WriteActions = {
  'start the program': (phone) => phone.tap('More', 'Six-week program', 'Start the program'),
  'start a challenge': (phone) => phone.tap('More', 'Reintroduction', 'Milk', 'Start and log'),
  'send a chat message': async (phone) => {
    await phone.tap('More', 'AI chat');
    await phone.field('Your question').fill('Why the bloating?');
    await phone.tap('Send');
  },
};

const WRITES_BY_AREA = { diary: DIARY_WRITES, settings: SETTINGS_WRITES, premium: PREMIUM_WRITES };

const ENTRIES = [
  meal('2027-01-06T15:00', ['rice'], 'Soup'),
  symptom('2027-01-06T18:00'),
  water('2027-01-07T08:00'),
];

async function readStoredState(page: Page) {
  const settings = await page.evaluate((key) => localStorage.getItem(key), SETTINGS_KEY);
  return { settings, tables: await dumpTables(page) };
}

// Caching the trigger analysis also fails, and is logged.
test.use({ expectedComplaints: /Background work failed.*The disk is full/ });

for (const [area, writes] of Object.entries(WRITES_BY_AREA)) {
  test(`on a full disk, each ${area} write shows an error and changes nothing`, async ({
    phone,
    page,
  }) => {
    await phone.open({
      entries: ENTRIES,
      settings: { sharingAgreed: ['chat'] },
      switches: { premium: 'premium' },
    });
    await phone.setSwitches({ storage: 'full' });
    const expectedState = await readStoredState(page);

    for (const [name, performWrite] of Object.entries(writes)) {
      await test.step(name, async () => {
        await page.reload();
        await performWrite(phone);
        await phone.sees(SAVE_FAILED);
        await expect.poll(() => readStoredState(page)).toEqual(expectedState);
      });
    }
  });
}

test('a restore that fails on a full disk can be retried', async ({ phone, page }) => {
  await phone.open({ entries: ENTRIES });
  await phone.tap('More', 'Settings', 'Restore');
  await chooseFile(phone, serializeDocument(MINIMAL_DOCUMENT));
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('Restore');
  await phone.sees('Nothing was changed', SAVE_FAILED);
  expect(await countRows(page, 'entries')).toBe(3);

  await phone.setSwitches({ storage: 'working' });
  await phone.tap('Restore');
  await phone.sees('4 entries added');
  expect(await countRows(page, 'entries')).toBe(7);
});

test('delete all reports a failure on a full disk', async ({ phone }) => {
  await phone.open({ entries: ENTRIES });
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('More', 'Settings', 'Delete all data', 'Delete everything');
  await phone.sees('Not everything was deleted', 'free space');
});

test('a photo that cannot be stored shows an error', async ({ phone }) => {
  await phone.open(CONSENTING_USER);
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('Log meal', 'Photo', 'Recent photo 1');
  await phone.sees('That photo could not be read or saved');
});

test('nothing is sent when consent cannot be stored', async ({ phone }) => {
  await phone.open({ switches: { premium: 'premium' } });
  const requests = recordRequests(phone, '/chat');
  await phone.tap('More', 'AI chat');
  await sendQuestion(phone, 'Why the bloating?');
  await phone.setSwitches({ storage: 'full' });
  await phone.tap('Agree');
  await phone.sees(SAVE_FAILED);
  expect(requests).toHaveLength(0);
});
