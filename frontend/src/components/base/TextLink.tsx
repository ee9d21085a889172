import type { ReactElement } from 'react';

import type { Tone } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

interface TextLinkProps extends Action {
  tone?: Tone;
}

export function TextLink({ label, onPress, tone }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Text variant="label" color="accent" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}
