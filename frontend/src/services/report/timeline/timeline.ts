import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { toOneDecimal } from '@/rules/amounts';
import { countDays, type Period, splitIntoPeriods } from '@/rules/trends/periods';
import type { CareReport } from '@/types/report';
import { formatDay } from '@/utils/format';

import { renderBlock, renderNote } from '../elements';
import { type Content, type Html, html } from '../html';
import { getDateStyle } from '../text';
import { buildCharts, type TimelineChart } from './charts';
import type { Scale } from './marks';

/** All sizes are in SVG user units. */
const WIDTH = 680;
const PLOT = { left: 28, width: 626, top: 25, height: 52 };
const CHART_HEIGHT = 84;
const X_AXIS_HEIGHT = 12;
const MAX_DATE_LABELS = { short: 14, shortWithYear: 8 };

/** Long ranges are averaged, since bands under about 7 units wide are illegible in print. */
function selectResolution(dayCount: number): { title: string; periodDays: number } {
  if (dayCount <= 92) return { title: 'Day by day', periodDays: 1 };
  if (dayCount <= 92 * 7) return { title: 'Week by week, on an average day', periodDays: 7 };
  return { title: 'Four weeks at a time, on an average day', periodDays: 28 };
}

function getBandCentre(index: number, bandCount: number): number {
  return toOneDecimal(PLOT.left + ((index + 0.5) * PLOT.width) / bandCount);
}

function createScale({ min, max }: TimelineChart, bandCount: number): Scale {
  return {
    bandWidth: PLOT.width / bandCount,
    getX: (index) => getBandCentre(index, bandCount),
    getY: (value) => toOneDecimal(PLOT.top + (PLOT.height * (max - value)) / (max - min)),
  };
}

function renderGaps(periods: Period[], { bandWidth }: Scale): Html {
  const commands = periods.map(({ days }, index) => {
    const left = PLOT.left + index * bandWidth;
    return days.length === 0 && `M${left} ${PLOT.top}h${bandWidth}v${PLOT.height}H${left}z`;
  });
  return html`<path class="gap" d="${commands}" />`;
}

function renderGridLine(value: number, { getY }: Scale): Html {
  return html`<path class="grid-line" d="M${PLOT.left} ${getY(value)}h${PLOT.width}" />
    <text y="${getY(value)}" dy="3">${value}</text>`;
}

function renderChart(chart: TimelineChart, periods: Period[], offsetY: number): Html {
  const scale = createScale(chart, periods.length);
  const ticks = [chart.min, (chart.min + chart.max) / 2, chart.max];
  return html`<g transform="translate(0 ${offsetY})">
    <text y="14"><tspan class="title">${chart.title}</tspan> · ${chart.legend}</text>
    ${renderGaps(periods, scale)} ${ticks.map((value) => renderGridLine(value, scale))}
    <g class="marks">${chart.renderMarks(scale)}</g>
  </g>`;
}

function renderDateLabels(report: CareReport, periods: Period[], y: number): Content {
  const dateStyle = getDateStyle(report);
  const step = Math.ceil(periods.length / MAX_DATE_LABELS[dateStyle]);
  return periods.map(({ from }, index) => {
    if (index % step !== 0) return null;
    const x = getBandCentre(index, periods.length);
    return html`<text x="${x}" y="${y}" dy="-3">${formatDay(from, dateStyle)}</text>`;
  });
}

/** Stacks the score, symptom, stool and food charts on one shared time axis. */
export function renderTimeline(report: CareReport): Html {
  const { title, periodDays } = selectResolution(countDays(report.range));
  const periods = splitIntoPeriods(report.range, report.days, periodDays);
  const charts = buildCharts(periods);
  const height = charts.length * CHART_HEIGHT + X_AXIS_HEIGHT;
  const svg = html`<svg class="timeline" viewBox="0 0 ${WIDTH} ${height}">
    ${charts.map((chart, index) => renderChart(chart, periods, index * CHART_HEIGHT))}
    <g text-anchor="middle">${renderDateLabels(report, periods, height)}</g>
  </svg>`;
  const hasGaps = periods.some(({ days }) => days.length === 0);
  const note = renderNote([hasGaps && 'Nothing was logged in the grey bands. ', NOT_A_DIAGNOSIS]);
  return renderBlock(title, [svg, note]);
}
