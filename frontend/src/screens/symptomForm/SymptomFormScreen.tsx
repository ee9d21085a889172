import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/layout/Flex';
import { SYMPTOM_LABELS } from '@/config/labels';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { FIELDS } from '@/rules/fields';
import { BoundScalePicker, BoundTextField } from '@/screens/entryForm/boundFields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import { LikelyMeal } from '@/screens/triggers/LikelyMeal';
import { type Symptom, SYMPTOM_TYPES } from '@/types/entries';

const schema = z.object({
  kind: z.literal('symptom'),
  type: FIELDS.symptomType,
  severity: FIELDS.severity,
  note: FIELDS.note.transform((note) => note || undefined),
});

export function SymptomFormScreen({
  route: { params },
}: StaticScreenProps<EntryFormParams<Symptom>>): ReactElement {
  const { form, editor } = useEntryForm({
    params,
    schema,
    defaultValues: { kind: 'symptom', note: '', ...params.entry },
  });
  const { control } = form;
  const type = useController({ control, name: 'type' });
  const { dirtyFields } = useFormState({ control });

  return (
    <EntryPage kind="symptom" editor={editor} hasTypedWork={dirtyFields.note}>
      <Field label="What do you feel?" error={type.fieldState.error?.message}>
        <Row wrap role="radiogroup" aria-label="Symptom">
          {SYMPTOM_TYPES.map((option) => (
            <Chip
              key={option}
              label={SYMPTOM_LABELS[option]}
              checked={option === type.field.value}
              onPress={() => type.field.onChange(option)}
            />
          ))}
        </Row>
      </Field>
      <BoundScalePicker
        control={control}
        name="severity"
        label="Severity"
        max={10}
        endLabels={['Barely there', 'Worst possible']}
      />
      <WhenField time={editor.time} />
      <BoundTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {params.entry && <LikelyMeal symptom={params.entry} />}
    </EntryPage>
  );
}
