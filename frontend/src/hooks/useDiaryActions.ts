import { useMemo } from 'react';

import type { Runtime } from '@/store/runtime';
import type { DiaryDay } from '@/types/diary';
import type { Entry, EntryDetails, Supplement } from '@/types/entries';
import type { DayKey } from '@/types/time';
import { describeEntry } from '@/utils/describeEntry';
import { feelSuccess } from '@/utils/haptics';

import { getDayQueryKey } from './useDiary';
import { useRuntime } from './useRuntime';

/** Each successful action shows a snackbar with Undo. */
interface DiaryActions {
  /** Rejects when the write fails, so that the form can stay open and show the error. */
  saveEntry(entry: Entry, previousEntry?: Entry): Promise<void>;
  /** Rejects when the write fails. */
  removeEntry(entry: Entry): Promise<void>;
  logNow(details: EntryDetails): void;
  setReminder(supplement: Supplement, reminderTime: string | undefined): void;
  markNoSymptoms(day: DayKey, isMarked: boolean): void;
}

function createDiaryActions({ diary, snacks, settings, ports, queries }: Runtime): DiaryActions {
  const { show, showSaveError } = snacks.getState();

  function reportFailure(write: Promise<unknown>): void {
    write.catch(showSaveError);
  }

  /** Renders the days that `write` committed, without waiting for the refetch. */
  async function cacheChangedDays(write: Promise<DiaryDay[]>): Promise<void> {
    for (const day of await write) {
      // `setQueryData` would also create a query, which has no topics and is never invalidated.
      queries.setQueriesData({ queryKey: getDayQueryKey(day.day) }, day);
    }
  }

  function confirmWrite(message: string, undoWrite: () => Promise<DiaryDay[]>): void {
    const run = (): void => reportFailure(cacheChangedDays(undoWrite()));
    feelSuccess();
    show({ message, action: { label: 'Undo', run } });
  }

  function getTitle(entry: Entry): string {
    if (entry.kind === 'stool') return 'Stool';
    return describeEntry(entry, settings.getState().settings.volumeUnit).title;
  }

  async function saveEntry(entry: Entry, previousEntry?: Entry): Promise<void> {
    await cacheChangedDays(diary.save(entry));
    if (previousEntry) confirmWrite(`${getTitle(entry)} updated`, () => diary.save(previousEntry));
    else confirmWrite(`${getTitle(entry)} logged`, () => diary.remove(entry));
  }

  async function removeEntry(entry: Entry): Promise<void> {
    await cacheChangedDays(diary.remove(entry));
    confirmWrite(`${getTitle(entry)} deleted`, () => diary.save(entry));
  }

  async function markNoSymptoms(day: DayKey, isMarked: boolean): Promise<void> {
    await cacheChangedDays(diary.markNoSymptoms(day, isMarked));
    const message = isMarked ? 'Marked as symptom-free' : 'No longer marked as symptom-free';
    confirmWrite(message, () => diary.markNoSymptoms(day, !isMarked));
  }

  return {
    saveEntry,
    removeEntry,
    logNow: (details) =>
      reportFailure(saveEntry({ ...details, id: ports.newId(), at: ports.clock.now() })),
    setReminder: (supplement, reminderTime) =>
      reportFailure(saveEntry({ ...supplement, reminderTime }, supplement)),
    markNoSymptoms: (day, isMarked) => reportFailure(markNoSymptoms(day, isMarked)),
  };
}

export function useDiaryActions(): DiaryActions {
  const runtime = useRuntime();
  return useMemo(() => createDiaryActions(runtime), [runtime]);
}
