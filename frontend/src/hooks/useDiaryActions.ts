import { useMemo } from 'react';

import { SAVE_FAILED } from '@/config/messages';
import type { Core } from '@/store/core';
import type { Entry, EntryDetails, Supplement } from '@/types/entries';
import type { DayKey } from '@/types/time';
import { describeEntry } from '@/utils/describeEntry';
import { feelSuccess } from '@/utils/haptics';

import { useRuntime } from './useRuntime';

/** Each change is confirmed in a snackbar that can undo it. */
interface DiaryActions {
  /** Rejects when it fails, so that the form can stay open and say so. */
  save(entry: Entry, replaced?: Entry): Promise<void>;
  /** Rejects when it fails. */
  remove(entry: Entry): Promise<void>;
  logNow(details: EntryDetails): void;
  setReminder(supplement: Supplement, reminderTime: string | undefined): void;
  markNoSymptoms(day: DayKey, marked: boolean): void;
}

function diaryActions({ diary, snacks, settings, ports }: Core): DiaryActions {
  const { show } = snacks.getState();
  const orSayItFailed = (change: Promise<void>): void =>
    void change.catch(() => show({ message: SAVE_FAILED }));
  const titleOf = (entry: Entry): string =>
    entry.kind === 'stool'
      ? 'Stool'
      : describeEntry(entry, settings.getState().settings.volumeUnit).title;

  function confirm(message: string, undo: () => Promise<void>): void {
    feelSuccess();
    show({ message, action: { label: 'Undo', run: () => orSayItFailed(undo()) } });
  }

  async function save(entry: Entry, replaced?: Entry): Promise<void> {
    await diary.save(entry);
    if (replaced) confirm(`${titleOf(entry)} updated`, () => diary.save(replaced));
    else confirm(`${titleOf(entry)} logged`, () => diary.remove(entry));
  }

  async function markNoSymptoms(day: DayKey, marked: boolean): Promise<void> {
    await diary.markNoSymptoms(day, marked);
    const message = marked ? 'Marked as symptom-free' : 'No longer marked as symptom-free';
    confirm(message, () => diary.markNoSymptoms(day, !marked));
  }

  return {
    save,
    async remove(entry) {
      await diary.remove(entry);
      confirm(`${titleOf(entry)} deleted`, () => diary.save(entry));
    },
    logNow: (details) =>
      orSayItFailed(save({ ...details, id: ports.newId(), at: ports.clock.now() })),
    setReminder: (supplement, reminderTime) =>
      orSayItFailed(save({ ...supplement, reminderTime }, supplement)),
    markNoSymptoms: (day, marked) => orSayItFailed(markNoSymptoms(day, marked)),
  };
}

export function useDiaryActions(): DiaryActions {
  const runtime = useRuntime();
  return useMemo(() => diaryActions(runtime), [runtime]);
}
