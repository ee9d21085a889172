import type { ComponentProps, ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField } from '@/components/base/TextField';
import { ScalePicker } from '@/components/entries/ScalePicker';
import type { EntryDetails } from '@/types/entries';

/** A component's props, with a form's field in place of its value and error. */
type Bound<Props, Values extends FieldValues> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, EntryDetails>;
  name: Path<Values>;
};

export function BoundTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof TextField>, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function BoundScalePicker<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<ComponentProps<typeof ScalePicker>, Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <ScalePicker
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
