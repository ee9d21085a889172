import { fakeClock } from '@tumwell/test/support/fakes/clock';
import { createFakeHealthKit } from '@tumwell/test/support/fakes/healthKit';
import { openHealthApp } from '@tumwell/test/support/healthApp';
import { testPorts } from '@tumwell/test/support/testPorts';

import { createAppleHealthSource } from '../appleHealth';

const NIGHT = { start: '2027-01-06T00:00Z', end: '2027-01-06T06:00Z', value: 'ASLEEP' };
const WALK = { start: '2027-01-06T10:00Z', value: 4000 };

async function openApp(samples = {}, clock = fakeClock()) {
  const { state, nativeModule } = createFakeHealthKit(clock);
  state.samples = samples;
  const source = createAppleHealthSource(nativeModule as never, clock, { openURL: jest.fn() });
  const app = await openHealthApp(testPorts({ clock, health: source }));
  return { ...app, healthKit: state, nativeModule, source };
}

async function openSyncedApp(samples, clock?) {
  const app = await openApp(samples, clock);
  await app.enableAndSync();
  return app;
}

describe('steps', () => {
  test('uses the de-duplicated total, not the sum or the largest of the sources', async () => {
    const app = await openSyncedApp({
      StepCount: [
        { start: '2027-01-06T09:00Z', value: 6000, sourceCounts: [6000, 6400] },
        { start: '2027-01-06T17:00Z', value: 6500, sourceCounts: [6500, 5800] },
      ],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ steps: 12_500 });
  });

  test('puts steps from 00:51 at UTC+1 on that local date', async () => {
    const app = await openSyncedApp(
      { StepCount: [{ start: '2027-01-06T00:51+01:00', value: 5000 }] },
      fakeClock('2027-01-07T15:00Z', 'Europe/Paris')
    );
    expect(await app.readDays('2027-01-05', '2027-01-06')).toMatchObject([
      { date: '2027-01-06', steps: 5000 },
    ]);
  });

  test('counts the day of the autumn clock change as 25 hours', async () => {
    const app = await openSyncedApp(
      {
        StepCount: [
          { start: '2027-11-07T00:10-04:00', value: 100 },
          { start: '2027-11-07T23:40-05:00', value: 20 },
          { start: '2027-11-08T00:10-05:00', value: 3 },
        ],
      },
      fakeClock('2027-11-08T20:00Z', 'America/New_York')
    );
    expect(await app.readDays('2027-11-06', '2027-11-08')).toMatchObject([
      { date: '2027-11-07', steps: 120 },
      { date: '2027-11-08', steps: 3 },
    ]);
  });

  test('excludes the first hour after the requested range', async () => {
    const { source } = await openApp({ StepCount: [{ start: '2027-01-06T00:00Z', value: 50 }] });
    expect(await source.read('steps', { from: '2027-01-05', to: '2027-01-05' })).toEqual([]);
  });
});

describe('sleep', () => {
  test('counts a night recorded by two apps once', async () => {
    const app = await openSyncedApp({ SleepAnalysis: [NIGHT, NIGHT] });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 360 });
  });

  test('takes the union of a whole-night row and its stage rows', async () => {
    const app = await openSyncedApp({
      SleepAnalysis: [
        { start: '2027-01-05T22:30Z', end: '2027-01-06T07:00Z', value: 'INBED' },
        { start: '2027-01-05T23:00Z', end: '2027-01-06T06:00Z', value: 'ASLEEP' },
        { start: '2027-01-05T23:00Z', end: '2027-01-06T02:00Z', value: 'CORE' },
        { start: '2027-01-06T02:00Z', end: '2027-01-06T04:00Z', value: 'DEEP' },
        { start: '2027-01-06T04:00Z', end: '2027-01-06T06:18Z', value: 'REM' },
      ],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 438 });
  });

  test.each(['AWAKE', 'UNKNOWN'])('does not count a row of value %s', async (value) => {
    const app = await openSyncedApp({
      SleepAnalysis: [NIGHT, { start: NIGHT.end, end: '2027-01-06T06:40Z', value }],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 360 });
  });

  test('reports in-bed rows alone as time in bed', async () => {
    const app = await openSyncedApp({ SleepAnalysis: [{ ...NIGHT, value: 'INBED' }] });
    expect(await app.readDay('2027-01-06')).toMatchObject({
      sleep: 360,
      bases: { sleep: 'inBed' },
    });
  });

  test('keeps a night on its date after the phone changes time zone', async () => {
    const clock = fakeClock('2027-01-07T09:00Z', 'Pacific/Auckland');
    const night = { start: '2027-01-05T23:00+13:00', end: '2027-01-06T07:00+13:00', value: 'CORE' };
    const app = await openSyncedApp({ SleepAnalysis: [night] }, clock);
    clock.moveTo('America/Los_Angeles');
    await app.syncSamples();
    expect(await app.readDays('2027-01-04', '2027-01-07')).toMatchObject([
      { date: '2027-01-06', sleep: 480 },
    ]);
  });
});

