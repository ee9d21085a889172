import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/base/Chip';
import { Rail } from '@/components/layout/Rail';
import { GROUP_LABELS } from '@/config/labels';
import type { FoodFilter } from '@/rules/foodResults';
import { FODMAP_GROUPS } from '@tumwell/common/fodmap';

export interface FilterProps {
  filter: FoodFilter;
  onChangeFilter(filter: FoodFilter): void;
}

const FILTERS: FoodFilter[] = ['all', 'low', ...FODMAP_GROUPS];
const FILTER_LABELS: Record<FoodFilter, string> = {
  all: 'All',
  low: 'Low FODMAP',
  ...GROUP_LABELS,
};

export const FilterBar = memo(function FilterBar({
  filter,
  onChangeFilter,
}: FilterProps): ReactElement {
  return (
    <Rail>
      {FILTERS.map((option) => (
        <Chip
          key={option}
          label={FILTER_LABELS[option]}
          checked={option === filter}
          onPress={() => onChangeFilter(option === filter ? 'all' : option)}
        />
      ))}
    </Rail>
  );
});
