import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { VolumePicker } from '@/components/entries/VolumePicker';
import { DRINK_SCALE, GLASS } from '@/config/volumes';
import type { EntryFormParams } from '@/hooks/useOpenEntryForm';
import { useSettings } from '@/hooks/useSettings';
import { toMl, volumeIn } from '@/rules/amounts';
import { FIELDS, typedVolume } from '@/rules/fields';
import { EntryPage } from '@/screens/entryForm/EntryPage';
import { useEntryForm } from '@/screens/entryForm/useEntryForm';
import { WhenField } from '@/screens/entryForm/WhenField';
import type { Water } from '@/types/entries';

import { WaterSoFar } from './WaterSoFar';

export function WaterFormScreen({
  route: { params },
}: StaticScreenProps<EntryFormParams<Water>>): ReactElement {
  const { volumeUnit: unit } = useSettings();
  const startMl = params.entry?.ml ?? toMl(GLASS[unit], unit);
  const { form, editor } = useEntryForm({
    params,
    schema: z.object({ kind: z.literal('water'), ml: typedVolume(FIELDS.waterMl, unit, startMl) }),
    defaultValues: { kind: 'water', ml: String(volumeIn(unit, startMl)) },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'ml' });

  return (
    <EntryPage kind="water" editor={editor}>
      <VolumePicker
        label="How much?"
        scale={DRINK_SCALE}
        unit={unit}
        text={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      <WhenField time={editor.time} />
      <WaterSoFar at={editor.time.resolve()} />
    </EntryPage>
  );
}
