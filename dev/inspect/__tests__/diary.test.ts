import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FILE_ERROR_MESSAGES } from '@/rules/diaryFile/fileErrors';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { MINIMAL_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { fakeClock } from '@tumwell/test/support/fakes/clock';
import { fakeEntitlements } from '@tumwell/test/support/fakes/entitlements';

import { sampleDiary } from '../../sample/diary';
import { inspectDiaries } from '../diary';

const NOW = '2027-01-07T15:00:00Z';
const directory = mkdtempSync(join(tmpdir(), 'tumwell-inspect-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Writes each text to a file, and returns the parsed output lines. */
async function inspectTexts(...texts: string[]) {
  const paths = texts.map((text, index) => {
    const path = join(directory, `${index}.json`);
    writeFileSync(path, text);
    return path;
  });
  const results = [];
  for await (const result of inspectDiaries(['--now', NOW, ...paths])) {
    results.push(JSON.parse(JSON.stringify(result)));
  }
  return results;
}

test('reports the streak, scores, health days, links, transit and triggers', async () => {
  const [result] = await inspectTexts(serializeDocument(MINIMAL_DOCUMENT));
  expect(result).toMatchObject({
    streak: 2,
    loggedDays: 2,
    scores: [
      { date: '2027-01-05', score: 75 },
      { date: '2027-01-06', score: 72 },
    ],
    healthDays: [
      { date: '2027-01-06', sleep: 420, steps: null, hr: null, hrv: null, exercise: null },
    ],
    healthLinks: expect.arrayContaining([
      expect.objectContaining({ metric: 'sleep', lagDays: 0, verdict: 'tooFewDays' }),
    ]),
    transit: { meanHours: 24, lowHours: 6, highHours: 72 },
    triggers: [],
  });
});

test('reports an invalid file and continues with the next one', async () => {
  const results = await inspectTexts('{"formatVersion":', serializeDocument({}));
  expect(results).toMatchObject([{ error: FILE_ERROR_MESSAGES.truncated }, { loggedDays: 0 }]);
});

test('agrees with the derived arrays that the app exports', async () => {
  const diary = sampleDiary(fakeClock(NOW), 56);
  const app = await openBackupApp(diary, { entitlements: fakeEntitlements(true) });
  const backup = await app.exportText('json');
  const { settings, dailyScores, triggerCandidates } = JSON.parse(backup);
  const expectedTriggers = triggerCandidates.map(
    ({ status, ...candidate }: { status: string }) => candidate
  );

  const [result] = await inspectTexts(backup);
  expect(result).toMatchObject({
    streak: settings.streak,
    scores: dailyScores,
    triggers: expectedTriggers,
  });
  expect(result.triggers[0]).toMatchObject({ labels: [expect.any(String)], standsOut: true });
});
