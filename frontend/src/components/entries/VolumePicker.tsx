import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/base/Card';
import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Stepper } from '@/components/base/Stepper';
import { Row } from '@/components/layout/Flex';
import { VOLUME_UNIT_LABELS } from '@/config/labels';
import type { VolumeScale } from '@/config/volumes';
import { parseVolume, toMl, toOneDecimal, volumeIn } from '@/rules/amounts';
import type { VolumeUnit } from '@/types/settings';
import { formatVolume } from '@/utils/format';

interface VolumePickerProps {
  label?: string;
  scale: VolumeScale;
  unit: VolumeUnit;
  text: string;
  error?: string;
  onChangeText(text: string): void;
}

export function VolumePicker({
  label,
  scale,
  unit,
  text,
  error,
  onChangeText,
}: VolumePickerProps): ReactElement {
  const { step, presets } = scale[unit];
  const ml = parseVolume(text, unit);

  function onStep(direction: 1 | -1): void {
    const next = volumeIn(unit, ml ?? 0) + direction * step;
    const most = Math.floor(volumeIn(unit, scale.maxMl));
    onChangeText(String(toOneDecimal(Math.min(most, Math.max(step, next)))));
  }

  return (
    <Field label={label} error={error}>
      <Card>
        <Stepper
          size="large"
          subject="water"
          unit={VOLUME_UNIT_LABELS[unit]}
          text={text}
          onChangeText={onChangeText}
          onStep={onStep}
        />
        <Row wrap role="radiogroup" aria-label="Common amounts">
          {presets.map((amount) => (
            <Chip
              key={amount}
              label={formatVolume(toMl(amount, unit), unit)}
              checked={toMl(amount, unit) === ml}
              onPress={() => onChangeText(String(amount))}
              style={styles.preset}
            />
          ))}
        </Row>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
