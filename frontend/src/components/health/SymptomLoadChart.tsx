import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { ColumnChart } from '@/components/charts/ColumnChart';
import { isFinding } from '@/rules/health/sameFinding';
import type { TimelineDay } from '@/rules/health/timeline';
import type { Tone } from '@/theme';
import type { HealthLink } from '@/types/health';
import { countOf, formatDay } from '@/utils/format';

interface SymptomLoadChartProps {
  link: HealthLink;
  timeline: TimelineDay[];
  tone: Tone;
}

export function SymptomLoadChart({ link, timeline, tone }: SymptomLoadChartProps): ReactElement {
  const loads = timeline.flatMap(({ load }) => load ?? []);
  if (loads.length === 0) {
    return (
      <Text variant="note" color="secondary">
        None of these days has a symptom or a “No symptoms” tap.
      </Text>
    );
  }
  const points = timeline.map(({ date, load, followsWorseValue }) => ({
    label: formatDay(date),
    value: load,
    faint: isFinding(link) && !followsWorseValue,
  }));
  const summary = `Symptom load on ${countOf(loads.length, 'day')}: lowest ${Math.min(...loads)}, highest ${Math.max(...loads)}.`;
  return <ColumnChart points={points} summary={summary} tone={tone} height={76} />;
}
