import type { ReactElement } from 'react';
import { sum } from 'simple-statistics';

import { ColumnChart } from '@/components/charts/ColumnChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { VOLUME_UNIT_LABELS } from '@/config/labels';
import { useSettings } from '@/hooks/useSettings';
import { volumeIn } from '@/rules/amounts';
import { waterDrunk } from '@/rules/diaryDays';
import type { DiaryDay } from '@/types/diary';
import { describeWater } from '@/utils/describePeriod';

import { EmptyTrendRow } from './EmptyTrendRow';
import { buildSeries, describeSeries, getPeriodUnit } from './series';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

/** Compares totals over the days with a drink, since each day has its own `waterGoalMl`. */
function isUnderGoal(days: DiaryDay[]): boolean {
  const daysWithWater = days.filter((day) => waterDrunk(day) > 0);
  return sum(daysWithWater.map(waterDrunk)) < sum(daysWithWater.map((day) => day.waterGoalMl));
}

export function WaterTrend({ periods, summary }: Trends): ReactElement {
  const { volumeUnit } = useSettings();
  const finding = describeWater(summary.water, volumeUnit);
  if (!finding) return <EmptyTrendRow kind="water" title="Water" />;
  const unit = VOLUME_UNIT_LABELS[volumeUnit];
  const points = buildSeries(periods, 'waterMl').map((point) => ({
    ...point,
    value: point.value === null ? null : volumeIn(volumeUnit, point.value),
    faint: isUnderGoal(point.days),
  }));
  const title = getPeriodUnit(periods) === 'day' ? `By day, in ${unit}` : `By week, ${unit} a day`;
  return (
    <TrendPanel emblem={ENTRY_EMBLEMS.water} title="Water" finding={finding}>
      <TrendPart title={title} note="Paler if under your goal">
        <ColumnChart points={points} summary={describeSeries(`Water in ${unit}`, points)} />
      </TrendPart>
    </TrendPanel>
  );
}
