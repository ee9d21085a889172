import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/layout/Flex';
import { useLatest } from '@/hooks/useDiary';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { FIELDS } from '@/rules/fields';
import { supplementKey, usualSupplements } from '@/rules/habits';
import { BoundTextField } from '@/screens/entryForm/boundFields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import type { Supplement } from '@/types/entries';

import { ReminderField } from './ReminderField';

type SupplementFormProps = StaticScreenProps<
  EntryFormParams<Supplement> & { filledWith?: Pick<Supplement, 'name' | 'dose'> }
>;

const USUAL_SHOWN = 8;

const fields = z.object({
  kind: z.literal('supplement'),
  name: FIELDS.name.min(1, 'Enter the name of the supplement or medicine.'),
  dose: FIELDS.name,
  /** Null is "no reminder". Left unset, a known supplement keeps the reminder that it has. */
  reminder: FIELDS.clockTime.nullish(),
});

export function SupplementFormScreen({ route: { params } }: SupplementFormProps): ReactElement {
  const { entry, filledWith } = params;
  const usual = usualSupplements(useLatest('supplement'));
  const named = (name: string): Supplement | undefined =>
    usual.find((known) => supplementKey(known.name) === supplementKey(name));
  const reminderFor = (name: string, chosen?: string | null): string | undefined =>
    chosen === undefined ? named(name)?.reminderTime : (chosen ?? undefined);

  const { form, editor } = useEntryForm({
    params,
    schema: fields.transform(({ reminder, ...details }) => ({
      ...details,
      reminderTime: reminderFor(details.name, reminder),
    })),
    defaultValues: {
      kind: 'supplement',
      name: '',
      dose: '',
      ...(entry ?? filledWith),
      reminder: entry && (entry.reminderTime ?? null),
    },
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const reminder = useController({ control, name: 'reminder' }).field;
  const { dirtyFields } = useFormState({ control });

  return (
    <EntryPage
      kind="supplement"
      editor={editor}
      hasTypedWork={dirtyFields.name || dirtyFields.dose}
    >
      {editor.isNew && usual.length > 0 && (
        <Field label="Your usual">
          <Row wrap role="radiogroup" aria-label="Your usual supplements">
            {usual.slice(0, USUAL_SHOWN).map((known) => (
              <Chip
                key={known.id}
                label={known.name}
                checked={known === named(name)}
                onPress={() =>
                  form.reset({ kind: 'supplement', name: known.name, dose: known.dose })
                }
              />
            ))}
          </Row>
        </Field>
      )}
      <BoundTextField
        control={control}
        name="name"
        label="Supplement or medicine"
        placeholder="Such as peppermint oil"
      />
      <BoundTextField
        control={control}
        name="dose"
        label="Dose"
        placeholder="Such as 1 capsule"
        autoCapitalize="none"
      />
      <WhenField time={editor.time} />
      <ReminderField time={reminderFor(name, reminder.value)} onChange={reminder.onChange} />
    </EntryPage>
  );
}