describe('heart and workouts', () => {
  test('converts HRV from seconds to milliseconds of SDNN', async () => {
    const app = await openSyncedApp({
      HeartRateVariability: [{ start: '2027-01-06T03:00Z', value: 0.045 }],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ hrv: 45, bases: { hrv: 'sdnn' } });
  });

  test('dates a resting heart rate by its midpoint', async () => {
    const app = await openSyncedApp({
      RestingHeartRate: [{ start: '2027-01-05T23:00Z', end: '2027-01-06T15:00Z', value: 58 }],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ hr: 58, bases: { hr: 'resting' } });
  });

  test('gives a densely sampled workout the weight of one hour in the average', async () => {
    const rest = ['08', '09', '10'].map((hour) => ({ start: `2027-01-06T${hour}:00Z`, value: 60 }));
    const workout = Array.from({ length: 50 }, (_, index) => ({
      start: `2027-01-06T12:${10 + index}Z`,
      value: 160,
    }));
    const app = await openSyncedApp({ HeartRate: [...rest, ...workout] });
    expect(await app.readDay('2027-01-06')).toMatchObject({ hr: 85, bases: { hr: 'average' } });
  });

  test('counts overlapping workouts once', async () => {
    const app = await openSyncedApp({
      Workout: [
        { start: '2027-01-06T12:00Z', end: '2027-01-06T12:30Z' },
        { start: '2027-01-06T12:10Z', end: '2027-01-06T12:45Z' },
      ],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ exercise: 45 });
  });
});

describe('access', () => {
  test('requests six read permissions and no write permission', async () => {
    const { nativeModule } = await openSyncedApp({});
    expect(nativeModule.initHealthKit.mock.calls[0][0].permissions).toEqual({
      read: [
        'SleepAnalysis',
        'StepCount',
        'Workout',
        'RestingHeartRate',
        'HeartRate',
        'HeartRateVariability',
      ],
      write: [],
    });
  });

  test('reports a denial as no data, because HealthKit hides it', async () => {
    const app = await openApp({ SleepAnalysis: [NIGHT] });
    app.healthKit.isDenied = true;
    await app.enableAndSync();
    expect(app.getState().problem).toBe('noData');
  });

  test('reports a device without HealthKit as missing', async () => {
    const app = await openApp();
    app.healthKit.isAvailable = false;
    await app.enableAndSync();
    expect(app.getState().problem).toBe('missing');
  });

  test.each([
    [5, 'denied'],
    [6, 'locked'],
    [11, 'failed'],
  ])('classifies error code %i as %s in both error shapes', async (errorCode, expected) => {
    const app = await openApp();
    app.healthKit.errorCode = errorCode;
    await app.enableAndSync();
    expect(app.getState().outcomes).toMatchObject({ sleep: expected, hrv: expected });
  });

  test('keeps stored data while the phone is locked', async () => {
    const app = await openSyncedApp({ SleepAnalysis: [NIGHT], StepCount: [WALK] });
    app.healthKit.errorCode = 6;
    await app.syncSamples();
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 360, steps: 4000 });
  });

  test('reads again on the next tick after a locked first read', async () => {
    const app = await openApp({ SleepAnalysis: [NIGHT] });
    app.healthKit.errorCode = 6;
    await app.enableAndSync();
    app.healthKit.errorCode = null;
    await app.lifecycle.tick.emit();
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 360 });
  });
});
