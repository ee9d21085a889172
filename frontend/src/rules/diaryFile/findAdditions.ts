import type { ChatMessage } from '@/types/assistant';
import type { RestorePlan, StoredDiary, UserRecords } from '@/types/diaryFile';
import type { Entry } from '@/types/entries';
import type { HealthSample } from '@/types/health';
import type { ChallengeRecord } from '@/types/program';
import type { Work } from '@/types/work';

import { type Likeness, matchById, missingByKey } from './matchRecords';
import { dateOf, seriesOf } from '../health/samples';

const ENTRY: Likeness<Entry> = {
  timeOf: (entry) => entry.at,
  fields: [
    ...['name', 'items', 'label', 'grams', 'type', 'severity', 'note'],
    ...['bristol', 'blood', 'mucus', 'ml', 'dose', 'mood', 'stress'],
  ],
};
const SAMPLE: Likeness<HealthSample> = {
  timeOf: (sample) => sample.start,
  fields: ['type', 'basis', 'value', 'end', 'epochMs'],
};
const CHALLENGE: Likeness<ChallengeRecord> = {
  timeOf: (challenge) => challenge.startedAt,
  fields: ['ingredientId'],
};
const MESSAGE: Likeness<ChatMessage> = {
  timeOf: (message) => message.at,
  fields: ['role', 'text'],
};

type Holdings = Pick<StoredDiary, 'records' | 'syncedHealth'>;

const FRESH_INSTALL: Holdings = {
  syncedHealth: [],
  records: {
    entries: [],
    noSymptomDays: [],
    ownFoods: [],
    healthSamples: [],
    challenges: [],
    programs: [],
    chatMessages: [],
    weeklyReports: [],
  },
};

/** Where the phone's own health store has spoken for a date, a file's copy would count twice. */
function* unsynced(samples: HealthSample[], { syncedHealth }: Holdings): Work<HealthSample[]> {
  const synced = new Set(syncedHealth.map(String));
  const others: HealthSample[] = [];
  for (const sample of samples) {
    if (!synced.has(String([dateOf(sample), seriesOf(sample)]))) others.push(sample);
    yield;
  }
  return others;
}

export function* findAdditions(
  file: UserRecords,
  stored: Holdings = FRESH_INSTALL
): Work<Pick<RestorePlan, 'additions' | 'editedCount'>> {
  const phone = stored.records;
  const { added: entries, editedCount } = yield* matchById(file.entries, phone.entries, ENTRY);
  const samples = yield* unsynced(file.healthSamples, stored);
  const additions = {
    entries,
    healthSamples: (yield* matchById(samples, phone.healthSamples, SAMPLE)).added,
    challenges: (yield* matchById(file.challenges, phone.challenges, CHALLENGE)).added,
    chatMessages: (yield* matchById(file.chatMessages, phone.chatMessages, MESSAGE)).added,
    noSymptomDays: missingByKey(file.noSymptomDays, phone.noSymptomDays, String),
    ownFoods: missingByKey(file.ownFoods, phone.ownFoods, (food) => food.id),
    programs: missingByKey(file.programs, phone.programs, (program) => program.startDate),
    weeklyReports: missingByKey(file.weeklyReports, phone.weeklyReports, (one) => one.weekStart),
  };
  return { additions, editedCount };
}
