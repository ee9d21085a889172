import { randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS } from '@/rules/settings';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { MINIMAL_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { at, water } from '@tumwell/test/support/entries';

import { previewRestore } from '../restoreDiary';

/** `dayAndTime` is in January 2027, as in "05T08:00". */
function createWaterRecord(id: string, dayAndTime: string, ml = 250) {
  return { id, at: `2027-01-${dayAndTime}:00Z`, ml };
}

describe('record ids', () => {
  const collidingWaters = [
    createWaterRecord('x', '05T08:00', 100),
    createWaterRecord('x', '05T08:00', 200),
    createWaterRecord('x', '05T09:00', 100),
  ];

  test('different records that share an id are all added', async () => {
    const app = await openBackupApp();
    await app.restoreText(serializeDocument({ waters: collidingWaters }));
    expect(await app.readEntries()).toHaveLength(3);
  });

  test('records that share an id are recognised in a different order', async () => {
    const app = await openBackupApp();
    await app.restoreText(serializeDocument({ waters: collidingWaters }));
    const waters = [...collidingWaters].reverse();
    const plan = await app.restoreText(serializeDocument({ waters }));
    expect(plan).toMatchObject({ additions: { entries: [] }, editedCount: 0 });
  });

  test('an exact duplicate is added once', async () => {
    const app = await openBackupApp();
    const record = createWaterRecord('x', '05T08:00');
    await app.restoreText(serializeDocument({ waters: [record, record] }));
    expect(await app.readEntries()).toHaveLength(1);
  });

  test('a second file that reuses an id adds its record once', async () => {
    const app = await openBackupApp();
    const secondFile = serializeDocument({ waters: [createWaterRecord('1', '06T08:00')] });
    await app.restoreText(serializeDocument({ waters: [createWaterRecord('1', '05T08:00')] }));
    await app.restoreText(secondFile);
    await app.restoreText(secondFile);
    expect(await app.readEntries()).toHaveLength(2);
  });

  test.each([
    ['amount', 'a', { ml: 400 }],
    ['time', 'a', { at: at('2027-01-05T21:00') }],
    ['amount and day', randomUUID(), { ml: 400, at: at('2027-01-02T10:00') }],
  ])('an entry whose %s changed after the export keeps the change', async (_, id, changes) => {
    const entry = { ...water('2027-01-05T08:00'), id };
    const app = await openBackupApp({ entries: [entry] });
    const backup = await app.exportText('json');
    await app.diary.save({ ...entry, ...changes });
    const plan = await app.restoreText(backup);
    expect(plan.editedCount).toBe(1);
    expect(await app.readEntries()).toEqual([{ ...entry, ...changes }]);
  });
});

describe('settings', () => {
  const settings = { waterGoalMl: 1000, dayStartHour: 6, conditions: ['ibs'], volumeUnit: 'flOz' };
  const backup = serializeDocument({
    settings,
    pastWaterGoals: [{ untilDay: '2027-01-01', ml: 500 }],
    waters: ['01', '02', '06'].map((day) => createWaterRecord(day, `${day}T12:00`, 500)),
  });
  const storedEntries = [water('2027-01-04T03:00', 500), water('2027-01-07T09:00', 500)];

  test('an empty diary adopts the settings of the file', async () => {
    const app = await openBackupApp();
    await app.restoreText(backup);
    expect(app.settings.getState().settings).toMatchObject(settings);
  });

  test('adopted conditions are merged with the current ones', async () => {
    const app = await openBackupApp({ settings: { conditions: ['coeliac'] } });
    await app.restoreText(backup);
    expect(app.settings.getState().settings.conditions).toEqual(['ibs', 'coeliac']);
  });

  test('a non-empty diary keeps its settings', async () => {
    const app = await openBackupApp({ entries: storedEntries });
    await app.restoreText(backup);
    expect(app.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('stored and restored days are each scored with their original water goal', async () => {
    const app = await openBackupApp({ entries: storedEntries });
    await app.restoreText(backup);
    expect(await app.readScoresByDay()).toEqual({
      '2027-01-01': 100,
      '2027-01-02': 90,
      '2027-01-04': 85,
      '2027-01-06': 90,
      '2027-01-07': 85,
    });
  });

  test('a file cannot grant premium, permissions or consent', async () => {
    const app = await openBackupApp();
    const deviceSettings = {
      premium: true,
      onboarded: true,
      healthSync: true,
      reminders: ['evening'],
      sharingAgreed: ['chat'],
    };
    await app.restoreText(serializeDocument({ settings: deviceSettings }));
    expect(app.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(app.premium.getState().premium).toBe(false);
  });
});

test('a failure in a late insert rolls back the entries and the settings', async () => {
  const app = await openBackupApp();
  const sql = await app.ports.connectSql();
  await sql.exec(`CREATE TRIGGER fail_insert BEFORE INSERT ON health_samples
                  BEGIN SELECT RAISE(ABORT, 'Insert failed'); END`);
  const backup = serializeDocument({ ...MINIMAL_DOCUMENT, settings: { waterGoalMl: 1000 } });
  await expect(app.restoreText(backup)).rejects.toThrow('Insert failed');
  expect(await app.readEntries()).toEqual([]);
  expect(app.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
  expect(await app.diary.readBasis()).toMatchObject({ waterGoalMl: 2000 });
});

test('skips health samples for a date that the health store has already synced', async () => {
  const app = await openBackupApp();
  await app.restoreText(serializeDocument(MINIMAL_DOCUMENT));
  await app.db.write([], (sql) => sql.run("UPDATE health_samples SET synced = 1, id = 'synced'"));
  const healthSamples = [{ ...MINIMAL_DOCUMENT.healthSamples[0], id: 'other-device' }];
  const plan = await app.restoreText(serializeDocument({ healthSamples }));
  expect(plan.additions.healthSamples).toEqual([]);
});

test('rejects a file over 50 MB without reading it', async () => {
  const app = await openBackupApp();
  const file = { name: 'film.mov', size: 50_000_001, bytes: jest.fn() };
  await expect(previewRestore(app, file, jest.fn())).rejects.toThrow('over 50 MB');
  expect(file.bytes).not.toHaveBeenCalled();
});
