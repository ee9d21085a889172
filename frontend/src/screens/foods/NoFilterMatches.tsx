import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';

interface NoFilterMatchesProps {
  onClearFilter(): void;
}

export function NoFilterMatches({ onClearFilter }: NoFilterMatchesProps): ReactElement {
  return (
    <BlankSlate
      emblem={{ icon: 'filter-outline', tone: 'blue' }}
      title="Nothing fits this filter"
      message="Clear it to see the foods that it is hiding."
    >
      <Button label="Clear the filter" variant="tinted" onPress={onClearFilter} />
    </BlankSlate>
  );
}
