import { addResumeDate, insertPrograms } from '@/services/database/programRepository';
import { openCore } from '@/store/core';
import { meal, symptom } from '@tumwell/test/support/entries';
import { buildProgramDiary } from '@tumwell/test/support/programDiary';
import { testPorts } from '@tumwell/test/support/testPorts';

import { readPrograms } from '../readPrograms';

const START_DATE = '2027-01-01';
const DAY_42 = '2027-02-11';

let core;
beforeEach(async () => {
  core = await openCore(testPorts());
  const record = { startDate: START_DATE, resumeDates: [] };
  await core.db.write(['program'], (sql) => insertPrograms(sql, [record]));
});

const logDays = (from, to) => core.diary.addRecords(buildProgramDiary({ from, to }));
const resumeProgram = (day) =>
  core.db.write(['program'], (sql) => addResumeDate(sql, START_DATE, day));

async function readProgramOn(day, time = '15:00') {
  core.ports.clock.set(`${day}T${time}Z`);
  const [program] = await readPrograms(core);
  return { state: program.state, dayCount: program.days.length, daysLogged: program.daysLogged };
}

describe('a program day', () => {
  const NOON = `${START_DATE}T12:00`;

  test.each([
    {
      name: 'a meal and a symptom',
      entries: [meal(NOON), symptom(NOON)],
      noSymptomDays: [],
      expected: 1,
    },
    {
      name: 'a meal and a "no symptoms" tap',
      entries: [meal(NOON)],
      noSymptomDays: [START_DATE],
      expected: 1,
    },
    { name: 'only a meal', entries: [meal(NOON)], noSymptomDays: [], expected: 0 },
    { name: 'only a symptom', entries: [symptom(NOON)], noSymptomDays: [], expected: 0 },
  ])('with $name gives daysLogged $expected', async ({ entries, noSymptomDays, expected }) => {
    await core.diary.addRecords({ entries, noSymptomDays });
    expect(await readProgramOn(START_DATE)).toMatchObject({ daysLogged: expected });
  });

  test('includes the hours after midnight up to the day-start hour', async () => {
    await core.settings.getState().change({ dayStartHour: 8 });
    const entries = [meal('2027-01-01T23:00'), symptom('2027-01-02T02:00')];
    await core.diary.addRecords({ entries, noSymptomDays: [] });
    expect(await readProgramOn('2027-01-02', '07:00')).toMatchObject({
      dayCount: 1,
      daysLogged: 1,
    });
  });

  test('is day 1 when a time zone change puts today before the start date', async () => {
    expect(await readProgramOn('2026-12-31')).toMatchObject({ state: 'active', dayCount: 1 });
  });
});

describe('after 5 logged days, the program', () => {
  beforeEach(() => logDays(START_DATE, '2027-01-05'));

  test('stays active until the third unlogged day ends', async () => {
    expect(await readProgramOn('2027-01-08', '23:59')).toMatchObject({ state: 'active' });
  });

  test('lapses after 3 consecutive unlogged days', async () => {
    expect(await readProgramOn('2027-01-09', '00:00')).toMatchObject({ state: 'lapsed' });
  });

  test('stays active when the unlogged days are not consecutive', async () => {
    await logDays('2027-01-08', '2027-01-08');
    expect(await readProgramOn('2027-01-11')).toMatchObject({ state: 'active' });
  });

  test('stops counting days while it is lapsed', async () => {
    expect(await readProgramOn('2027-06-01')).toMatchObject({ state: 'lapsed', dayCount: 8 });
  });

  test('continues from the next day number when it is resumed', async () => {
    await resumeProgram('2027-06-01');
    expect(await readProgramOn('2027-06-01')).toMatchObject({ state: 'active', dayCount: 9 });
  });

  test('can lapse again after it is resumed', async () => {
    await resumeProgram('2027-06-01');
    expect(await readProgramOn('2027-06-10')).toMatchObject({ state: 'lapsed', dayCount: 11 });
  });

  test('is active without a resume once a missed day is filled in', async () => {
    await logDays('2027-01-07', '2027-01-07');
    expect(await readProgramOn('2027-01-09')).toMatchObject({ state: 'active', dayCount: 9 });
  });

  test('completes later by the days it was lapsed', async () => {
    await resumeProgram('2027-06-01');
    await logDays('2027-06-01', '2027-07-04');
    expect(await readProgramOn('2027-07-04')).toEqual({
      state: 'completed',
      dayCount: 42,
      daysLogged: 39,
    });
  });
});

describe('after 41 logged days, the program', () => {
  beforeEach(() => logDays(START_DATE, '2027-02-10'));

  test('is active while day 42 can still be logged', async () => {
    expect(await readProgramOn(DAY_42)).toMatchObject({ state: 'active', dayCount: 42 });
  });

  test('completes when day 42 is logged', async () => {
    await logDays(DAY_42, DAY_42);
    expect(await readProgramOn(DAY_42)).toMatchObject({ state: 'completed', daysLogged: 42 });
  });

  test('completes when day 42 ends unlogged', async () => {
    expect(await readProgramOn('2027-02-12')).toMatchObject({ state: 'completed', daysLogged: 41 });
  });
});
