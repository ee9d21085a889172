import type { ReactElement } from 'react';

import { FigureTiles } from '@/components/base/FigureTiles';
import { getFigures } from '@/rules/health/figures';
import type { HealthAnalysis, HealthMetric } from '@/types/health';
import { formatFigure, getMeasureName } from '@/utils/describeHealth';
import { formatDay } from '@/utils/format';

const TILE_METRICS: HealthMetric[] = ['sleep', 'steps', 'hr', 'hrv'];

/** The most recent value of each metric. A value from before today shows its date. */
export function LatestFigures({ analysis }: { analysis: HealthAnalysis }): ReactElement {
  const tiles = TILE_METRICS.flatMap((metric) => {
    const figure = getFigures(analysis.healthDays, metric).at(-1);
    if (!figure) return [];
    const name = getMeasureName(figure, 'short');
    const label = figure.date === analysis.today ? name : `${name}\n${formatDay(figure.date)}`;
    return { label, value: formatFigure(figure) };
  });
  return <FigureTiles figures={tiles} compact />;
}
