import { ofKind } from '@/rules/diaryDays';
import { sampleDiary } from '@tumwell/dev/sample/diary';

import { countRows } from '../support/browserSql';
import { expect, test } from '../support/browserTest';
import {
  COMPLETE_DOCUMENT,
  countRecords,
  MINIMAL_DOCUMENT,
  serializeDocument,
} from '../support/diaryFile';
import { meal, water } from '../support/entries';
import { fakeClock } from '../support/fakes/clock';
import { chooseFile, exportFile } from '../support/fileTransfer';

test('check 11: the JSON export has every entity array, with matching counts', async ({
  phone,
  page,
}) => {
  const { entries, noSymptomDays } = sampleDiary(fakeClock('2026-12-20T23:00:00Z'), 14);
  await phone.open({ entries, noSymptomDays, switches: { premium: 'premium' } });
  await phone.tap('More', 'Settings', 'Restore');
  await chooseFile(phone, serializeDocument(COMPLETE_DOCUMENT));
  await phone.tap('Restore', 'Done');

  const backup = await exportFile(phone, 'JSON backup');
  const counts = countRecords(JSON.parse(backup.text));
  expect(Object.values(counts)).not.toContain(0);
  // COMPLETE_DOCUMENT adds one record of each entity, on two more days.
  expect(counts).toEqual({
    meals: ofKind(entries, 'meal').length + 1,
    symptoms: ofKind(entries, 'symptom').length + 1,
    stools: ofKind(entries, 'stool').length + 1,
    waters: ofKind(entries, 'water').length + 1,
    supplements: ofKind(entries, 'supplement').length + 1,
    moodStress: ofKind(entries, 'mood').length + 1,
    noSymptomDays: noSymptomDays.length + 1,
    dailyScores: await countRows(page, 'daily_scores'),
    triggerCandidates: await countRows(page, 'trigger_candidates'),
    transitProfiles: 1,
    ingredients: 1,
    healthSamples: 1,
    challenges: 1,
    programs: 1,
    chatMessages: 1,
    weeklyReports: 1,
    pastWaterGoals: 2,
  });
});

test('Settings says that an export is the only backup, and when the last was made', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('More', 'Settings');
  await phone.sees('an export is your only backup', 'No backup yet');
  const backup = await exportFile(phone, 'JSON backup');
  expect(backup.name).toBe('tumwell-2027-01-07.json');
  await phone.sees('Last backup: Today');
});

test('a failed export shows an error and is not recorded as a backup', async ({ phone }) => {
  await phone.open({ switches: { shareSheet: 'failing' } });
  await phone.tap('More', 'Settings', 'Export', 'JSON backup');
  await phone.sees('The file could not be made');
  await phone.tap('Close');
  await phone.sees('No backup yet');
});

test('export, delete all and two restores give the same score and streak', async ({
  phone,
  page,
}) => {
  const entries = [meal('2027-01-06T13:00', ['rice'], 'Müsli'), water('2027-01-07T09:00', 1000)];
  await phone.open({ entries, settings: { waterGoalMl: 2500 } });
  await phone.tap('More', 'Settings');
  const backup = await exportFile(phone, 'JSON backup');
  await phone.tap('Delete all data', 'Delete everything');
  await phone.sees('Welcome to Tumwell');

  await phone.tap('Restore from a backup');
  await chooseFile(phone, backup.text);
  await phone.sees('6 Jan 2027 to 7 Jan 2027', 'Photos are not included');
  await expect(page.getByRole('listitem')).toHaveText([/Meals1 new/, /Water1 new/]);
  await phone.tap('Restore');
  await phone.sees('2 entries added');
  await phone.tap('Done', 'Get started', 'Continue', 'Skip for now', 'Skip for now');
  await phone.tap('Start my diary');
  await phone.seesScore(88);
  await expect(page.getByLabel('Streak: 2 days')).toBeVisible();

  await phone.tap('More', 'Settings', 'Restore');
  await chooseFile(phone, backup.text);
  await phone.sees('Nothing new in this backup');
});

test('a truncated file is rejected, and the ten stored entries remain', async ({ phone }) => {
  await phone.open({ entries: Array.from({ length: 10 }, () => water('2027-01-07T09:00')) });
  await phone.tap('More', 'Settings', 'Restore');
  const text = serializeDocument(MINIMAL_DOCUMENT);
  await chooseFile(phone, text.slice(0, text.length / 2));
  await phone.sees('Nothing was changed', 'it has been cut short');

  await phone.tap('Close');
  const csv = await exportFile(phone, 'CSV spreadsheet');
  expect(csv.text).toMatch(/^\uFEFFrecord,.*\r\n(water,.*\r\n){10}daily score,/);
});

test('delete all changes nothing until it is confirmed', async ({ phone, page }) => {
  await phone.open({ entries: [water('2027-01-07T09:00')] });
  await phone.tap('More', 'Settings', 'Delete all data', 'Keep my data');
  expect(await countRows(page, 'entries')).toBe(1);

  await phone.tap('Delete all data', 'Delete everything');
  await phone.sees('Welcome to Tumwell', 'All your data has been deleted');
  expect(await countRows(page, 'entries')).toBe(0);
});
