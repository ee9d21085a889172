import type { ReactElement } from 'react';

import { Pill } from '@/components/base/Pill';
import { capitalise } from '@/utils/format';
import type { FoodTag } from '@tumwell/common/foods/types';

interface CautionPillsProps {
  tags: FoodTag[];
}

export function CautionPills({ tags }: CautionPillsProps): ReactElement[] {
  return [...new Set(tags)].map((tag) => (
    <Pill
      key={tag}
      label={capitalise(tag)}
      tone={tag === 'gluten' ? 'red' : 'amber'}
      icon="warning-outline"
    />
  ));
}
