import type { EntryKind } from '@/types/entries';

export const FORMAT_VERSION = 1;
export const MAX_FILE_MEGABYTES = 50;

/** The file's list for each kind of entry. */
export const ENTRY_LISTS = {
  meal: 'meals',
  symptom: 'symptoms',
  stool: 'stools',
  water: 'waters',
  supplement: 'supplements',
  mood: 'moodStress',
} as const satisfies Record<EntryKind, string>;

/** Every list in the file, with what one of its records is called. */
export const RECORD_NAMES = {
  meals: 'meal',
  symptoms: 'symptom',
  stools: 'stool',
  waters: 'water',
  supplements: 'supplement',
  moodStress: 'mood',
  noSymptomDays: 'symptom-free day',
  pastWaterGoals: 'past water goal',
  ingredients: 'own food',
  healthSamples: 'health sample',
  challenges: 'challenge',
  programs: 'program',
  chatMessages: 'chat message',
  weeklyReports: 'weekly report',
  dailyScores: 'daily score',
  transitProfiles: 'transit time',
  triggerCandidates: 'trigger candidate',
} as const;

export type ListName = keyof typeof RECORD_NAMES;
