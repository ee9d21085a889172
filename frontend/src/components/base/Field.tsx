import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/layout/Flex';

import { Text } from './Text';

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <Column gap="sm">
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="control" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
