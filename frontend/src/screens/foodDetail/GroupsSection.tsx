import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/layout/Section';
import { GROUP_DESCRIPTIONS } from '@/config/foods';
import { GROUP_LABELS } from '@/config/labels';
import type { FodmapGroup } from '@tumwell/common/fodmap';

interface GroupsSectionProps {
  groups: FodmapGroup[];
}

export function GroupsSection({ groups }: GroupsSectionProps): ReactElement | null {
  if (groups.length === 0) return null;
  return (
    <Section title="FODMAPs in it">
      {groups.map((group) => (
        <ListRow key={group} title={GROUP_LABELS[group]} subtitle={GROUP_DESCRIPTIONS[group]} />
      ))}
    </Section>
  );
}
