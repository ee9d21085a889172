import type { z } from 'zod';

import type { DiaryFile, OnProgress } from '@/types/diaryFile';
import { type Entry, ENTRY_KINDS } from '@/types/entries';
import type { Work } from '@/types/work';
import type { Food } from '@tumwell/common/foods/types';

import { chatMessageSchema, weeklyReportSchema } from '../assistant/records';
import { healthSampleSchema } from '../health/samples';
import { daySchema } from '../isoTime';
import { ownFoodSchema } from '../ownFoods';
import { mealSchema, OTHER_ENTRY_SCHEMAS } from './entrySchemas';
import { DiaryFileError } from './fileErrors';
import { fileSettingsSchema, pastWaterGoalSchema } from './fileSettings';
import { ENTRY_LISTS, type ListName, RECORD_NAMES } from './format';
import { type FileDocument, readDocument } from './readDocument';
import { readRecord } from './readRecord';
import { createItemResolver } from './resolveItems';
import { programSchema } from '../program/schema';
import { challengeSchema } from '../reintroduction/schema';

function* readList<Value>(
  document: FileDocument,
  name: ListName,
  schema: z.ZodType<Value>
): Work<Value[]> {
  const records = document[name] ?? [];
  if (!Array.isArray(records)) {
    throw new DiaryFileError(
      `This file has a fault: its ${RECORD_NAMES[name]} records are not a list.`
    );
  }
  const values: Value[] = [];
  for (const record of records) {
    values.push(readRecord(record, schema, `${RECORD_NAMES[name]} number ${values.length + 1}`));
    yield;
  }
  return values;
}

/** Reads the whole file or throws a `DiaryFileError`. Items may name the phone's own foods. */
export function* parseDiaryFile(
  bytes: Uint8Array,
  phoneFoods: Food[] = [],
  onProgress?: OnProgress
): Work<DiaryFile> {
  const document = yield* readDocument(bytes);
  const { dayStartHour, waterGoalMl, unknownConditions, ...preferences } = readRecord(
    document.settings ?? {},
    fileSettingsSchema,
    'its settings'
  );
  const pastWaterGoals = yield* readList(document, 'pastWaterGoals', pastWaterGoalSchema);
  pastWaterGoals.sort((a, b) => (a.untilDay < b.untilDay ? -1 : 1));

  const listedFoods = yield* readList(document, 'ingredients', ownFoodSchema);
  const { resolveItems, createdFoods } = createItemResolver([...listedFoods, ...phoneFoods]);
  const schemas = {
    ...OTHER_ENTRY_SCHEMAS,
    meal: mealSchema.transform((meal): Entry => ({ ...meal, items: resolveItems(meal.items) })),
  };
  const entryLists: Entry[][] = [];
  for (const kind of ENTRY_KINDS) {
    entryLists.push(yield* readList(document, ENTRY_LISTS[kind], schemas[kind]));
    onProgress?.(entryLists.length / (ENTRY_KINDS.length + 1));
  }

  return {
    preferences,
    unknownConditions,
    basis: { dayStartHour, waterGoalMl, pastWaterGoals },
    records: {
      entries: entryLists.flat(),
      ownFoods: [...listedFoods, ...createdFoods],
      noSymptomDays: yield* readList(document, 'noSymptomDays', daySchema),
      healthSamples: yield* readList(document, 'healthSamples', healthSampleSchema),
      challenges: yield* readList(document, 'challenges', challengeSchema),
      programs: yield* readList(document, 'programs', programSchema),
      chatMessages: yield* readList(document, 'chatMessages', chatMessageSchema),
      weeklyReports: yield* readList(document, 'weeklyReports', weeklyReportSchema),
    },
  };
}
