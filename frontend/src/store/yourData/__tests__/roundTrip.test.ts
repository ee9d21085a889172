import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { shiftDay } from '@/rules/days';
import { itemOf } from '@/rules/mealItems';
import { BRISTOL_TYPES, type Entry, MEAL_SOURCES, SYMPTOM_TYPES } from '@/types/entries';
import { APPEARANCES, CONDITIONS, VOLUME_UNITS } from '@/types/settings';
import { FODMAP_GROUPS, FODMAP_LEVELS } from '@tumwell/common/fodmap';
import { FOODS } from '@tumwell/common/foods/table';
import { openBackupApp } from '@tumwell/test/support/backupApp';
import { COMPLETE_DOCUMENT, serializeDocument } from '@tumwell/test/support/diaryFile';

const NOW_MS = Date.parse('2027-01-07T15:00:00Z');

const generateInteger = (min: number, max: number) => fc.integer({ min, max });

/** Any Unicode text, wrapped in characters that JSON must escape. */
const textArbitrary = fc.string({ unit: 'binary' }).map((text) => `"${text}\\`);
const gramsArbitrary = generateInteger(1, 50_000).map((tenths) => tenths / 10);
const levelArbitrary = fc.constantFrom(...FODMAP_LEVELS);
const groupsArbitrary = fc.subarray([...FODMAP_GROUPS]);

const itemArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom(...FOODS), gramsArbitrary).map(([food, grams]) => itemOf(food, grams)),
  fc.record({
    label: fc.oneof(textArbitrary, fc.constant('Garlic')),
    grams: gramsArbitrary,
    level: levelArbitrary,
    fodmapGroups: groupsArbitrary,
  })
);

function generateEntry(kind: string, fields: object) {
  return fc.record({
    kind: fc.constant(kind),
    id: fc.oneof(fc.uuid(), fc.string()),
    at: fc.record({
      epochMs: fc.noBias(generateInteger(NOW_MS - 10 * millisecondsInDay, NOW_MS)),
      offsetMinutes: fc.constantFrom(-720, -210, 0, 60, 345, 780),
    }),
    ...fields,
  }) as fc.Arbitrary<Entry>;
}

const entryArbitrary = fc.oneof(
  generateEntry('meal', {
    name: textArbitrary,
    items: fc.array(itemArbitrary),
    source: fc.constantFrom(...MEAL_SOURCES),
  }),
  generateEntry('symptom', {
    type: fc.constantFrom(...SYMPTOM_TYPES),
    severity: generateInteger(1, 10),
    note: textArbitrary,
  }),
  generateEntry('stool', {
    bristol: fc.constantFrom(...BRISTOL_TYPES),
    blood: fc.boolean(),
    mucus: fc.boolean(),
  }),
  generateEntry('water', { ml: generateInteger(1, 2000) }),
  generateEntry('supplement', {
    name: textArbitrary,
    dose: textArbitrary,
    reminderTime: fc.constantFrom('08:00', undefined),
  }),
  generateEntry('mood', { mood: generateInteger(1, 5), stress: generateInteger(1, 5) })
);

const diaryArbitrary = fc.record({
  entries: fc.array(entryArbitrary, { maxLength: 80, size: 'max' }),
  noSymptomDays: fc.array(generateInteger(-9, 0).map((days) => shiftDay('2027-01-07', days))),
  settings: fc.record({
    conditions: fc.subarray([...CONDITIONS]),
    waterGoalMl: generateInteger(250, 10_000),
    dayStartHour: generateInteger(0, 23),
    volumeUnit: fc.constantFrom(...VOLUME_UNITS),
    appearance: fc.constantFrom(...APPEARANCES),
  }),
  updatedGoalMl: generateInteger(250, 10_000),
  food: fc.record({ name: textArbitrary, ownLevel: levelArbitrary, groups: groupsArbitrary }),
});

function indexById(entries: Entry[]) {
  return new Map(entries.map((entry) => [entry.kind + entry.id, entry]));
}

test('any diary is unchanged by an export and two restores on a fresh install', async () => {
  await fc.assert(
    fc.asyncProperty(diaryArbitrary, async ({ updatedGoalMl, food, ...scenario }) => {
      const source = await openBackupApp(scenario);
      await source.settings.getState().change({ waterGoalMl: updatedGoalMl });
      await source.foods.getState().addOwnFood(food.name, food);
      const backup = await source.exportText('json');

      const target = await openBackupApp();
      await target.restoreText(backup);
      const secondPlan = await target.restoreText(backup);

      expect(Object.values(secondPlan.additions).flat()).toEqual([]);
      expect(secondPlan.editedCount).toBe(0);
      expect(indexById(await target.readEntries())).toEqual(indexById(await source.readEntries()));
      // The export also holds the daily scores and the streak.
      expect(JSON.parse(await target.exportText('json'))).toEqual(JSON.parse(backup));
    }),
    { seed: 2027, numRuns: 20 }
  );
});

test('the export contains every field of every restored entity', async () => {
  const app = await openBackupApp();
  await app.restoreText(serializeDocument(COMPLETE_DOCUMENT));
  expect(JSON.parse(await app.exportText('json'))).toMatchObject(COMPLETE_DOCUMENT);
});

test('an export of every entity is identical after two restores on a fresh install', async () => {
  const source = await openBackupApp();
  await source.restoreText(serializeDocument(COMPLETE_DOCUMENT));
  const backup = await source.exportText('json');

  const target = await openBackupApp();
  await target.restoreText(backup);
  await target.restoreText(backup);
  expect(JSON.parse(await target.exportText('json'))).toEqual(JSON.parse(backup));
});
