import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { Section } from '@/components/layout/Section';
import { CONDITION_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { clockTime } from '@/rules/clockTime';
import { formatVolume } from '@/utils/format';

import { ConditionsSheet } from './ConditionsSheet';
import { DayStartSheet } from './DayStartSheet';
import { SheetRow } from './SheetRow';
import { WaterGoalSheet } from './WaterGoalSheet';

export function DiarySection(): ReactElement {
  const { conditions, waterGoalMl, volumeUnit, dayStartHour } = useSettings();
  return (
    <Section title="About you">
      <SheetRow
        emblem={{ icon: 'person-outline', tone: 'teal' }}
        title="Conditions"
        subtitle={conditions.map((one) => CONDITION_LABELS[one]).join(', ') || 'None chosen'}
        sheet={ConditionsSheet}
      />
      <SheetRow
        emblem={ENTRY_EMBLEMS.water}
        title="Water goal"
        subtitle={`${formatVolume(waterGoalMl, volumeUnit)} a day`}
        sheet={WaterGoalSheet}
      />
      <SheetRow
        emblem={{ icon: 'partly-sunny-outline', tone: 'amber' }}
        title="Day starts at"
        subtitle={clockTime(dayStartHour * minutesInHour)}
        sheet={DayStartSheet}
      />
    </Section>
  );
}
