import { daysIn, rangeEnding } from '@/rules/days';
import { fakeClock } from '@tumwell/test/support/fakes/clock';
import {
  createFakeHealthConnect,
  createNativeError,
} from '@tumwell/test/support/fakes/healthConnect';
import { openHealthApp } from '@tumwell/test/support/healthApp';
import { testPorts } from '@tumwell/test/support/testPorts';

import { createHealthConnectSource } from '../healthConnect';

async function openApp(records = {}, clock = fakeClock()) {
  const { state, client } = createFakeHealthConnect(clock);
  state.records = records;
  const source = createHealthConnectSource(client as never, clock, { openURL: jest.fn() });
  const app = await openHealthApp(testPorts({ clock, health: source }));
  return { ...app, healthConnect: state, client, source };
}

async function openSyncedApp(records, clock?) {
  const app = await openApp(records, clock);
  await app.enableAndSync();
  return app;
}

/** An interval record between two UTC clock times on `date`. */
function buildInterval(start: string, end: string, fields = {}, date = '2027-01-06') {
  return { startTime: `${date}T${start}:00Z`, endTime: `${date}T${end}:00Z`, ...fields };
}

describe('steps', () => {
  test('uses the de-duplicated total, not the sum or the largest of the sources', async () => {
    const app = await openSyncedApp({
      Steps: [
        buildInterval('09:00', '10:00', { count: 6000 }),
        buildInterval('09:00', '10:00', { count: 6400, isDuplicate: true }),
        buildInterval('17:00', '18:00', { count: 6500 }),
        buildInterval('17:00', '18:00', { count: 5800, isDuplicate: true }),
      ],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ steps: 12_500 });
  });

  test('does not prorate a whole-day record that is read at 11:47', async () => {
    const wholeDay = buildInterval('00:00', '23:59', { count: 9878 });
    const app = await openSyncedApp({ Steps: [wholeDay] }, fakeClock('2027-01-06T11:47Z'));
    expect(await app.readDay('2027-01-06')).toMatchObject({ steps: 9878 });
  });

  test('puts steps from 00:51 at UTC+1 on that local date', async () => {
    const app = await openSyncedApp(
      {
        Steps: [
          { startTime: '2027-01-05T23:51:00Z', endTime: '2027-01-06T00:40:00Z', count: 5000 },
        ],
      },
      fakeClock('2027-01-07T15:00Z', 'Europe/Paris')
    );
    expect(await app.readDays('2027-01-05', '2027-01-06')).toMatchObject([
      { date: '2027-01-06', steps: 5000 },
    ]);
  });

  test('counts the day of the autumn clock change as 25 hours', async () => {
    const app = await openSyncedApp(
      {
        Steps: [
          buildInterval('04:10', '04:20', { count: 100 }, '2027-11-07'),
          buildInterval('04:40', '04:50', { count: 20 }, '2027-11-08'),
          buildInterval('05:10', '05:20', { count: 3 }, '2027-11-08'),
        ],
      },
      fakeClock('2027-11-08T20:00Z', 'America/New_York')
    );
    expect(await app.readDays('2027-11-06', '2027-11-08')).toMatchObject([
      { date: '2027-11-07', steps: 120 },
      { date: '2027-11-08', steps: 3 },
    ]);
  });

  test('returns 30 whole days when 500 are requested on the day of the grant', async () => {
    const range = rangeEnding('2027-01-07', 500);
    const Steps = daysIn(rangeEnding(range.to, 60)).flatMap((date) => [
      buildInterval('08:00', '09:00', { count: 3000 }, date),
      buildInterval('18:00', '19:00', { count: 2000 }, date),
    ]);
    const { source } = await openApp({ Steps });
    await source.requestAccess();
    const readings = await source.read('steps', range);
    expect(readings.map(({ value }) => value)).toEqual(Array(30).fill(5000));
  });

  test('makes one call when there are no steps', async () => {
    const { client } = await openSyncedApp({});
    expect(client.aggregateRecord).toHaveBeenCalledTimes(1);
  });
});

