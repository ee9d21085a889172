import { ofKind } from '@/rules/diaryDays';
import { ownFood } from '@/rules/ownFoods';
import { runInSlices } from '@/utils/background';
import { findFoodByName } from '@tumwell/common/foods/table';
import type { Food } from '@tumwell/common/foods/types';
import { MINIMAL_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';
import { at } from '@tumwell/test/support/entries';

import { parseDiaryFile } from '../parseDiaryFile';

const MEAL = MINIMAL_DOCUMENT.meals[0]!;
const SYMPTOM = MINIMAL_DOCUMENT.symptoms[0]!;

function parseText(text: string, storedFoods?: Food[]) {
  return runInSlices(parseDiaryFile(Buffer.from(text), storedFoods));
}

function parseDocument(document: object, storedFoods?: Food[]) {
  return parseText(serializeDocument(document), storedFoods);
}

async function parseItems(items: object[], storedFoods?: Food[]) {
  const { records } = await parseDocument({ meals: [{ ...MEAL, items }] }, storedFoods);
  return { items: ofKind(records.entries, 'meal')[0]!.items, ownFoods: records.ownFoods };
}

test('missing arrays are empty', async () => {
  const { records } = await parseDocument({});
  expect(Object.values(records).flat()).toEqual([]);
});

test('missing settings have their defaults', async () => {
  const { basis } = await parseDocument({});
  expect(basis).toEqual({ dayStartHour: 0, waterGoalMl: 2000, pastWaterGoals: [] });
});

test('an entry keeps its UTC offset', async () => {
  const { records } = await parseDocument(MINIMAL_DOCUMENT);
  expect(ofKind(records.entries, 'meal')[0]?.at).toEqual(at('2027-01-05T19:10+01:00'));
  expect(ofKind(records.entries, 'stool')[0]?.at).toEqual(at('2027-01-06T06:45'));
});

test.each([
  ['a byte order mark', `\uFEFF${serializeDocument(MINIMAL_DOCUMENT)}`],
  ['CRLF line endings', JSON.stringify(MINIMAL_DOCUMENT, null, '\t').replaceAll('\n', '\r\n')],
])('accepts %s', async (_, text) => {
  expect(await parseText(text)).toEqual(await parseDocument(MINIMAL_DOCUMENT));
});

test.each([
  ['unknown keys', { app: 'x', meals: [{ ...MEAL, kind: 'lunch' }] }],
  ['an invalid derived array', { dailyScores: [{ score: 900 }] }],
  ['a photoUri', { meals: [{ ...MEAL, photoUri: '../other.db' }] }],
  ['a numeric id', { meals: [{ ...MEAL, id: 1 }] }],
  ['formatVersion as a string', { formatVersion: '1' }],
  ['a space before the time', { meals: [{ ...MEAL, eatenAt: '2027-01-05 19:10:00+01:00' }] }],
  ['a time without seconds', { meals: [{ ...MEAL, eatenAt: '2027-01-05T19:10+01:00' }] }],
  ['an offset without a colon', { meals: [{ ...MEAL, eatenAt: '2027-01-05T19:10:00+0100' }] }],
  ['null settings', { settings: { waterGoalMl: null, conditions: null } }],
  ['a null array', { supplements: null }],
  ['a null optional field', { symptoms: [{ ...SYMPTOM, note: null }] }],
  ['a null item field', { meals: [{ ...MEAL, items: [{ ...MEAL.items[0], level: null }] }] }],
])('the result is the same with %s', async (_, overrides) => {
  const expected = await parseDocument(MINIMAL_DOCUMENT);
  expect(await parseDocument({ ...MINIMAL_DOCUMENT, ...overrides })).toEqual(expected);
});

test('multi-byte characters survive decoder chunk boundaries', async () => {
  const note = '痛🙂'.repeat(600);
  const { records } = await parseDocument({ symptoms: Array(40).fill({ ...SYMPTOM, note }) });
  expect(records.entries).toMatchObject(Array(40).fill({ note }));
});

test.each(['diarrhoea urgency', 'Diarrhoea_Urgency', 'diarrheaUrgency', 'urgency'])(
  'normalises the symptom type "%s"',
  async (type) => {
    const { records } = await parseDocument({ symptoms: [{ ...SYMPTOM, type }] });
    expect(records.entries).toMatchObject([{ type: 'diarrhoea urgency' }]);
  }
);

test('normalises alternative condition names', async () => {
  const conditions = ['Celiac disease', 'IBS-D', 'Crohn’s', 'GORD'];
  const { preferences } = await parseDocument({ settings: { conditions } });
  expect(preferences.conditions).toEqual(['ibs', 'coeliac', 'crohns', 'gerd']);
});

test('reports an unsupported condition', async () => {
  const file = await parseDocument({ settings: { conditions: ['Ulcerative colitis'] } });
  expect(file.unknownConditions).toEqual(['Ulcerative colitis']);
});

describe('an item without an ingredientId', () => {
  test('resolves to the table food of that name, in any case', async () => {
    expect(await parseItems([{ label: 'GARLIC', grams: 9 }])).toMatchObject({
      items: [{ ingredientId: findFoodByName('garlic')!.id, label: 'GARLIC', level: 'high' }],
      ownFoods: [],
    });
  });

  test('creates a single own food for an unknown label', async () => {
    const { items, ownFoods } = await parseItems([
      { label: 'Zorbel paste', grams: 5 },
      { label: 'zorbel PASTE', grams: 5 },
    ]);
    expect(ownFoods).toEqual([ownFood('Zorbel paste')]);
    expect(items).toMatchObject(Array(2).fill({ ingredientId: ownFoods[0]?.id, level: 'unknown' }));
  });

  test('resolves to a stored own food', async () => {
    const storedFood = ownFood('Zorbel paste', { ownLevel: 'high' });
    const result = await parseItems([{ label: 'zorbel paste', grams: 5 }], [storedFood]);
    expect(result).toMatchObject({ items: [{ level: 'high' }], ownFoods: [] });
  });

  test('is rated on the total grams of its ingredient in the meal', async () => {
    const halfPortion = { label: 'onion', grams: findFoodByName('onion')!.highMinGrams / 2 };
    expect((await parseItems([halfPortion])).items[0]?.level).not.toBe('high');
    expect((await parseItems([halfPortion, halfPortion])).items[0]?.level).toBe('high');
  });
});
