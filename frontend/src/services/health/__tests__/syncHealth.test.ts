import { daysIn, rangeEnding } from '@/rules/days';
import { insertHealthSamples } from '@/services/database/healthRepository';
import { openHealthApp } from '@tumwell/test/support/healthApp';
import { buildReading, buildSpan } from '@tumwell/test/support/healthReadings';
import { testPorts } from '@tumwell/test/support/testPorts';

const NIGHT = buildSpan('sleep', '2027-01-05T23:00', '2027-01-06T07:00');
const WALK = buildReading('steps', '2027-01-06T10:00', 4000);
const OLD_WORKOUT = buildSpan('exercise', '2026-12-01T12:00', '2026-12-01T12:30');
const RECENT_WORKOUT = buildSpan('exercise', '2027-01-06T12:00', '2027-01-06T12:45');

async function openSyncedApp(readings) {
  const ports = testPorts();
  ports.health.readings = readings;
  const app = await openHealthApp(ports);
  await app.enableAndSync();
  return { ...app, source: ports.health, clock: ports.clock };
}

function buildDailySteps(lastDate: string, dayCount: number) {
  const dates = daysIn(rangeEnding(lastDate, dayCount));
  return dates.map((date) => buildReading('steps', `${date}T10:00`, 4000));
}

test('the first sync stores 90 days', async () => {
  const app = await openSyncedApp(buildDailySteps('2027-01-07', 200));
  expect(await app.readSamples()).toHaveLength(90);
});

test('a later sync reads only from 8 days before the previous one', async () => {
  const app = await openSyncedApp([WALK]);
  const readSpy = jest.spyOn(app.source, 'read');
  app.clock.set('2027-01-10T09:00Z');
  await app.syncSamples();
  expect(readSpy).toHaveBeenCalledWith('steps', { from: '2026-12-30', to: '2027-01-10' });
});

test('a sync after 120 days away leaves no gap', async () => {
  const app = await openSyncedApp([WALK]);
  app.source.readings = buildDailySteps('2027-05-07', 122);
  app.clock.set('2027-05-07T15:00Z');
  await app.syncSamples();
  expect(await app.readSamples()).toHaveLength(122);
});

test('a second sync leaves the samples unchanged', async () => {
  const app = await openSyncedApp([NIGHT, WALK, RECENT_WORKOUT]);
  const expected = await app.readSamples();
  await app.syncSamples();
  expect(await app.readSamples()).toEqual(expected);
});

test('a sync with no changes does not notify readers', async () => {
  const app = await openSyncedApp([NIGHT, WALK]);
  const listener = jest.fn();
  app.db.onChange(['health'], listener);
  await app.syncSamples();
  expect(listener).not.toHaveBeenCalled();
});

test('a night that crosses the start of the trailing window keeps its length', async () => {
  const app = await openSyncedApp([
    buildSpan('sleep', '2026-12-30T22:00', '2026-12-31T00:30'),
    buildSpan('sleep', '2026-12-31T00:30', '2026-12-31T06:00'),
  ]);
  await app.syncSamples();
  expect(await app.readDay('2026-12-31')).toMatchObject({ sleep: 480 });
});

test('a late sample is added to its date', async () => {
  const app = await openSyncedApp([WALK]);
  app.source.readings.push(buildReading('steps', '2027-01-06T18:00', 1500));
  await app.syncSamples();
  expect(await app.readDay('2027-01-06')).toMatchObject({ steps: 5500 });
});

test('a changed sample replaces the stored one', async () => {
  const app = await openSyncedApp([NIGHT]);
  app.source.readings = [buildSpan('sleep', '2027-01-06T00:30', '2027-01-06T07:00')];
  await app.syncSamples();
  expect(await app.readSamples()).toMatchObject([{ value: 390 }]);
});

test('a deleted sample is removed', async () => {
  const app = await openSyncedApp([OLD_WORKOUT, RECENT_WORKOUT]);
  app.source.readings = [OLD_WORKOUT];
  await app.syncSamples();
  expect(await app.readSamples()).toMatchObject([{ value: 30 }]);
});

test('an empty read keeps the history', async () => {
  const app = await openSyncedApp([NIGHT, WALK]);
  app.source.readings = [];
  await app.syncSamples();
  expect(await app.readSamples()).toHaveLength(2);
});

test('a failing kind keeps its history and does not stop the other kinds', async () => {
  const app = await openSyncedApp([NIGHT]);
  app.source.faults.sleep = 'failed';
  app.source.readings = [WALK];
  await app.syncSamples();
  expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 480, steps: 4000 });
});

test('a failed write is reported as unsaved, not as a health store failure', async () => {
  const app = await openSyncedApp([WALK]);
  const sql = await app.ports.connectSql();
  jest.spyOn(sql, 'transaction').mockRejectedValue(new Error('database or disk is full'));
  await app.syncSamples();
  expect(app.getState().problem).toBe('unsaved');
});

test('a day of heart rate readings is stored as one sample', async () => {
  const readings = Array.from({ length: 50 }, (_, index) =>
    buildReading('hr', `2027-01-06T12:${10 + index}`, 70, 'average')
  );
  const app = await openSyncedApp(readings);
  expect(await app.readSamples()).toMatchObject([{ type: 'hr', value: 70, unit: 'bpm' }]);
});

test('an impossible value is ignored', async () => {
  const app = await openSyncedApp([
    buildReading('hr', '2027-01-06T08:00', 60, 'resting'),
    buildReading('hr', '2027-01-06T09:00', 6000, 'resting'),
  ]);
  expect(await app.readDay('2027-01-06')).toMatchObject({ hr: 60 });
});

test('a sync does not double a restored date', async () => {
  const app = await openSyncedApp([]);
  const restored = { ...WALK, id: 'restored', unit: 'count' as const };
  await app.db.write(['health'], (sql) => insertHealthSamples(sql, [restored]));
  app.source.readings = [WALK];
  await app.syncSamples();
  expect(await app.readDay('2027-01-06')).toMatchObject({ steps: 4000 });
});
