import { buildDiaryDays } from '@tumwell/test/support/diaryDays';
import { meal, mood, stool, symptom, water } from '@tumwell/test/support/entries';

import { summarisePeriod } from '../summarisePeriod';

function summariseEntries(entries, noSymptomDays = []) {
  return summarisePeriod(buildDiaryDays(entries, noSymptomDays));
}

test('an empty period has null averages', () => {
  expect(summariseEntries([])).toMatchObject({
    averageScore: null,
    averageMood: null,
    stools: { perDay: null },
    water: { averageMl: null },
  });
});

test('the average score excludes unlogged days', () => {
  const entries = [water('2027-01-01T09:00', 2000), water('2027-01-07T09:00', 1000)];
  expect(summariseEntries(entries).averageScore).toBe(95);
});

test('points lost are averaged per score part', () => {
  const entries = [symptom('2027-01-01T09:00', 7), stool('2027-01-02T09:00', 7)];
  const expected = { symptom: 7, stool: 5, meal: 0, hydration: 20 };
  expect(summariseEntries(entries).pointsLost).toEqual(expected);
});

test('a day without symptom data is neither a symptom day nor a well day', () => {
  const entries = [symptom('2027-01-01T09:00'), water('2027-01-02T09:00')];
  const { symptoms } = summariseEntries(entries, ['2027-01-03']);
  expect(symptoms).toMatchObject({ symptomDays: 1, wellDays: 1 });
});

test('symptoms are aggregated by type, most frequent first', () => {
  const { symptoms } = summariseEntries([
    symptom('2027-01-01T08:00', 9, 'pain'),
    symptom('2027-01-02T09:00', 2, 'gas'),
    symptom('2027-01-02T10:00', 5, 'gas'),
  ]);
  expect(symptoms.byType).toEqual([
    { type: 'gas', count: 2, days: 1, averageSeverity: 3.5, worstSeverity: 5 },
    { type: 'pain', count: 1, days: 1, averageSeverity: 9, worstSeverity: 9 },
  ]);
});

test('symptoms are counted in six-hour intervals', () => {
  const times = ['05:59', '06:00', '11:59', '18:00', '20:00', '23:59'];
  const { symptoms } = summariseEntries(times.map((time) => symptom(`2027-01-01T${time}`)));
  expect(symptoms.byTimeOfDay).toEqual({ night: 1, morning: 2, afternoon: 0, evening: 3 });
});

test('Bristol types 1 to 2 are hard, 3 to 5 formed and 6 to 7 loose', () => {
  const entries = [2, 3, 5, 6, 6, 7].map((bristol) => stool('2027-01-01T09:00', bristol));
  expect(summariseEntries(entries).stools.byForm).toEqual({ hard: 1, formed: 2, loose: 3 });
});

test('stools per day are divided by all logged days', () => {
  const entries = [stool('2027-01-01T09:00'), water('2027-01-05T09:00')];
  expect(summariseEntries(entries).stools.perDay).toBe(0.5);
});

test('an ingredient listed twice in a meal is one portion', () => {
  const { food } = summariseEntries([meal('2027-01-01T13:00', ['garlic', 'garlic'])]);
  expect(food.portions).toBe(1);
});

test('a food of unknown level is not counted as low', () => {
  const unknownItem = { label: 'Ketjap', grams: 10, fodmapGroups: [], level: 'unknown' };
  const { food } = summariseEntries([meal('2027-01-01T13:00', [unknownItem])]);
  expect(food.byLevel).toEqual({ low: 0, moderate: 0, high: 0, unknown: 1 });
});

test('a high portion is counted under its FODMAP group', () => {
  const { food } = summariseEntries([meal('2027-01-01T13:00', ['garlic'])]);
  expect(food.byGroup).toMatchObject({ fructans: { high: 1 }, lactose: { high: 0 } });
});

test('water is summarised over the days that have a drink', () => {
  const summary = summariseEntries([
    water('2027-01-01T09:00', 2000),
    water('2027-01-02T09:00', 1000),
    stool('2027-01-03T09:00'),
  ]);
  expect(summary.water).toEqual({ days: 2, goalDays: 1, averageMl: 1500 });
});

test('each day has equal weight in the average mood', () => {
  const { averageMood } = summariseEntries([
    mood('2027-01-01T09:00', 1),
    mood('2027-01-01T19:00', 1),
    mood('2027-01-02T09:00', 5),
  ]);
  expect(averageMood).toBe(3);
});
