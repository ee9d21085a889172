import { daysIn, rangeEnding } from '@/rules/days';
import { serializeDocument } from '@tumwell/test/support/diaryFile';
import { writeDumpFile } from '@tumwell/test/support/dumpFile';

import { inspectDiaries } from '../diary';

async function inspectDocument(document: object) {
  const path = writeDumpFile(serializeDocument(document), '.json');
  const records = [];
  for await (const record of inspectDiaries(['--now', '2027-01-07T15:00:00Z', path]))
    records.push(record);
  return records[0];
}

function buildSleepSample(date: string, hours: number, id = date) {
  return {
    id,
    type: 'sleep',
    basis: 'asleep',
    value: hours * 60,
    unit: 'min',
    start: `${date}T00:00:00+02:00`,
    end: `${date}T0${hours}:00:00+02:00`,
  };
}

test('healthDays merges overlapping sleep on a date with no entries', async () => {
  const healthSamples = [
    buildSleepSample('2027-01-06', 6, 'a'),
    buildSleepSample('2027-01-06', 7, 'b'),
  ];
  expect(await inspectDocument({ healthSamples })).toMatchObject({
    healthDays: [
      { date: '2027-01-06', sleep: 420, steps: null, hr: null, hrv: null, exercise: null },
    ],
  });
});

test('healthLinks starts with a planted sleep link', async () => {
  const dates = daysIn(rangeEnding('2027-01-06', 30));
  const shortNightDates = dates.filter((_, index) => index % 4 === 0);
  const record = await inspectDocument({
    healthSamples: dates.map((date) =>
      buildSleepSample(date, shortNightDates.includes(date) ? 5 : 8)
    ),
    symptoms: shortNightDates.map((date) => ({
      id: date,
      at: `${date}T14:00:00+02:00`,
      type: 'pain',
      severity: 6,
    })),
    noSymptomDays: dates.filter((date) => !shortNightDates.includes(date)),
  });
  expect(record).toHaveProperty(
    'healthLinks.0',
    expect.objectContaining({ metric: 'sleep', lagDays: 0, worseWhen: 'lower', verdict: 'clear' })
  );
});
