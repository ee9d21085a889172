import type { ReactElement } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import { ENTRY_EMBLEMS } from '@/components/entries/emblems';
import { describeMood } from '@/utils/describePeriod';

import { EmptyTrendRow } from './EmptyTrendRow';
import { buildSeries, describeSeries } from './series';
import { TrendPanel, TrendPart } from './TrendPanel';
import type { Trends } from './useTrends';

const TITLE = 'Stress and mood';

const SCALES = [
  { measure: 'stress', title: 'Stress', note: '1 calm, 5 very stressed', tone: 'violet' },
  { measure: 'mood', title: 'Mood', note: '1 very low, 5 great', tone: ENTRY_EMBLEMS.mood.tone },
] as const;

export function MoodTrend({ periods, summary }: Trends): ReactElement {
  const finding = describeMood(summary);
  if (!finding) return <EmptyTrendRow kind="mood" title={TITLE} />;
  return (
    <TrendPanel emblem={ENTRY_EMBLEMS.mood} title={TITLE} finding={finding}>
      {SCALES.map(({ measure, title, note, tone }) => {
        const points = buildSeries(periods, measure);
        return (
          <TrendPart key={measure} title={title} note={note}>
            <LineChart
              points={points}
              summary={describeSeries(`${title} out of 5`, points)}
              tone={tone}
              min={1}
              max={5}
              height={64}
            />
          </TrendPart>
        );
      })}
    </TrendPanel>
  );
}
