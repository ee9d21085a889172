import { expect, test } from '../support/browserTest';
import { meal } from '../support/entries';
import type { Phone } from '../support/phone';
import { buildProgramDiary, GARLIC_DAYS } from '../support/programDiary';

const START_DATE = '2027-01-07';
const DAY_42 = '2027-02-17';

async function startProgram(phone: Phone, diary: object) {
  await phone.open({ switches: { premium: 'premium' }, ...diary });
  await phone.tap('More', 'Six-week program', 'Start the program');
  await phone.sees('Week 1 of 6');
}

test('a day with a meal counts once "No symptoms" is tapped', async ({ phone }) => {
  await startProgram(phone, { entries: [meal(`${START_DATE}T08:00`, ['rice'])] });
  await phone.sees('Today still needs', /^0\sdays logged/);
  await phone.tap('No symptoms');
  await phone.sees('Today counts', /^1\sday logged/);
});

test('a lapsed program resumes at the day where it paused', async ({ phone }) => {
  await startProgram(phone, buildProgramDiary({ from: START_DATE, to: '2027-01-11' }));
  await phone.returnAt('2027-02-01T09:00Z');
  await phone.sees('Lapsed after 3 unlogged days');
  await phone.tap('Resume the program', 'Back');
  await expect(phone.control('Six-week program')).toContainText('Day 9 of 42 · 5 days logged');
});

test('the closing summary names the trigger', async ({ phone }) => {
  const diary = buildProgramDiary({ from: START_DATE, to: DAY_42, garlicDays: GARLIC_DAYS });
  await startProgram(phone, diary);
  await phone.returnAt(`${DAY_42}T15:00Z`);
  await phone.sees('Program complete', /^1\strigger found/);
  await expect(phone.control('Garlic')).toContainText('High confidence');
});

test('the closing summary can be "No trigger found"', async ({ phone }) => {
  await startProgram(phone, buildProgramDiary({ from: START_DATE, to: DAY_42 }));
  await phone.returnAt(`${DAY_42}T15:00Z`);
  await phone.sees('Program complete', 'No trigger found');
});

test('a completed program can be started again', async ({ phone }) => {
  await startProgram(phone, buildProgramDiary({ from: START_DATE, to: DAY_42 }));
  await phone.returnAt('2027-03-01T09:00Z');
  await phone.tap('Start another six weeks', 'Start again');
  await phone.sees('Week 1 of 6');
});
