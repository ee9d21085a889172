import type { BrowserContext, Page } from '@playwright/test';

import { SETTINGS_KEY } from '@/store/settingsStore';
import { HEALTH_KINDS } from '@/types/health';

import { dumpTables, querySql } from '../support/browserSql';
import { expect, test } from '../support/browserTest';
import { COMPLETE_DOCUMENT, serializeDocument } from '../support/diaryFile';
import { symptom, water } from '../support/entries';
import { chooseFile } from '../support/fileTransfer';
import { installSqlGate, killPage } from '../support/killSwitch';
import { NOW, Phone } from '../support/phone';

/** Kills per operation. `KILL_ROUNDS=34` gives 102 in total. */
const ROUND_COUNT = Number(process.env.KILL_ROUNDS ?? 2);
const ROUND_TIMEOUT_MS = 60_000;

interface Operation {
  /** Opens the app in the initial state, one step before the write. */
  prepare(phone: Phone): Promise<void>;
  start(phone: Phone): Promise<void>;
  waitForSuccess(phone: Phone): Promise<unknown>;
}

const EDITED_ENTRIES = [water('2027-01-07T08:00'), symptom('2027-01-07T09:00', 3)];

/** An edit deletes and re-inserts its row, so it could lose an entry as well as duplicate one. */
const SAVE: Operation = {
  async prepare(phone) {
    await phone.open({ entries: EDITED_ENTRIES });
    await phone.tap('Bloating', 'Severity 8');
  },
  start: (phone) => phone.tap('Save symptom'),
  waitForSuccess: (phone) => phone.sees('Bloating updated'),
};

const HEALTH_SYNC: Operation = {
  prepare: (phone) =>
    phone.open({ settings: { healthSync: true }, switches: { health: 'denied' } }),
  async start(phone) {
    await phone.setSwitches({ health: 'granted' });
    await phone.returnAt(NOW);
  },
  waitForSuccess: ({ page }) =>
    page.waitForFunction((count) => window.sqlGate.commitCount >= count, HEALTH_KINDS.length),
};

/** 605 entries, which is more than one insert batch. */
const BACKUP = serializeDocument({
  ...COMPLETE_DOCUMENT,
  settings: { waterGoalMl: 1500, dayStartHour: 5, conditions: ['ibs'] },
  symptoms: Array.from({ length: 600 }, (_, index) => ({
    ...COMPLETE_DOCUMENT.symptoms[0],
    id: `symptom-${index}`,
  })),
});

const RESTORE: Operation = {
  async prepare(phone) {
    await phone.open({ settings: { onboarded: false } });
    await phone.tap('Restore from a backup');
    await chooseFile(phone, BACKUP);
    await phone.sees('600 new');
  },
  start: (phone) => phone.tap('Restore'),
  waitForSuccess: (phone) => phone.sees('Backup restored'),
};

async function readStoredState(page: Page) {
  return {
    integrity: await querySql(page, 'PRAGMA integrity_check'),
    settings: await page.evaluate((key) => JSON.parse(localStorage[key]), SETTINGS_KEY),
    tables: await dumpTables(page, ['entries', 'daily_scores', 'health_samples', 'weekly_reports']),
  };
}

async function waitForResumedSync(page: Page) {
  const selectSyncedKinds = () => querySql(page, 'SELECT kind FROM health_reads');
  await expect.poll(selectSyncedKinds).toHaveLength(HEALTH_KINDS.length);
}

/** Kills the app after `messageLimit` SQLite messages, or on success, and restarts it. */
async function runRound(context: BrowserContext, operation: Operation, messageLimit = Infinity) {
  const phone = new Phone(await context.newPage());
  await operation.prepare(phone);
  const initialState = await readStoredState(phone.page);
  // A one-page cache spills uncommitted pages to the file, so recovery needs the rollback journal.
  await querySql(phone.page, 'PRAGMA cache_size = 1');
  await installSqlGate(phone.page, messageLimit);
  await operation.start(phone);
  if (messageLimit === Infinity) await operation.waitForSuccess(phone);
  else await phone.page.waitForFunction(() => window.sqlGate.isClosed);
  const gate = await phone.page.evaluate(() => window.sqlGate);
  await killPage(phone.page);

  const restarted = new Phone(await context.newPage());
  await restarted.page.goto('/');
  await restarted.sees(/Wellness score|Welcome to Tumwell/);
  if (operation === HEALTH_SYNC) await waitForResumedSync(restarted.page);
  const finalState = await readStoredState(restarted.page);
  await restarted.page.close();
  return { initialState, finalState, lastCommitIndex: gate.lastCommitIndex };
}

/** Evenly spaced message limits. The last one stops immediately before the final COMMIT. */
function getMessageLimits(lastCommitIndex: number) {
  const length = ROUND_COUNT - 1;
  const interval = (lastCommitIndex - 1) / length;
  return Array.from({ length }, (_, index) => Math.max(1, Math.round((index + 1) * interval)));
}

test.describe.configure({ timeout: ROUND_COUNT * ROUND_TIMEOUT_MS });

for (const { name, operation, expectedEntryCount } of [
  { name: 'save', operation: SAVE, expectedEntryCount: 2 },
  { name: 'restore', operation: RESTORE, expectedEntryCount: 605 },
]) {
  test(`a killed ${name} is stored if it was confirmed, and otherwise leaves no change`, async ({
    context,
  }) => {
    const confirmed = await runRound(context, operation);
    expect(confirmed.finalState.integrity).toEqual([{ integrity_check: 'ok' }]);
    expect(confirmed.finalState.tables).not.toEqual(confirmed.initialState.tables);
    expect(confirmed.finalState.tables.entries).toHaveLength(expectedEntryCount);

    for (const messageLimit of getMessageLimits(confirmed.lastCommitIndex)) {
      const { initialState, finalState } = await runRound(context, operation, messageLimit);
      expect(finalState, `messageLimit=${messageLimit}`).toEqual(initialState);
    }
  });
}

test('a killed health sync resumes, and stores each sample once', async ({ context }) => {
  const expected = await runRound(context, HEALTH_SYNC);
  expect(expected.finalState.tables.health_samples).not.toHaveLength(0);

  for (const messageLimit of getMessageLimits(expected.lastCommitIndex)) {
    const { finalState } = await runRound(context, HEALTH_SYNC, messageLimit);
    expect(finalState, `messageLimit=${messageLimit}`).toEqual(expected.finalState);
  }
});
