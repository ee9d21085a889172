import type { ReactElement } from 'react';

import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { VOLUME_UNIT_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { volumeIn } from '@/rules/amounts';
import { metWaterGoal } from '@/rules/trends/daily';
import { countOf, formatVolume } from '@/utils/format';

import { dailyPoints, describeSpan } from './dailyPoints';
import { NotLogged } from './NotLogged';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

export function WaterTrend({ calendar, summary: { water } }: Trends): ReactElement {
  const { volumeUnit } = useSettings();
  if (water.averageMl === null) return <NotLogged kind="water" title="Water" />;
  const unit = VOLUME_UNIT_LABELS[volumeUnit];
  const points = dailyPoints(calendar, 'waterMl').map(({ label, value, logged }) => ({
    label,
    value: value && volumeIn(volumeUnit, value),
    faint: logged && !metWaterGoal(logged),
  }));
  const average = formatVolume(Math.round(water.averageMl), volumeUnit);
  return (
    <TrendPanel
      emblem={ENTRY_EMBLEMS.water}
      title="Water"
      finding={`${average} on an average day.\nGoal met on ${water.goalDays} of ${countOf(water.days, 'day')}.`}
    >
      <TrendPart title={`By day, in ${unit}`} note="Paler if under your goal">
        <ColumnChart points={points} summary={describeSpan(`Water in ${unit}`, points)} />
      </TrendPart>
    </TrendPanel>
  );
}
