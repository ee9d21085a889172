import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useController } from 'react-hook-form';
import { z } from 'zod';

import { Chip } from '@/components/base/Chip';
import { ChoiceRow } from '@/components/base/ChoiceRow';
import { Field } from '@/components/base/Field';
import { BristolDrawing } from '@/components/entries/BristolDrawing';
import { Column, Row } from '@/components/layout/Flex';
import { BRISTOL_LABELS } from '@/config/labels';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { FIELDS } from '@/rules/fields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import { BRISTOL_TYPES, type Stool } from '@/types/entries';
import { bristolTitle } from '@/utils/describeEntry';
import { capitalise } from '@/utils/format';

const schema = z.object({
  kind: z.literal('stool'),
  bristol: FIELDS.bristol,
  blood: z.boolean(),
  mucus: z.boolean(),
});

export function StoolFormScreen({
  route: { params },
}: StaticScreenProps<EntryFormParams<Stool>>): ReactElement {
  const { form, editor } = useEntryForm({
    params,
    schema,
    defaultValues: { kind: 'stool', blood: false, mucus: false, ...params.entry },
  });
  const bristol = useController({ control: form.control, name: 'bristol' });

  return (
    <EntryPage kind="stool" editor={editor}>
      <Field label="Bristol type" error={bristol.fieldState.error?.message}>
        <Column gap="xs" role="radiogroup" aria-label="Bristol type">
          {BRISTOL_TYPES.map((type) => (
            <ChoiceRow
              key={type}
              role="radio"
              dense
              leading={<BristolDrawing bristol={type} />}
              title={bristolTitle(type)}
              subtitle={BRISTOL_LABELS[type].description}
              checked={type === bristol.field.value}
              onPress={() => bristol.field.onChange(type)}
            />
          ))}
        </Column>
      </Field>
      <Field label="Did you notice either of these?">
        <Row>
          {(['blood', 'mucus'] as const).map((flag) => (
            <Controller
              key={flag}
              control={form.control}
              name={flag}
              render={({ field }) => (
                <Chip
                  role="checkbox"
                  icon={field.value ? 'checkmark' : 'add'}
                  label={capitalise(flag)}
                  checked={field.value}
                  onPress={() => field.onChange(!field.value)}
                />
              )}
            />
          ))}
        </Row>
      </Field>
      <WhenField time={editor.time} />
    </EntryPage>
  );
}
