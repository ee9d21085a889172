import Papa from 'papaparse';

import { RECORD_NAMES } from '@/rules/diaryFile/format';
import type { Entitlement } from '@/types/premium';
import { sampleDiary } from '@tumwell/dev/sample/diary';
import type { Scenario } from '@tumwell/dev/scenarios';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { COMPLETE_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { meal, supplement, symptom, water } from '@tumwell/test/support/entries';
import { fakeClock } from '@tumwell/test/support/fakes/clock';
import { fakeEntitlements } from '@tumwell/test/support/fakes/entitlements';

const SAMPLE_DIARY = sampleDiary(fakeClock(), 70);
const FREE = { premium: false, premiumExpires: null };
const ACTIVE = { premium: true, premiumExpires: null };
const EXPIRED = { premium: false, premiumExpires: '2027-01-01T00:00:00.000Z' };

function openSampleApp(entitlement: Entitlement) {
  const entitlements = { ...fakeEntitlements(), current: async () => entitlement };
  return openBackupApp(SAMPLE_DIARY, { entitlements });
}

function parseCsv(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

async function exportCsvRows(scenario: Scenario) {
  const app = await openBackupApp(scenario);
  return parseCsv(await app.exportText('csv'));
}

test.each([
  ['active', ACTIVE],
  ['expired', EXPIRED],
])('includes the trigger analysis for an %s entitlement', async (_, entitlement) => {
  const app = await openSampleApp(entitlement);
  const document = JSON.parse(await app.exportText('json'));
  expect(document.transitProfiles).toHaveLength(1);
  expect(document.triggerCandidates).toContainEqual(
    expect.objectContaining({ name: 'Garlic', status: 'suspected' })
  );
});

test('has empty trigger arrays for a user who never had premium', async () => {
  const app = await openSampleApp(FREE);
  const document = JSON.parse(await app.exportText('json'));
  expect(document).toMatchObject({ transitProfiles: [], triggerCandidates: [] });
});

test.each(['json', 'csv'] as const)('omits photoUri from the %s export', async (format) => {
  const entries = [{ ...meal('2027-01-07T08:00'), photoUri: 'plate.jpg' }];
  const app = await openBackupApp({ entries });
  expect(await app.exportText(format)).not.toContain('plate.jpg');
});

test.each([
  ['json', '2027-01-07'],
  ['csv', null],
] as const)('after a %s export, lastExportDay is %s', async (format, expected) => {
  const app = await openBackupApp();
  await app.exportText(format);
  expect(app.settings.getState().settings.lastExportDay).toBe(expected);
});

test('reports progress that rises to 1', async () => {
  const app = await openSampleApp(FREE);
  const fractions: number[] = [];
  await app.exportText('json', (fraction) => fractions.push(fraction));
  expect(new Set(fractions).size).toBeGreaterThan(3);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});

describe('the CSV export', () => {
  test('has a row for every record of the JSON export', async () => {
    const app = await openSampleApp(ACTIVE);
    await app.settings.getState().change({ waterGoalMl: 1500 });
    await app.restoreText(serializeDocument(COMPLETE_DOCUMENT));
    const document = JSON.parse(await app.exportText('json'));
    const rows = parseCsv(await app.exportText('csv'));
    for (const [listName, recordName] of Object.entries(RECORD_NAMES)) {
      const matchingRows = rows.filter(({ record }) => record === recordName);
      expect(matchingRows).not.toHaveLength(0);
      expect(matchingRows).toHaveLength(document[listName].length);
    }
  });

  test('formats nested values as readable text', async () => {
    const app = await openSampleApp(ACTIVE);
    await app.restoreText(serializeDocument(COMPLETE_DOCUMENT));
    const lines = (await app.exportText('csv')).split('\r\n');
    expect(lines.filter((line) => /\[object|undefined|epochMs/.test(line))).toEqual([]);
  });

  test('starts with a UTF-8 byte order mark and the header', async () => {
    const app = await openBackupApp();
    expect(await app.exportText('csv')).toMatch(/^\uFEFFrecord,day,time,/);
  });

  test('keeps a note with a comma, quotes and a line break in one record', async () => {
    const note = 'After lunch, "sharp"\nthen dull';
    const rows = await exportCsvRows({ entries: [{ ...symptom('2027-01-07T09:00'), note }] });
    expect(rows[0]).toMatchObject({ record: 'symptom', note });
  });

  test('preserves non-ASCII text', async () => {
    const entries = [meal('2027-01-07T08:00', [], 'Müsli'), supplement('2027-01-07T10:00')];
    const rows = await exportCsvRows({ entries });
    expect(rows.slice(0, 2)).toMatchObject([{ name: 'Müsli' }, { dose: '25 µg' }]);
  });

  test('links each ingredient row to its meal by id', async () => {
    const lunch = meal('2027-01-07T13:00', ['garlic']);
    const rows = await exportCsvRows({ entries: [lunch] });
    expect(rows.slice(0, 2)).toMatchObject([
      { record: 'meal', id: lunch.id },
      { record: 'ingredient', id: lunch.id, name: 'Garlic', level: 'high' },
    ]);
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsoup', ' =1+1'])(
    'escapes the formula %j',
    async (name) => {
      const rows = await exportCsvRows({ entries: [meal('2027-01-07T08:00', [], name)] });
      expect(rows[0]?.name).toBe(`'${name}`);
    }
  );

  test('uses the diary day and the local time of the entry', async () => {
    const entries = [water('2027-01-05T02:00+13:00')];
    const rows = await exportCsvRows({ entries, settings: { dayStartHour: 8 } });
    expect(rows[0]).toMatchObject({ day: '2027-01-04', time: '02:00' });
  });
});
