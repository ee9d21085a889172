import { HEALTH_KINDS } from '@/types/health';
import { letScreenDraw } from '@/utils/background';
import { water } from '@tumwell/test/support/entries';
import { openHealthApp } from '@tumwell/test/support/healthApp';
import { buildSpan } from '@tumwell/test/support/healthReadings';
import { testPorts } from '@tumwell/test/support/testPorts';

async function openApp() {
  const ports = testPorts();
  ports.health.readings = [buildSpan('sleep', '2027-01-05T23:00', '2027-01-06T07:00')];
  const app = await openHealthApp(ports);
  const isEnabled = () => app.settings.getState().settings.healthSync;
  return { ...app, source: ports.health, isEnabled };
}

/** Starts a sync whose reads stay pending until `finishSync` is called. */
async function startPendingSync(app) {
  let resolveReads;
  app.source.delay = new Promise((resolve) => (resolveReads = resolve));
  await app.getState().enableSync();
  const syncPromise = app.syncSamples();
  await letScreenDraw();
  return async function finishSync() {
    resolveReads();
    await syncPromise;
  };
}

test('nothing is read while sync is disabled', async () => {
  const app = await openApp();
  await app.lifecycle.foreground.emit();
  expect(await app.readSamples()).toEqual([]);
});

test('returning to the app syncs', async () => {
  const app = await openApp();
  await app.enableAndSync();
  app.source.readings.push(buildSpan('sleep', '2027-01-07T00:00', '2027-01-07T06:00'));
  await app.lifecycle.foreground.emit();
  expect(await app.readDay('2027-01-07')).toMatchObject({ sleep: 360 });
});

test('a denial leaves sync disabled', async () => {
  const app = await openApp();
  app.source.access = { store: 'ready', granted: [] };
  await app.enableAndSync();
  expect(app.getState().problem).toBe('denied');
  expect(app.isEnabled()).toBe(false);
});

test('granting access in the health store after a denial enables sync on return', async () => {
  const app = await openApp();
  app.source.access = { store: 'ready', granted: [] };
  await app.enableAndSync();
  app.source.access = { store: 'ready', granted: HEALTH_KINDS };
  await app.lifecycle.foreground.emit();
  await app.syncSamples();
  expect(await app.readSamples()).toHaveLength(1);
});

test('a permission request that rejects is reported as a failure', async () => {
  const app = await openApp();
  jest.spyOn(app.source, 'requestAccess').mockRejectedValue(new Error('No current activity'));
  await app.enableAndSync();
  expect(app.getState().problem).toBe('failed');
});

test('a partial grant reads only the granted kinds', async () => {
  const app = await openApp();
  const readSpy = jest.spyOn(app.source, 'read');
  app.source.access = { store: 'ready', granted: ['sleep'] };
  await app.enableAndSync();
  expect(readSpy.mock.calls.map(([kind]) => kind)).toEqual(['sleep']);
});

test('concurrent calls share one sync', async () => {
  const app = await openApp();
  await app.enableAndSync();
  const readSpy = jest.spyOn(app.source, 'read');
  await Promise.all([app.syncSamples(), app.syncSamples()]);
  expect(readSpy).toHaveBeenCalledTimes(HEALTH_KINDS.length);
});

test('progress rises with each kind and ends as null', async () => {
  const app = await openApp();
  await app.enableAndSync();
  const values = new Set();
  app.subscribe(({ progress }) => values.add(progress));
  await app.syncSamples();
  expect([...values]).toEqual([0, 1 / 6, 2 / 6, 3 / 6, 4 / 6, 5 / 6, null]);
});

test('an entry is saved while a read is pending', async () => {
  const app = await openApp();
  await startPendingSync(app);
  await app.diary.save(water('2027-01-07T10:00'));
  expect((await app.diary.readDay('2027-01-07')).entries).toHaveLength(1);
});

test('a read that finishes after sync is disabled stores nothing', async () => {
  const app = await openApp();
  const finishSync = await startPendingSync(app);
  await app.settings.getState().change({ healthSync: false });
  await finishSync();
  expect(await app.readSamples()).toEqual([]);
});

test('a read that finishes after delete-all stores nothing', async () => {
  const app = await openApp();
  const finishSync = await startPendingSync(app);
  await app.lifecycle.erase.emit();
  await finishSync();
  expect(await app.readSamples()).toEqual([]);
});

test('the sync after removing the samples reads the full history again', async () => {
  const app = await openApp();
  app.source.readings.push(buildSpan('sleep', '2026-11-01T00:00', '2026-11-01T06:00'));
  await app.enableAndSync();
  await app.getState().removeSamples();
  await app.syncSamples();
  expect(await app.readSamples()).toHaveLength(2);
});

test('the last sync time survives a restart', async () => {
  const app = await openApp();
  await app.enableAndSync();
  const restarted = await openHealthApp(app.ports);
  expect(restarted.getState().lastSynced).toEqual(app.ports.clock.now());
});
