import type { ReactElement } from 'react';

import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { VOLUME_UNIT_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { volumeIn } from '@/rules/amounts';
import { metWaterGoal } from '@/rules/trends/daily';
import { describeWater } from '@/utils/describePeriod';

import { buildDailyPoints, describeSeries } from './dailyPoints';
import { NotLogged } from './NotLogged';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

export function WaterTrend({ calendar, summary: { water } }: Trends): ReactElement {
  const { volumeUnit } = useSettings();
  const finding = describeWater(water, volumeUnit);
  if (!finding) return <NotLogged kind="water" title="Water" />;
  const unit = VOLUME_UNIT_LABELS[volumeUnit];
  const points = buildDailyPoints(calendar, 'waterMl').map(({ label, value, logged }) => ({
    label,
    value: value && volumeIn(volumeUnit, value),
    faint: logged && !metWaterGoal(logged),
  }));
  return (
    <TrendPanel emblem={ENTRY_EMBLEMS.water} title="Water" finding={finding}>
      <TrendPart title={`By day, in ${unit}`} note="Paler if under your goal">
        <ColumnChart points={points} summary={describeSeries(`Water in ${unit}`, points)} />
      </TrendPart>
    </TrendPanel>
  );
}
