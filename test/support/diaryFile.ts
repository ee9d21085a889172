/** A file as a person might write one: no ids on its items, and no optional field. */
export const SMALL_FILE = {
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

export function fileOf(contents: object): string {
  return JSON.stringify({ formatVersion: 1, ...contents });
}
