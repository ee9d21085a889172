import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/base/ChoiceRow';
import { Column } from '@/components/layout/Flex';
import { CONDITION_LABELS } from '@/config/labels';
import { type Condition, CONDITIONS } from '@/types/settings';

interface ConditionPickerProps {
  value: Condition[];
  onChange(conditions: Condition[]): void;
}

const NOTES: Record<Condition, string> = {
  ibs: 'Irritable bowel syndrome',
  coeliac: 'Foods with gluten are marked',
  sibo: 'Small intestinal bacterial overgrowth',
  crohns: 'Keep a record of flares for your team',
  gerd: 'Fatty, acidic and spicy foods are marked',
  sensitivities: 'Or symptoms with no diagnosis yet',
};

export function ConditionPicker({ value, onChange }: ConditionPickerProps): ReactElement {
  const toggle = (tapped: Condition): void =>
    onChange(CONDITIONS.filter((one) => value.includes(one) !== (one === tapped)));
  return (
    <Column gap="sm">
      {CONDITIONS.map((condition) => (
        <ChoiceRow
          key={condition}
          role="checkbox"
          title={CONDITION_LABELS[condition]}
          subtitle={NOTES[condition]}
          checked={value.includes(condition)}
          onPress={() => toggle(condition)}
        />
      ))}
    </Column>
  );
}
