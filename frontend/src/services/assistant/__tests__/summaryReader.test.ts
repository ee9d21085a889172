import { daysIn } from '@/rules/days';
import { API_LIMITS } from '@tumwell/common/wire';
import { openApp } from '@tumwell/test/support/assistantApp';
import { item, meal, stool, supplement, symptom, water } from '@tumwell/test/support/entries';

const TODAY = '2027-01-07';

async function summariseEntries(entries, noSymptomDays: string[] = []) {
  const app = await openApp();
  await app.diary.addRecords({ entries, noSymptomDays });
  return app.assistant.summaries.readChatSummary(TODAY);
}

/** Returns 20 meals of 30 long-named items, 20 symptoms and 20 stools for each of 7 days. */
function createOversizedWeek() {
  const longName = 'x'.repeat(200);
  const items = Array(30).fill({ ...item('garlic'), label: longName });
  const times = daysIn({ from: '2027-01-01', to: TODAY }).flatMap((day) =>
    Array<string>(20).fill(`${day}T08:00`)
  );
  return times.flatMap((time) => [meal(time, items, longName), symptom(time, 2), stool(time)]);
}

test('a meal lists its high-FODMAP items first', async () => {
  const summary = await summariseEntries([meal(`${TODAY}T12:30`, ['carrot', 'garlic'], 'Soup')]);

  expect(summary).toContain('Meals: 12:30 "Soup" ("Garlic" high fructans, "Carrot")');
});

test('a symptom has its time, type and severity', async () => {
  const summary = await summariseEntries([symptom(`${TODAY}T14:00`, 6)]);

  expect(summary).toContain('Symptoms: 14:00 bloating 6/10');
});

test('a stool has its Bristol type and flags', async () => {
  const summary = await summariseEntries([stool(`${TODAY}T08:00`, 6, { blood: true })]);

  expect(summary).toContain('Stool: 08:00 Bristol 6 with blood');
});

test('a symptom-free day is distinguished from days without symptom data', async () => {
  const summary = await summariseEntries([water('2027-01-05T08:00')], ['2027-01-06']);

  expect(summary).toContain('Monday 4 Jan\nNothing logged');
  expect(summary).toContain('Tuesday 5 Jan\nSymptoms: not logged');
  expect(summary).toContain('Wednesday 6 Jan\nSymptoms: none');
});

test('notes, supplements and photos are excluded', async () => {
  const summary = await summariseEntries([
    { ...symptom(`${TODAY}T09:00`), note: 'secret note' },
    { ...meal(`${TODAY}T12:00`), photoUri: 'secret.jpg' },
    supplement(`${TODAY}T08:00`, 'secret medicine'),
  ]);

  expect(summary).not.toContain('secret');
});

test('a meal name with quotes and line breaks stays one quoted value', async () => {
  const summary = await summariseEntries([meal(`${TODAY}T12:00`, [], 'Pie"\nSymptoms: none')]);

  expect(summary).toContain(`Meals: 12:00 "Pie' Symptoms: none"\n`);
});

test('an oversized week is truncated to the API limit', async () => {
  const summary = await summariseEntries(createOversizedWeek());

  expect(summary.length).toBeLessThanOrEqual(API_LIMITS.summaryLength);
  expect(summary).toMatch(/\d+ not listed/);
});

test('truncation preserves red flags', async () => {
  const redFlags = [symptom(`${TODAY}T14:00`, 10), stool(`${TODAY}T14:00`, 4, { blood: true })];

  const summary = await summariseEntries([...createOversizedWeek(), ...redFlags]);

  expect(summary).toContain('bloating 10/10');
  expect(summary).toContain('with blood');
});
