import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { MOOD_LABELS, STRESS_LABELS } from '@/config/labels';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { FIELDS } from '@/rules/fields';
import { BoundScalePicker } from '@/screens/entryForm/boundFields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import type { MoodStress } from '@/types/entries';

const schema = z.object({ kind: z.literal('mood'), mood: FIELDS.mood, stress: FIELDS.stress });

const SCALES = [
  { name: 'mood', label: 'Mood', levelLabels: MOOD_LABELS },
  { name: 'stress', label: 'Stress', levelLabels: STRESS_LABELS },
] as const;

export function MoodFormScreen({
  route: { params },
}: StaticScreenProps<EntryFormParams<MoodStress>>): ReactElement {
  const { form, editor } = useEntryForm({
    params,
    schema,
    defaultValues: { kind: 'mood', ...params.entry },
  });

  return (
    <EntryPage kind="mood" editor={editor}>
      {SCALES.map(({ name, label, levelLabels }) => (
        <BoundScalePicker
          key={name}
          control={form.control}
          name={name}
          label={label}
          max={5}
          drawing={name}
          endLabels={[levelLabels[0], levelLabels[4]]}
        />
      ))}
      <WhenField time={editor.time} />
    </EntryPage>
  );
}
