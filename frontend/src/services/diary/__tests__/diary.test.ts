import { openCore } from '@/store/core';
import { at, meal, symptom, water } from '@tumwell/test/support/entries';
import { testPorts } from '@tumwell/test/support/testPorts';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function open() {
  const ports = testPorts();
  const core = await openCore(ports);
  const scores = async () =>
    Object.fromEntries((await core.diary.readScores(JANUARY)).map((one) => [one.day, one.score]));
  return { ...core, ports, scores, change: core.settings.getState().change };
}

test('deleting the only entry of a day takes its score away', async () => {
  const { diary, scores } = await open();
  const entry = symptom('2027-01-07T09:00', 7);
  await diary.save(entry);
  expect(await scores()).toEqual({ '2027-01-07': 66 });
  await diary.remove(entry);
  expect(await scores()).toEqual({});
});

test('saving an entry again replaces it, and rescores the day that it left', async () => {
  const { diary, scores } = await open();
  const entry = water('2027-01-07T09:00', 1000);
  await Promise.all([diary.save(entry), diary.save(entry)]);
  expect((await diary.readDay('2027-01-07')).entries).toEqual([entry]);
  await diary.save({ ...entry, at: at('2027-01-05T09:00') });
  expect(await scores()).toEqual({ '2027-01-05': 90 });
});

test('remove returns the day that it emptied', async () => {
  const { diary } = await open();
  const entry = water('2027-01-07T09:00');
  await diary.save(entry);
  expect(await diary.remove(entry)).toMatchObject([{ day: '2027-01-07', entries: [] }]);
});

test('save returns both days when it moves an entry', async () => {
  const { diary } = await open();
  const entry = water('2027-01-07T09:00');
  const movedEntry = { ...entry, at: at('2027-01-06T09:00') };
  await diary.save(entry);
  expect(await diary.save(movedEntry)).toMatchObject([
    { day: '2027-01-06', entries: [movedEntry] },
    { day: '2027-01-07', entries: [] },
  ]);
});

test('text is stored exactly as it was typed', async () => {
  const { diary } = await open();
  const entry = meal('2027-01-07T09:00', ['oats'], `Müsli'); DROP TABLE entries; -- "\\ 🥣\n`);
  await diary.save(entry);
  expect(await diary.readLatest('meal', 5)).toEqual([entry]);
});

test('a past day keeps the water goal that it had', async () => {
  const { diary, scores, change, ports } = await open();
  await diary.save(water('2027-01-06T09:00', 1000));
  await diary.save(water('2027-01-07T09:00', 1000));
  await change({ waterGoalMl: 3000 });
  await change({ waterGoalMl: 1000 });
  expect(await scores()).toEqual({ '2027-01-06': 90, '2027-01-07': 100 });

  ports.clock.set('2027-01-08T12:00:00Z');
  await change({ waterGoalMl: 4000 });
  expect(await scores()).toEqual({ '2027-01-06': 90, '2027-01-07': 100 });
});

test('the goal chosen at onboarding also serves days that are filled in later', async () => {
  const { diary, scores, change } = await open();
  await change({ waterGoalMl: 1000 });
  await diary.save(water('2027-01-05T09:00', 1000));
  expect(await scores()).toEqual({ '2027-01-05': 100 });
});

test('a later start to the day keeps a night shift together', async () => {
  const { diary, scores, change } = await open();
  await diary.save(water('2027-01-04T23:00', 500));
  await diary.save(water('2027-01-05T02:00', 500));
  await change({ dayStartHour: 8 });
  expect(await scores()).toEqual({ '2027-01-04': 90 });
  await change({ dayStartHour: 0 });
  expect(await scores()).toEqual({ '2027-01-04': 85, '2027-01-05': 85 });
});

test('a symptom overrides the day’s "no symptoms" tap for as long as it is there', async () => {
  const { diary } = await open();
  const entry = symptom('2027-01-07T09:00');
  await diary.markNoSymptoms('2027-01-07', true);
  await diary.save(entry);
  expect((await diary.readDay('2027-01-07')).noSymptoms).toBe(false);
  await diary.remove(entry);
  expect((await diary.readDay('2027-01-07')).noSymptoms).toBe(true);
});

test('a write that fails part-way leaves nothing behind and tells no listener', async () => {
  const { diary, db, ports } = await open();
  const entry = water('2027-01-07T09:00');
  await diary.save(entry);
  const listener = jest.fn();
  db.onChange(['diary'], listener);
  jest.spyOn(await ports.connectSql(), 'run').mockRejectedValueOnce(new Error('disk full'));

  await expect(diary.save({ ...entry, ml: 900 })).rejects.toThrow('disk full');
  expect((await diary.readDay('2027-01-07')).entries).toEqual([entry]);
  expect(listener).not.toHaveBeenCalled();
});