describe('sleep', () => {
  test('counts a night recorded by two apps once', async () => {
    const session = buildInterval('00:00', '06:00', { stages: [] });
    const app = await openSyncedApp({ SleepSession: [session, session] });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 360 });
  });

  test('subtracts stages 1, 3 and 7 from a session with no asleep stage', async () => {
    const stages = [
      buildInterval('00:00', '00:20', { stage: 1 }),
      buildInterval('03:00', '03:10', { stage: 3 }),
      buildInterval('07:30', '08:00', { stage: 7 }),
    ];
    const app = await openSyncedApp({
      SleepSession: [buildInterval('00:00', '08:00', { stages })],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 420 });
  });

  test('counts only stages 2, 4, 5 and 6 when a session has asleep stages', async () => {
    const stages = [0, 1, 2, 3, 4, 5, 6, 7].map((stage) =>
      buildInterval(`0${stage}:00`, `0${stage + 1}:00`, { stage })
    );
    const app = await openSyncedApp({
      SleepSession: [buildInterval('00:00', '08:00', { stages })],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ sleep: 240 });
  });

  test('dates a night by the zone offset of its record', async () => {
    const offset = { id: '+13:00', totalSeconds: 46_800 };
    const stages = [buildInterval('10:00', '18:00', { stage: 4 })];
    const session = buildInterval('10:00', '18:00', {
      startZoneOffset: offset,
      endZoneOffset: offset,
      stages,
    });
    const app = await openSyncedApp({ SleepSession: [session] });
    expect(await app.readDay('2027-01-07')).toMatchObject({ sleep: 480 });
  });
});

describe('heart and workouts', () => {
  test.each([null, ''] as const)('reads 1,001 records when the last token is %p', async (token) => {
    const records = Array.from({ length: 1001 }, (_, index) => ({
      time: new Date(Date.UTC(2027, 0, 6, 0, index)).toISOString(),
      heartRateVariabilityMillis: 40,
    }));
    const { source, healthConnect } = await openApp({ HeartRateVariabilityRmssd: records });
    healthConnect.lastPageToken = token;
    await source.requestAccess();
    expect(await source.read('hrv', rangeEnding('2027-01-07', 7))).toHaveLength(1001);
  });

  test('reads HRV as milliseconds of RMSSD', async () => {
    const record = {
      time: '2027-01-06T03:00:00Z',
      zoneOffset: null,
      heartRateVariabilityMillis: 38,
    };
    const app = await openSyncedApp({ HeartRateVariabilityRmssd: [record] });
    expect(await app.readDay('2027-01-06')).toMatchObject({ hrv: 38, bases: { hrv: 'rmssd' } });
  });

  test('parses a time with nine fraction digits', async () => {
    const record = { time: '2027-01-06T23:59:59.999999999Z', zoneOffset: null, beatsPerMinute: 57 };
    const app = await openSyncedApp({ RestingHeartRate: [record] });
    expect(await app.readDay('2027-01-06')).toMatchObject({ hr: 57, bases: { hr: 'resting' } });
  });

  test('averages heart rate over the hours that have data', async () => {
    const app = await openSyncedApp({
      HeartRate: [
        buildInterval('08:00', '09:00', { samples: [{ beatsPerMinute: 60 }] }),
        buildInterval('12:00', '13:00', { samples: [{ beatsPerMinute: 90 }] }),
      ],
    });
    expect(await app.readSamples()).toMatchObject([{ type: 'hr', basis: 'average', value: 75 }]);
  });

  test('counts overlapping workouts once', async () => {
    const app = await openSyncedApp({
      ExerciseSession: [buildInterval('12:00', '12:30'), buildInterval('12:10', '12:45')],
    });
    expect(await app.readDay('2027-01-06')).toMatchObject({ exercise: 45 });
  });
});

describe('access', () => {
  test('requests six read permissions and no write permission', async () => {
    const { client } = await openSyncedApp({});
    const [permissions] = client.requestPermission.mock.calls[0];
    expect(permissions.map(({ accessType }) => accessType)).toEqual(Array(6).fill('read'));
  });

  test.each([
    [1, 'missing'],
    [2, 'outdated'],
  ])('reports SDK status %i as %s', async (sdkStatus, expected) => {
    const app = await openApp();
    app.healthConnect.sdkStatus = sdkStatus;
    await app.enableAndSync();
    expect(app.getState().problem).toBe(expected);
  });

  test('returns the granted kinds after a partial grant', async () => {
    const { source, healthConnect } = await openApp();
    healthConnect.refusedTypes = ['HeartRate', 'RestingHeartRate', 'HeartRateVariabilityRmssd'];
    expect((await source.requestAccess()).granted).toEqual(['sleep', 'steps', 'exercise']);
  });

  test('detects revoked permissions at the next sync', async () => {
    const app = await openSyncedApp({});
    app.healthConnect.grantedTypes = [];
    await app.syncSamples();
    expect(app.getState().problem).toBe('revoked');
  });

  test.each([
    ['UNDERLYING_ERROR', 'API call quota exceeded', 'busy'],
    ['PERMISSION_ERROR', 'Caller lacks permission', 'denied'],
    ['SERVICE_UNAVAILABLE', 'Service not available', 'failed'],
  ])('classifies %s with message "%s" as %s', async (code, message, expected) => {
    const app = await openApp();
    app.healthConnect.errors.Steps = createNativeError(code, message);
    await app.enableAndSync();
    expect(app.getState().outcomes.steps).toBe(expected);
  });
});
