import { CARE_ADVICE, EMERGENCY_SIGNS } from '@/config/careAdvice';
import { createChallengeService } from '@/services/reintroduction/challengeService';
import { openRuntime } from '@/store/runtime';
import { findFoodByName } from '@tumwell/common/foods/table';
import { item, meal, stool, supplement, symptom, water } from '@tumwell/test/support/entries';
import { fakeEntitlements } from '@tumwell/test/support/fakes/entitlements';
import { testPorts } from '@tumwell/test/support/testPorts';

import { shareReport } from '../shareReport';

const DEFAULT_RANGE = { from: '2026-12-25', to: '2027-01-07' };
const FIVE_YEARS = { from: '2022-01-08', to: '2027-01-07' };

async function openApp(entries, { premium = false, settings = {} } = {}) {
  const runtime = await openRuntime(testPorts({ entitlements: fakeEntitlements(premium) }));
  await runtime.settings.getState().change(settings);
  await runtime.diary.addRecords({ entries, noSymptomDays: [] });
  return runtime;
}

async function createReport(runtime, range = DEFAULT_RANGE, onProgress = jest.fn()) {
  await shareReport(runtime, range, { signal: new AbortController().signal, onProgress });
  const [job] = runtime.ports.printer.shared;
  return { ...job, text: job.html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ') };
}

async function failGarlicChallenge(runtime) {
  await createChallengeService(runtime).startChallenge(findFoodByName('garlic'), [1, 2, 4], 'now');
  runtime.ports.clock.set('2027-01-07T19:00:00Z');
  await runtime.diary.save(symptom('2027-01-07T18:00', 7, 'pain'));
}

test('the file name states the range', async () => {
  const { fileName } = await createReport(await openApp([]));
  expect(fileName).toBe('Tumwell report, 25 December 2026 to 7 January 2027.pdf');
});

test('entries outside the range are excluded', async () => {
  const entries = [meal('2026-12-24T23:59', [], 'Mince pie'), meal('2026-12-25T00:00', [], 'Cake')];
  const { text } = await createReport(await openApp(entries));
  expect(text).toContain('Cake');
  expect(text).not.toContain('Mince pie');
});

test('every user-entered field is escaped', async () => {
  const input = '<img src=x>';
  const entries = [
    meal('2027-01-05T13:00', [{ ...item('wheat bread', 200), label: input }], input),
    supplement('2027-01-05T14:00', input, { dose: input }),
    { ...symptom('2027-01-05T15:00'), note: input },
  ];
  const runtime = await openApp(entries, { settings: { conditions: ['coeliac'] } });
  const { html } = await createReport(runtime);
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toContain('<img');
});

test.each([
  ['blood', stool('2027-01-05T09:00', 4, { blood: true })],
  ['bloodyDiarrhoea', stool('2027-01-05T09:00', 6, { blood: true })],
  ['worstSeverity', symptom('2027-01-05T09:00', 10)],
])('the red flag %s has its date, clinician advice and emergency signs', async (flag, entry) => {
  const { text } = await createReport(await openApp([entry]));
  expect(text).toContain(`5 Jan. ${CARE_ADVICE[flag].advice} ${EMERGENCY_SIGNS}`);
});

test('diarrhoea at night has clinician advice', async () => {
  const { text } = await createReport(await openApp([stool('2027-01-05T03:00', 7)]));
  expect(text).toContain('5 Jan. Diarrhoea that wakes you should be checked by a clinician.');
});

test('a diary without red flags has no clinician advice', async () => {
  const { text } = await createReport(await openApp([symptom('2027-01-05T09:00', 9)]));
  expect(text).toContain('No red flags logged');
  expect(text).not.toContain('clinician');
});

test('a premium report lists a challenge with its portions and result', async () => {
  const runtime = await openApp([], { premium: true });
  await failGarlicChallenge(runtime);
  const { text } = await createReport(runtime);
  expect(text).toContain('1 g Pain, 7 of 10 2 g Not eaten 4 g Not eaten Not tolerated');
});

test('a free report omits stored challenges and suspects', async () => {
  const runtime = await openApp([]);
  await failGarlicChallenge(runtime);
  const { text } = await createReport(runtime);
  expect(text).not.toMatch(/Reintroduction challenges|Suspected foods|Likely triggers/);
});

test.each([
  [['coeliac'], true],
  [['ibs'], false],
])('with conditions %j, gluten is marked: %s', async (conditions, expected) => {
  const entries = [meal('2027-01-05T13:00', ['wheat bread'])];
  const { text } = await createReport(await openApp(entries, { settings: { conditions } }));
  expect(text.includes('Gluten')).toBe(expected);
});

test('dates include the year when the range exceeds one year', async () => {
  const runtime = await openApp([stool('2023-03-05T09:00', 4, { blood: true })]);
  const { text } = await createReport(runtime, FIVE_YEARS);
  expect(text).toContain('Blood in stool: 5 Mar 2023.');
});

test('progress increases monotonically over a long range', async () => {
  const onProgress = jest.fn();
  await createReport(await openApp([water('2027-01-05T09:00')]), FIVE_YEARS, onProgress);
  const values = onProgress.mock.calls.flat();
  expect(values.length).toBeGreaterThan(50);
  expect(values).toEqual([...values].sort((a, b) => a - b));
});

test('a report aborted while the diary is read is not printed', async () => {
  const runtime = await openApp([]);
  const sharePdf = jest.spyOn(runtime.ports.printer, 'sharePdf');
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await shareReport(runtime, DEFAULT_RANGE, options);
  expect(sharePdf).not.toHaveBeenCalled();
});
