import { NewerDatabaseError } from '@/services/database/migrate';
import { water } from '@tumwell/test/support/entries';
import { testPorts } from '@tumwell/test/support/testPorts';

import { openCore } from '../core';
import { SETTINGS_KEY } from '../settingsStore';

test('a migration that fails is rolled back, and runs again at the next start', async () => {
  const ports = testPorts();
  const sql = await ports.connectSql();
  const { exec } = sql;
  const failing = jest.spyOn(sql, 'exec').mockImplementation(async (script) => {
    if (script === 'PRAGMA user_version = 1') throw new Error('disk full');
    await exec(script);
  });
  await expect(openCore(ports)).rejects.toThrow('disk full');

  failing.mockRestore();
  expect(await (await openCore(ports)).diary.readLoggedDays()).toEqual([]);
});

test('a database from a newer version is refused, and left as it is', async () => {
  const ports = testPorts();
  await (await openCore(ports)).diary.save(water('2027-01-07T09:00'));
  const sql = await ports.connectSql();
  await sql.exec('PRAGMA user_version = 999');

  await expect(openCore(ports)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(await sql.all('SELECT id FROM entries')).toHaveLength(1);
});

test.each(['{"waterGoal', '', 'null', '{}', '{"dayStartHour":99}'])(
  'settings damaged to %s change no score',
  async (text) => {
    const ports = testPorts();
    const before = await openCore(ports);
    await before.settings
      .getState()
      .change({ onboarded: true, waterGoalMl: 1000, dayStartHour: 8 });
    await before.diary.save(water('2027-01-07T02:00', 1000));
    await ports.storage.setItem(SETTINGS_KEY, text);

    const after = await openCore(ports);
    expect(after.settings.getState()).toMatchObject({
      wereDamaged: true,
      settings: { onboarded: false },
    });
    expect(await after.diary.readScores({ from: '2027-01-01', to: '2027-01-07' })).toMatchObject([
      { day: '2027-01-06', score: 100 },
    ]);
  }
);
