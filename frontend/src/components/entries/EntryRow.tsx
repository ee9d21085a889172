import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Pill } from '@/components/base/Pill';
import { CautionPills } from '@/components/food/CautionPills';
import { LevelPill } from '@/components/food/LevelPill';
import { Column } from '@/components/layout/Flex';
import { mealLevel } from '@/rules/mealItems';
import type { Entry } from '@/types/entries';
import type { VolumeUnit } from '@/types/settings';
import { describeEntry } from '@/utils/describeEntry';
import { formatTime } from '@/utils/format';

import { ENTRY_EMBLEMS, severityTone } from './emblems';

interface EntryRowProps {
  entry: Entry;
  unit: VolumeUnit;
  marksGluten?: boolean;
  onPress(entry: Entry): void;
}

export const EntryRow = memo(function EntryRow({
  entry,
  unit,
  marksGluten,
  onPress,
}: EntryRowProps): ReactElement {
  const { title, detail } = describeEntry(entry, unit);
  return (
    <ListRow
      emblem={ENTRY_EMBLEMS[entry.kind]}
      title={title}
      subtitle={[formatTime(entry.at), detail].filter(Boolean).join(' · ')}
      onPress={() => onPress(entry)}
      trailing={
        <Column gap="xs" style={{ alignItems: 'flex-end' }}>
          {entry.kind === 'meal' && <LevelPill level={mealLevel(entry.items)} />}
          {marksGluten && <CautionPills tags={['gluten']} />}
          {entry.kind === 'symptom' && (
            <Pill label={`${entry.severity} of 10`} tone={severityTone(entry.severity)} />
          )}
        </Column>
      }
    />
  );
});
