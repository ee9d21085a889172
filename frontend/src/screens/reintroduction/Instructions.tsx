import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Column, Row } from '@/components/layout/Flex';
import { STOPPING_SEVERITY } from '@/rules/reintroduction/verdict';

const INSTRUCTIONS: { icon: IconName; text: string }[] = [
  { icon: 'medkit-outline', text: 'Never test a food that you may be allergic to.' },
  {
    icon: 'sunny-outline',
    text: 'Start on a settled day, and keep this food out of your other meals.',
  },
  {
    icon: 'hand-left-outline',
    text: `A symptom of ${STOPPING_SEVERITY} or more out of 10 ends the challenge at once.`,
  },
];

export function Instructions(): ReactElement {
  return (
    <Column>
      {INSTRUCTIONS.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <Icon name={icon} />
          <Text variant="note">{text}</Text>
        </Row>
      ))}
    </Column>
  );
}
