/** A restore file with required fields only. Its meal item has no `ingredientId`. */
export const MINIMAL_DOCUMENT = {
  formatVersion: 1,
  meals: [
    {
      id: '1',
      eatenAt: '2027-01-05T19:10:00+01:00',
      name: 'Supper',
      source: 'manual',
      items: [{ label: 'garlic', grams: 9 }],
    },
  ],
  symptoms: [{ id: '1', at: '2027-01-06T10:20:00+01:00', type: 'pain', severity: 4 }],
  stools: [{ id: '1', at: '2027-01-06T06:45:00.000Z', bristol: 5, blood: false, mucus: false }],
  waters: [{ id: '1', at: '2027-01-06T11:00:00+01:00', ml: 500 }],
  noSymptomDays: ['2027-01-05'],
  healthSamples: [
    {
      id: '1',
      type: 'sleep',
      basis: 'asleep',
      value: 420,
      unit: 'min',
      start: '2027-01-05T23:30:00+01:00',
      end: '2027-01-06T06:30:00+01:00',
    },
  ],
};

const NOON = '2027-01-06T12:00:00+01:00';

/** A restore file with one record of every stored entity. */
export const COMPLETE_DOCUMENT = {
  ...MINIMAL_DOCUMENT,
  stools: [{ id: '1', at: NOON, bristol: 5, blood: false, mucus: true }],
  supplements: [{ id: '1', at: NOON, name: 'Iron', dose: '14 mg', reminderTime: '12:00' }],
  moodStress: [{ id: '1', at: NOON, mood: 4, stress: 2 }],
  pastWaterGoals: [{ untilDay: '2027-01-05', ml: 1800 }],
  ingredients: [{ name: 'Nan’s chutney', ownLevel: 'high', groups: ['fructans'] }],
  programs: [{ startDate: '2027-01-05', resumeDates: [] }],
  chatMessages: [{ id: '1', role: 'user', text: 'Why the pain?', at: NOON }],
  weeklyReports: [{ id: '1', weekStart: '2026-12-28', body: 'A calm week.', createdAt: NOON }],
  challenges: [
    {
      id: '1',
      ingredientId: 'garlic',
      label: 'Garlic',
      startedAt: '2027-01-05T19:00:00+01:00',
      dayPortionsGrams: [1, 2, 4],
      portions: [{ number: 1, mealId: '1', tappedBefore: false, clear: false }],
      abandoned: false,
    },
  ],
};

export function serializeDocument(document: object) {
  return JSON.stringify({ formatVersion: 1, ...document });
}

/** Maps each top-level array of an exported document to its length. */
export function countRecords(document: object) {
  const lists = Object.entries(document).filter(([, value]) => Array.isArray(value));
  return Object.fromEntries(lists.map(([name, records]) => [name, records.length]));
}
