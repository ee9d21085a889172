import { DEFAULT_SETTINGS } from '@/rules/settings';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { MINIMAL_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { symptom, water } from '@tumwell/test/support/entries';

import { openCore } from '../core';
import { SETTINGS_KEY } from '../settingsStore';
import { applyRevertibleSettings } from '../yourData/settingsRollback';

const TODAY = '2027-01-07';

describe('when SQLite returns SQLITE_FULL', () => {
  /** Caps the database at its current size, and saves more entries than fit. */
  async function overfillDatabase() {
    const app = await openBackupApp();
    await app.db.read((sql) => sql.exec('PRAGMA max_page_count = 1'));
    const note = 'x'.repeat(1000);
    const entries = Array.from({ length: 10 }, () => ({ ...symptom(`${TODAY}T09:00`), note }));
    const results = await Promise.allSettled(entries.map((entry) => app.diary.save(entry)));
    const savedEntries = entries.filter((_, index) => results[index]?.status === 'fulfilled');
    return { app, entries, savedEntries };
  }

  test('exactly the saves that resolved are stored', async () => {
    const { app, entries, savedEntries } = await overfillDatabase();
    expect(savedEntries.length).toBeGreaterThan(0);
    expect(savedEntries.length).toBeLessThan(entries.length);
    expect(await app.readEntries()).toEqual(savedEntries);
  });

  test('retrying with free space stores each entry once', async () => {
    const { app, entries } = await overfillDatabase();
    await app.db.read((sql) => sql.exec('PRAGMA max_page_count = 100000'));
    await Promise.all(entries.map((entry) => app.diary.save(entry)));
    expect(await app.readEntries()).toHaveLength(entries.length);
  });
});

test('a settings change is reverted in storage when rescoring fails', async () => {
  const app = await openBackupApp({ settings: { waterGoalMl: 1500 } });
  await app.db.read((sql) => sql.exec('PRAGMA query_only = ON'));
  await expect(app.settings.getState().change({ waterGoalMl: 3000 })).rejects.toThrow('readonly');

  const restarted = await openCore(app.ports);
  expect(restarted.settings.getState().settings.waterGoalMl).toBe(1500);
});

test('missing settings beside an existing diary are reported as damaged', async () => {
  const app = await openBackupApp({ entries: [water(`${TODAY}T09:00`)], settings: {} });
  await app.ports.storage.removeItem(SETTINGS_KEY);

  const restarted = await openCore(app.ports);
  expect(restarted.settings.getState().wereDamaged).toBe(true);
});

test('start-up reverts the settings of a restore that never committed', async () => {
  const app = await openBackupApp();
  await applyRevertibleSettings(app.db, app.settings, { waterGoalMl: 1000, conditions: ['ibs'] });

  const restarted = await openCore(app.ports);
  expect(restarted.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('start-up keeps the settings of a committed restore', async () => {
  const app = await openBackupApp();
  await app.restoreText(
    serializeDocument({ ...MINIMAL_DOCUMENT, settings: { waterGoalMl: 1000 } })
  );

  const restarted = await openCore(app.ports);
  expect(restarted.settings.getState().settings.waterGoalMl).toBe(1000);
});
