import { runInSlices } from '@/utils/background';
import { MINIMAL_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';

import { DiaryFileError } from '../fileErrors';
import { parseDiaryFile } from '../parseDiaryFile';

const VALID_TEXT = serializeDocument(MINIMAL_DOCUMENT);

async function expectParseError(content: string | Buffer, expectedMessage: string) {
  const result = runInSlices(parseDiaryFile(Buffer.from(content)));
  await expect(result).rejects.toThrow(DiaryFileError);
  await expect(result).rejects.toThrow(expectedMessage);
}

test.each([
  ['a blank file', ' \n', 'is empty'],
  ['a truncated file', VALID_TEXT.slice(0, VALID_TEXT.length / 2), 'cut short'],
  ['a file with a missing byte range', VALID_TEXT.slice(0, 40) + VALID_TEXT.slice(200), 'damaged'],
  ['a CSV file', 'record,day\r\nmeal,2027-01-05', 'a CSV or PDF cannot be restored'],
  ['Latin-1 text', Buffer.from(serializeDocument({ name: 'Müsli' }), 'latin1'), 'not UTF-8'],
  ['UTF-16 text', Buffer.from(`\uFEFF${VALID_TEXT}`, 'utf16le'), 'not UTF-8'],
  ['UTF-16 text without a byte order mark', Buffer.from(VALID_TEXT, 'utf16le'), 'not UTF-8'],
  ['a leading comment', `// My backup\n${VALID_TEXT}`, 'extra text before the backup'],
  ['a trailing comma', '{"formatVersion":1,}', 'not valid JSON'],
  ['JSON without formatVersion', '{"meals":[]}', 'not a Tumwell backup'],
  ['JSON that is not an object', 'null', 'not a Tumwell backup'],
])('rejects %s', (_, content, expectedMessage) => expectParseError(content, expectedMessage));

test.each([
  ['a newer formatVersion', { formatVersion: 2, meals: {} }, 'newer version of Tumwell'],
  ['a list that is not an array', { meals: {} }, 'meal records are not a list'],
  ['a null record', { waters: [null] }, 'water number 1: it is missing'],
  ['an impossible date', { noSymptomDays: ['2027-02-29'] }, 'must be a real date'],
  [
    'a setting out of range',
    { settings: { dayStartHour: 24 } },
    'in its settings: the day start hour is 24. It must be 23 or less.',
  ],
])('rejects a document with %s', (_, document, expectedMessage) =>
  expectParseError(serializeDocument(document), expectedMessage)
);

test.each([
  ['symptoms', { severity: 11 }, 'symptom number 2: the severity is 11. It must be 10 or less.'],
  ['symptoms', { severity: 2.5 }, 'the severity is 2.5. It must be a whole number.'],
  ['symptoms', { severity: 'bad' }, 'the severity is "bad". It must be a number.'],
  ['symptoms', { severity: null }, 'the severity is missing.'],
  ['symptoms', { type: 'rash' }, 'the type is "rash". It must be one of: bloating, pain,'],
  ['symptoms', { at: '2027-02-30T08:00:00Z' }, 'It must be a real date and time'],
  ['symptoms', { at: '2027-01-05T08:00:00' }, 'with its UTC offset'],
  ['symptoms', { at: '0027-01-05T08:00:00Z' }, 'Its year must be from 1900 to 2099.'],
  ['stools', { bristol: 8 }, 'stool number 2: the Bristol type is 8.'],
  ['waters', { ml: 0 }, 'the amount in ml is 0. It must be 1 or more.'],
  ['meals', { items: [{ label: 'rice', grams: -5 }] }, 'the amount in grams of ingredient 1 is -5'],
  ['meals', { name: 'a'.repeat(201) }, 'Its length must be 200 or less.'],
  ['healthSamples', { unit: 'bpm' }, 'health sample number 2: the unit is "bpm".'],
] as const)('names the invalid field in %s (case %#)', (listName, overrides, expectedMessage) => {
  const [validRecord] = MINIMAL_DOCUMENT[listName];
  const records = [validRecord, { ...validRecord, ...overrides }];
  return expectParseError(serializeDocument({ [listName]: records }), expectedMessage);
});
