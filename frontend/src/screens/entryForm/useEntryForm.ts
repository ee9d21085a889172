import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useDiaryActions } from '@/hooks/useDiaryActions';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { useRuntime } from '@/hooks/useRuntime';
import { useStack } from '@/hooks/useStack';
import { redFlagOf } from '@/rules/redFlags';
import type { Entry, EntryDetails } from '@/types/entries';

import { type EntryTime, useEntryTime } from './useEntryTime';

interface EntryFormOptions<Values extends FieldValues> {
  params: EntryFormParams;
  /** Checks what was typed, and turns it into the entry's details. */
  schema: z.ZodType<EntryDetails, Values>;
  defaultValues: DefaultValues<Values>;
}

/** What the frame around every entry form needs. */
export interface EntryEditor {
  isNew: boolean;
  time: EntryTime;
  hasFailed: boolean;
  /** True from when a save or delete begins, unless it fails. */
  isFinishing(): boolean;
  save(): void;
  remove(): void;
}

export function useEntryForm<Values extends FieldValues>({
  params,
  schema,
  defaultValues,
}: EntryFormOptions<Values>): {
  form: UseFormReturn<Values, unknown, EntryDetails>;
  editor: EntryEditor;
} {
  const { entry: original } = params;
  const { ports, snacks } = useRuntime();
  const stack = useStack();
  const actions = useDiaryActions();
  const time = useEntryTime(params);
  const form = useForm<Values, unknown, EntryDetails>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const finishing = useRef(false);
  const [hasFailed, setFailed] = useState(false);

  // An earlier snackbar would lie over the form's last controls.
  useEffect(() => snacks.getState().dismiss(), [snacks]);

  /** Runs once, however often the button is tapped. */
  async function finish(change: () => Promise<void>, leave: () => void): Promise<void> {
    if (finishing.current) return;
    finishing.current = true;
    try {
      await change();
    } catch {
      finishing.current = false;
      return setFailed(true);
    }
    leave();
  }

  async function saveDetails(details: EntryDetails): Promise<void> {
    if (time.error) return;
    const entry: Entry = { ...details, id: original?.id ?? ports.newId(), at: time.resolve() };
    const flag = redFlagOf(entry);
    await finish(
      () => actions.saveEntry(entry, original),
      () => (flag ? stack.replace('CareAdvice', { flag }) : stack.goBack())
    );
  }

  function save(): void {
    // `handleSubmit` re-renders every field, which only an invalid form needs, to show its errors.
    const result = schema.safeParse(form.getValues());
    if (result.success) void saveDetails(result.data);
    else void form.handleSubmit(saveDetails)();
  }

  const editor: EntryEditor = {
    isNew: !original,
    time,
    hasFailed,
    isFinishing: () => finishing.current,
    save,
    remove: () => original && void finish(() => actions.removeEntry(original), stack.goBack),
  };
  return { form, editor };
}
