import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { LineChart } from '@/components/charts/LineChart';
import { isFinding } from '@/rules/health/sameFinding';
import type { TimelineDay } from '@/rules/health/timeline';
import type { HealthLink, HealthMetric } from '@/types/health';
import { formatMeasure, getMeasureName } from '@/utils/describeHealth';
import { countOf, formatDay } from '@/utils/format';

import { METRIC_EMBLEMS } from './emblems';

interface MeasureChartProps {
  link: HealthLink;
  timeline: TimelineDay[];
  hidesLabels: boolean;
}

/** Totals are drawn as columns from zero. Heart measures vary little, so they get a line. */
const COLUMN_UNITS: Partial<Record<HealthMetric, { divisor: number; suffix: string }>> = {
  sleep: { divisor: minutesInHour, suffix: ' h' },
  steps: { divisor: 1000, suffix: 'k' },
  exercise: { divisor: 1, suffix: '' },
};
const LINE_AXIS_STEP = 5;

export function MeasureChart({ link, timeline, hidesLabels }: MeasureChartProps): ReactElement {
  const { metric } = link;
  const values = timeline.flatMap(({ value }) => value ?? []);
  if (values.length === 0) {
    return (
      <Text variant="note" color="secondary">
        Nothing was recorded on these days.
      </Text>
    );
  }

  const minValue = Math.min(...values);
  const unit = COLUMN_UNITS[metric];
  const chart = {
    points: timeline.map(({ date, value, isWorseValue }) => ({
      label: formatDay(date),
      value: value === null ? null : value / (unit?.divisor ?? 1),
      faint: isFinding(link) && !isWorseValue,
    })),
    summary: `${getMeasureName(link)} on ${countOf(values.length, 'day')}: lowest ${formatMeasure(metric, minValue)}, highest ${formatMeasure(metric, Math.max(...values))}.`,
    tone: METRIC_EMBLEMS[metric].tone,
    hidesLabels,
  };
  if (!unit) {
    return <LineChart {...chart} min={Math.floor(minValue / LINE_AXIS_STEP) * LINE_AXIS_STEP} />;
  }
  return (
    <ColumnChart {...chart} formatValue={(value) => (value ? `${value}${unit.suffix}` : '0')} />
  );
}
