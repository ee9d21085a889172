import { useMemo } from 'react';

import type { Entry, EntryKind } from '@/types/entries';
import type { DayKey, Moment } from '@/types/time';

import { useStack } from './useStack';

export type EntryFormParams<Edited extends Entry = Entry> = {
  /** The entry to edit. Without it, the form makes a new one. */
  entry?: Edited;
  /** The past day that a new entry is for. */
  day?: DayKey;
  /** When a new entry happened, if not now. */
  at?: Moment;
};

export const FORM_ROUTES = {
  meal: 'MealForm',
  symptom: 'SymptomForm',
  stool: 'StoolForm',
  water: 'WaterForm',
  supplement: 'SupplementForm',
  mood: 'MoodForm',
} as const satisfies Record<EntryKind, string>;

interface EntryFormOpener {
  add(kind: EntryKind, day?: DayKey): void;
  edit(entry: Entry): void;
}

export function useOpenEntryForm(): EntryFormOpener {
  const stack = useStack();
  return useMemo(
    () => ({
      add: (kind, day) => stack.navigate(FORM_ROUTES[kind], { day }),
      // TypeScript cannot see that an entry's kind picks the route that takes it.
      edit: (entry) => stack.navigate(FORM_ROUTES[entry.kind], { entry: entry as never }),
    }),
    [stack]
  );
}
