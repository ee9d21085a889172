import type { ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { Field } from '@/components/base/Field';
import { Row } from '@/components/layout/Flex';
import { capitalise } from '@/utils/format';

interface ChipChecklistProps<Option> {
  label: string;
  options: readonly Option[];
  value?: Option[];
  onChange(value: Option[]): void;
}

export function ChipChecklist<Option extends string>({
  label,
  options,
  value = [],
  onChange,
}: ChipChecklistProps<Option>): ReactElement {
  function toggleOption(option: Option): void {
    onChange(
      value.includes(option) ? value.filter((other) => other !== option) : [...value, option]
    );
  }

  return (
    <Field label={label}>
      <Row wrap>
        {options.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={capitalise(option)}
            checked={value.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </Row>
    </Field>
  );
}
