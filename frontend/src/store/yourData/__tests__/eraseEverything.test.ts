import { DEFAULT_SETTINGS } from '@/rules/settings';
import type { Sql } from '@/services/ports/sql';
import { openRuntime } from '@/store/runtime';
import { SETTINGS_KEY } from '@/store/settingsStore';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { COMPLETE_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { water } from '@tumwell/test/support/entries';

import { eraseEverything } from '../eraseEverything';

async function openPopulatedApp() {
  const app = await openBackupApp({ settings: { onboarded: true, conditions: ['ibs'] } });
  const settings = { waterGoalMl: 1500, dayStartHour: 5 };
  await app.restoreText(serializeDocument({ ...COMPLETE_DOCUMENT, settings }));
  return app;
}

async function selectAllRows(sql: Sql) {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'"
  );
  const rowsByTable = await Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`)));
  return rowsByTable.flat();
}

test('empties every table, including one that a later migration adds', async () => {
  const app = await openPopulatedApp();
  const sql = await app.ports.connectSql();
  await sql.exec('CREATE TABLE future_table (day TEXT REFERENCES no_symptom_days)');
  await sql.exec('INSERT INTO future_table SELECT day FROM no_symptom_days');
  await eraseEverything(app);
  expect(await selectAllRows(sql)).toEqual([]);
});

test('resets the stored settings', async () => {
  const app = await openPopulatedApp();
  await eraseEverything(app);
  const restarted = await openRuntime(app.ports);
  expect(restarted.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
});

test('deletes exported files', async () => {
  const app = await openPopulatedApp();
  await app.exportText('json');
  await eraseEverything(app);
  expect(app.ports.files.shared).toEqual([]);
});

test('deletes photo files', async () => {
  const app = await openPopulatedApp();
  await app.assistant.photos.savePhoto('file:///camera/lunch.jpg');
  await eraseEverything(app);
  expect(app.ports.photos.files.size).toBe(0);
});

test('deletes photo files even when the database cannot be written', async () => {
  const app = await openPopulatedApp();
  await app.assistant.photos.savePhoto('file:///camera/lunch.jpg');
  await app.db.read((sql) => sql.exec('PRAGMA query_only = ON'));
  await expect(eraseEverything(app)).rejects.toThrow('readonly');
  expect(app.ports.photos.files.size).toBe(0);
});

test('removes queued requests from memory and from storage', async () => {
  const app = await openPopulatedApp();
  app.ports.network.setOnline(false);
  await app.assistant.chat.getState().sendQuestion('Why the bloating?');
  app.assistant.jobs.getState().enqueueJob({ kind: 'barcode', code: '5012345678900' });
  await eraseEverything(app);
  expect(app.assistant.jobs.getState().jobs).toEqual([]);
  expect([...app.ports.storage.items.keys()]).toEqual([SETTINGS_KEY]);
});

test('cancels scheduled reminders', async () => {
  const app = await openPopulatedApp();
  await app.reminders.getState().turnOnAll();
  await app.lifecycle.foreground.emit();
  expect(app.ports.notifications.pending).not.toEqual([]);

  await eraseEverything(app);
  expect(app.ports.notifications.pending).toEqual([]);
});

test('resets the widget to that of a fresh install', async () => {
  const freshApp = await openBackupApp();
  const app = await openPopulatedApp();
  await freshApp.lifecycle.foreground.emit();
  await app.lifecycle.foreground.emit();
  expect(app.ports.widget.faces).not.toEqual(freshApp.ports.widget.faces);

  await eraseEverything(app);
  expect(app.ports.widget.faces).toEqual(freshApp.ports.widget.faces);
});

test('removes own foods from the in-memory food list', async () => {
  const app = await openBackupApp();
  const food = await app.foods.getState().addOwnFood('Zorbel paste');
  await eraseEverything(app);
  expect(app.foods.getState().findFood(food.id)).toBeUndefined();
});

test('dismisses a pending Undo action', async () => {
  const app = await openPopulatedApp();
  app.snacks.getState().show({ message: 'Deleted', action: { label: 'Undo', run: jest.fn() } });
  await eraseEverything(app);
  expect(app.snacks.getState().snack).toBeNull();
});

test('the bundled foods are searchable after a restart', async () => {
  const app = await openPopulatedApp();
  await eraseEverything(app);
  const restarted = await openRuntime(app.ports);
  expect(restarted.foods.getState().search('garlic')).not.toEqual([]);
});

test('deletes an entry that is saved concurrently', async () => {
  const app = await openPopulatedApp();
  await Promise.all([eraseEverything(app), app.diary.save(water('2027-01-07T12:00'))]);
  expect(await app.readEntries()).toEqual([]);
});

test('opens onboarding only after every erase listener has succeeded', async () => {
  const app = await openPopulatedApp();
  const unsubscribe = app.lifecycle.erase.on(() => Promise.reject(new Error('File is locked')));
  await expect(eraseEverything(app)).rejects.toThrow('File is locked');
  expect(app.settings.getState().settings.onboarded).toBe(true);

  unsubscribe();
  await eraseEverything(app);
  expect(app.settings.getState().settings.onboarded).toBe(false);
});
