import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Loaded } from '@/components/base/Loaded';
import { Row } from '@/components/layout/Flex';
import { Page } from '@/components/layout/Page';
import { useSupplements } from '@/hooks/useDiary';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { FIELDS } from '@/rules/fields';
import { isSameSupplement } from '@/rules/supplements';
import { BoundTextField } from '@/screens/entryForm/boundFields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import type { Supplement } from '@/types/entries';

import { ReminderField } from './ReminderField';

type SupplementFormParams = EntryFormParams<Supplement> & {
  filledWith?: Pick<Supplement, 'name' | 'dose'>;
};

interface SupplementFormProps {
  params: SupplementFormParams;
  taken: Supplement[];
}

const USUAL_SHOWN = 8;

const fields = z.object({
  kind: z.literal('supplement'),
  name: FIELDS.name.min(1, 'Enter the name of the supplement or medicine.'),
  dose: FIELDS.name,
  /** Null is "no reminder". Left unset, a known supplement keeps the reminder that it has. */
  reminder: FIELDS.clockTime.nullish(),
});

function SupplementForm({ params, taken }: SupplementFormProps): ReactElement {
  const { entry, filledWith } = params;
  const usual = taken.slice(0, USUAL_SHOWN).sort((a, b) => a.name.localeCompare(b.name));
  const named = (name: string): Supplement | undefined =>
    taken.find((known) => isSameSupplement(known.name, name));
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
            {usual.map((known) => (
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

/** The form waits for the known supplements: saving without them would drop a reminder. */
export function SupplementFormScreen({
  route,
}: StaticScreenProps<SupplementFormParams>): ReactElement {
  const query = useSupplements();
  if (query.data) return <SupplementForm params={route.params} taken={query.data} />;
  return (
    <Page title="Log a supplement" leave="cancel">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
