import type { ReactElement } from 'react';

import { Icon } from '@/components/icons/Icon';
import { useTheme } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Omit<ListRowProps, 'trailing' | 'highlighted'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
}

export function ChoiceRow({ checked, ...row }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const mark = (
    <Icon
      name={checked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={checked ? colors.accent : colors.outline}
    />
  );
  return <ListRow {...row} aria-checked={checked} highlighted={checked} trailing={mark} />;
}
