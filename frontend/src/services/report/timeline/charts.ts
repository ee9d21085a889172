import { calculateDailyMean, type DailyMeasure } from '@/rules/trends/daily';
import type { Period } from '@/rules/trends/periods';
import { summariseStools } from '@/rules/trends/stools';
import { BRISTOL_TYPES } from '@/types/entries';
import { axisTop } from '@/utils/axis';

import type { Content } from '../html';
import { type Bubble, renderBubbles, renderColumns, renderLine, type Series } from './marks';
import type { Scale } from './scale';

export interface TimelineChart {
  title: string;
  legend: string;
  min: number;
  max: number;
  renderMarks(scale: Scale): Content;
}

function buildSeries(periods: Period[], measure: DailyMeasure): Series {
  return periods.map(({ days }) => calculateDailyMean(days, measure));
}

function buildStoolBubbles(periods: Period[]): Bubble[] {
  const bubbles = periods.flatMap(({ days }, index) => {
    const { byType } = summariseStools(days);
    return BRISTOL_TYPES.map((type) => ({ index, value: type, count: byType[type] }));
  });
  return bubbles.filter((bubble) => bubble.count > 0);
}

export function buildCharts(periods: Period[]): TimelineChart[] {
  const symptomLoads = buildSeries(periods, 'symptomLoad');
  const highPortions = buildSeries(periods, 'highPortions');
  return [
    {
      title: 'Wellness score',
      legend: '100, less points for symptoms, stool form, high-FODMAP food and too little water',
      min: 0,
      max: 100,
      renderMarks: (scale) => renderLine(buildSeries(periods, 'score'), scale),
    },
    {
      title: 'Symptom load',
      legend: 'a day’s severities, each from 1 to 10, added up',
      min: 0,
      max: axisTop(symptomLoads),
      renderMarks: (scale) => renderColumns(symptomLoads, scale),
    },
    {
      title: 'Stools',
      legend: 'Bristol type, from 1 (hard) to 7 (liquid); a larger dot is more stools',
      min: 1,
      max: 7,
      renderMarks: (scale) => renderBubbles(buildStoolBubbles(periods), scale),
    },
    {
      title: 'High-FODMAP food',
      legend: 'portions a day',
      min: 0,
      max: axisTop(highPortions),
      renderMarks: (scale) => renderColumns(highPortions, scale),
    },
  ];
}
