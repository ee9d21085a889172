import { minutesInHour } from 'date-fns/constants';

import { ENTRY_EMBLEMS, NO_SYMPTOMS_EMBLEM } from '@/components/entries/emblems';
import type { Emblem } from '@/components/icons/IconTile';
import { clockTime } from '@/rules/clockTime';
import { dayOf } from '@/rules/days';
import { ofKind } from '@/rules/diaryDays';
import { byTime } from '@/rules/moments';
import type { DiaryFile, RestorePlan, UserRecords } from '@/types/diaryFile';
import type { EntryKind } from '@/types/entries';
import { formatRange } from '@/utils/describePeriod';
import { countOf, listOf } from '@/utils/format';

interface Subject {
  label: string;
  emblem: Emblem;
  count(records: UserRecords): number;
}

function entries(label: string, kind: EntryKind): Subject {
  return { label, emblem: ENTRY_EMBLEMS[kind], count: (all) => ofKind(all.entries, kind).length };
}

function others(label: string, list: keyof UserRecords, emblem: Emblem): Subject {
  return { label, emblem, count: (all) => all[list].length };
}

const SUBJECTS = [
  entries('Meals', 'meal'),
  entries('Symptoms', 'symptom'),
  entries('Stools', 'stool'),
  entries('Water', 'water'),
  entries('Supplements', 'supplement'),
  entries('Moods', 'mood'),
  others('Symptom-free days', 'noSymptomDays', NO_SYMPTOMS_EMBLEM),
  others('Your own foods', 'ownFoods', { icon: 'nutrition-outline', tone: 'green' }),
  others('Health readings', 'healthSamples', { icon: 'heart-outline', tone: 'red' }),
  others('Challenges', 'challenges', { icon: 'flask-outline', tone: 'amber' }),
  others('Programs', 'programs', { icon: 'calendar-outline', tone: 'teal' }),
  others('Chat messages', 'chatMessages', { icon: 'chatbubbles-outline', tone: 'violet' }),
  others('Weekly reports', 'weeklyReports', { icon: 'document-text-outline', tone: 'indigo' }),
];

/** What the file holds, by subject, and how much of each the phone lacks. */
export function findingsOf({
  file,
  additions,
}: RestorePlan): (Omit<Subject, 'count'> & { found: number; added: number })[] {
  return SUBJECTS.map(({ count, ...subject }) => ({
    ...subject,
    found: count(file.records),
    added: count(additions),
  })).filter(({ found }) => found > 0);
}

export function changesAnything({ additions, settings }: RestorePlan): boolean {
  return settings !== null || Object.values(additions).some((list) => list.length > 0);
}

export function formatFilePeriod({ records, basis }: DiaryFile): string {
  if (records.entries.length === 0) return 'No diary entries';
  const first = records.entries.reduce((a, b) => (byTime(a, b) <= 0 ? a : b));
  const last = records.entries.reduce((a, b) => (byTime(a, b) > 0 ? a : b));
  const from = dayOf(first.at, basis.dayStartHour);
  const to = dayOf(last.at, basis.dayStartHour);
  return formatRange({ from, to }, 'shortWithYear');
}

export function notesOn(
  { file, editedCount, settings }: RestorePlan,
  dayStartHour: number
): string {
  const fileStart = clockTime(file.basis.dayStartHour * minutesInHour);
  const notes = [
    settings ? 'Its settings come with it.' : 'This phone keeps its own settings.',
    !settings &&
      file.basis.dayStartHour !== dayStartHour &&
      `The backup’s days started at ${fileStart}, so their scores may differ here.`,
    settings &&
      file.unknownConditions.length > 0 &&
      `Tumwell has no setting for ${listOf(file.unknownConditions)}.`,
    editedCount > 0 &&
      `${countOf(editedCount, 'entry is', 'entries are')} different on this phone, and will stay that way.`,
    'Photos are not included.',
  ];
  return notes.filter(Boolean).join(' ');
}
