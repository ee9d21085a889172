import { test } from '../support/browserTest';
import { buildProgramDiary, GARLIC_DAYS } from '../support/programDiary';
import { shoot } from '../support/shoot';

const switches = { premium: 'premium' };

test('a new program', async ({ phone }) => {
  await phone.open({ switches });
  await phone.tap('More', 'Six-week program');
  await shoot(phone, 'program-new');
  await phone.tap('Start the program');
  await phone.sees('Week 1 of 6');
  await shoot(phone, 'program-first-day');
});

test('a program that lapses, resumes and finds a trigger', async ({ phone }) => {
  const diary = buildProgramDiary({
    from: '2027-01-07',
    to: '2027-02-21',
    skippedDays: [
      '2027-01-10',
      '2027-01-22',
      '2027-01-25',
      '2027-01-26',
      '2027-01-27',
      '2027-01-28',
    ],
    garlicDays: GARLIC_DAYS,
  });
  await phone.open({ switches, ...diary });
  await phone.tap('More', 'Six-week program', 'Start the program');
  await phone.sees('Week 1 of 6');
  await phone.returnAt('2027-01-24T15:00Z');
  await phone.sees('Week 3 of 6', 'Found so far');
  await shoot(phone, 'program-active');
  await phone.returnAt('2027-01-29T15:00Z');
  await phone.sees('Lapsed after');
  await shoot(phone, 'program-lapsed');
  await phone.tap('Resume');
  await phone.sees('Today counts');
  await shoot(phone, 'program-resumed');
  await phone.returnAt('2027-02-20T15:00Z');
  await phone.sees('What you found');
  await shoot(phone, 'program-complete');
  await phone.tap('Start another');
  await shoot(phone, 'program-restart');
});

test('a program that finds no trigger', async ({ phone }) => {
  await phone.open({ switches, ...buildProgramDiary({ from: '2027-01-07', to: '2027-02-17' }) });
  await phone.tap('More', 'Six-week program', 'Start the program');
  await phone.sees('Week 1 of 6');
  await phone.returnAt('2027-02-17T15:00Z');
  await phone.sees('No trigger found');
  await shoot(phone, 'program-no-trigger');
});
