import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Text } from '@/components/base/Text';
import { Row } from '@/components/layout/Flex';
import { radius } from '@/theme';

interface ScalePickerProps {
  label: string;
  max: 5 | 10;
  /** What the lowest and the highest number mean. */
  ends: [string, string];
  value: number | undefined;
  error?: string;
  onChange(value: number): void;
}

export function ScalePicker({
  label,
  max,
  ends,
  value,
  error,
  onChange,
}: ScalePickerProps): ReactElement {
  const steps = Array.from({ length: max }, (_, index) => index + 1);
  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {steps.map((step) => (
          <Chip
            key={step}
            label={String(step)}
            aria-label={`${label} ${step} of ${max}`}
            checked={step === value}
            onPress={() => onChange(step)}
            style={styles.step}
          />
        ))}
      </Row>
      <Row spread>
        <Text variant="caption" color="secondary">
          1 · {ends[0]}
        </Text>
        <Text variant="caption" color="secondary">
          {max} · {ends[1]}
        </Text>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  step: { flexBasis: '17%', flexGrow: 1, minHeight: 48, borderRadius: radius.control },
});
