import type { ReactElement } from 'react';

import { Field } from '@/components/base/Field';
import { Text } from '@/components/base/Text';
import { Touchable } from '@/components/base/Touchable';
import { Row } from '@/components/layout/Flex';
import { radius, space, themedStyles, useTheme } from '@/theme';

import { ENTRY_EMBLEMS } from './emblems';
import { type DrawnScale, ScaleDrawing } from './ScaleDrawing';

interface ScalePickerProps {
  label: string;
  max: 5 | 10;
  /** The labels of the values 1 and `max`. */
  endLabels: [string, string];
  drawing?: DrawnScale;
  value: number | undefined;
  error?: string;
  onChange(value: number): void;
}

export function ScalePicker({
  label,
  max,
  endLabels,
  drawing,
  value,
  error,
  onChange,
}: ScalePickerProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const levels = Array.from({ length: max }, (_, index) => index + 1);

  function renderOption(level: number): ReactElement {
    const isSelected = level === value;
    const drawingColor = isSelected ? colors.onFill : tones[ENTRY_EMBLEMS.mood.tone].ink;
    return (
      <Touchable
        key={level}
        role="radio"
        aria-label={`${label} ${level} of ${max}`}
        aria-checked={isSelected}
        onPress={() => onChange(level)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {drawing && <ScaleDrawing scale={drawing} level={level} color={drawingColor} />}
        <Text variant="control" color={isSelected ? 'onFill' : 'text'}>
          {level}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={label} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {levels.map(renderOption)}
      </Row>
      <Row spread>
        <Text variant="caption" color="secondary">
          1 · {endLabels[0]}
        </Text>
        <Text variant="caption" color="secondary">
          {max} · {endLabels[1]}
        </Text>
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  option: {
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.fill, borderColor: colors.fill },
}));
