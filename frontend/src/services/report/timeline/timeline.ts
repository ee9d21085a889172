import { daysInWeek } from 'date-fns/constants';

import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { countDays, type Period, splitIntoPeriods } from '@/rules/trends/periods';
import type { CareReport } from '@/types/report';
import { formatDay } from '@/utils/format';

import { renderNote } from '../elements';
import { type Content, type Html, html } from '../html';
import { getDateStyle } from '../text';
import { buildCharts, type TimelineChart } from './charts';
import { createScale, type Scale } from './scale';

/** More bands are illegible on A4, so longer ranges are averaged. */
const MAX_BAND_COUNT = 92;
const MAX_DATE_LABELS = { short: 14, shortWithYear: 8 };

function selectResolution(dayCount: number): { title: string; periodDays: number } {
  if (dayCount <= MAX_BAND_COUNT) return { title: 'Day by day', periodDays: 1 };
  if (dayCount <= MAX_BAND_COUNT * daysInWeek) {
    return { title: 'Week by week, on an average day', periodDays: daysInWeek };
  }
  return { title: 'Four weeks at a time, on an average day', periodDays: 4 * daysInWeek };
}

function renderGaps(periods: Period[], { getX, getWidth }: Scale): Content {
  return periods.map(({ days }, index) => {
    if (days.length > 0) return null;
    return html`<rect class="gap" x="${getX(index - 0.5)}" width="${getWidth(1)}" height="100%" />`;
  });
}

function renderGridLine(value: number, { getY }: Scale): Html {
  const y = getY(value);
  return html`<line class="grid-line" x2="100%" y1="${y}" y2="${y}" />
    <text x="-6" y="${y}" dy="3" text-anchor="end">${value}</text>`;
}

function renderChart(chart: TimelineChart, periods: Period[]): Html {
  const { title, legend, min, max } = chart;
  const scale = createScale(periods.length, min, max);
  const gridLines = [min, (min + max) / 2, max].map((value) => renderGridLine(value, scale));
  return html`<p class="note"><b>${title}</b> · ${legend}</p>
    <svg class="plot">
      ${renderGaps(periods, scale)} ${gridLines}
      <g class="marks">${chart.renderMarks(scale)}</g>
    </svg>`;
}

function renderDateAxis(report: CareReport, periods: Period[]): Html {
  const { getX } = createScale(periods.length);
  const dateStyle = getDateStyle(report);
  const step = Math.ceil(periods.length / MAX_DATE_LABELS[dateStyle]);
  const labels = periods.map(({ from }, index) => {
    if (index % step !== 0) return null;
    return html`<text x="${getX(index)}" y="9">${formatDay(from, dateStyle)}</text>`;
  });
  return html`<svg class="plot date-axis" text-anchor="middle">${labels}</svg>`;
}

/** Stacks the score, symptom, stool and food charts on one shared time axis. */
export function renderTimeline(report: CareReport): Content {
  const { title, periodDays } = selectResolution(countDays(report.range));
  const periods = splitIntoPeriods(report.range, report.days, periodDays);
  const hasGaps = periods.some(({ days }) => days.length === 0);
  return [
    html`<h3>${title}</h3>`,
    buildCharts(periods).map((chart) => renderChart(chart, periods)),
    renderDateAxis(report, periods),
    renderNote([hasGaps && 'Nothing was logged in the grey bands. ', NOT_A_DIAGNOSIS]),
  ];
}
