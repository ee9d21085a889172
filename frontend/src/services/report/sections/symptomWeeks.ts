import { daysInWeek } from 'date-fns/constants';

import { daysIn, rangeEnding } from '@/rules/days';
import { DAILY } from '@/rules/trends/daily';
import { countDays, type Period, splitIntoPeriods } from '@/rules/trends/periods';
import { summariseSymptoms } from '@/rules/trends/symptoms';
import type { CareReport } from '@/types/report';
import type { DayKey } from '@/types/time';
import { formatRange } from '@/utils/describePeriod';
import { formatDay } from '@/utils/format';

import { renderBlock, renderNote } from '../elements';
import { type Content, type Html, html } from '../html';
import { renderTable, type TableColumn } from '../table';

const MIN_SEVERE_VALUE = 7;
/** WebKit does not repeat `thead` after a page break, so a long range is split into tables. */
const DAYS_PER_TABLE = 16 * daysInWeek;
const LEGEND =
  'Each box holds the day’s worst severity. A well day (0) was marked “no symptoms”. An empty box is a day with no word on symptoms.';

function renderDayCell(week: Period, dayKey: DayKey): Html {
  if (dayKey < week.from) return html`<span></span>`;
  const day = week.days.find((loggedDay) => loggedDay.day === dayKey);
  const severity = day ? DAILY.maxSeverity(day) : null;
  if (severity === null) return html`<span class="unknown">&nbsp;</span>`;
  if (severity === 0) return html`<span class="well">0</span>`;
  return html`<span class="${severity < MIN_SEVERE_VALUE ? 'mild' : 'severe'}">${severity}</span>`;
}

function buildRow(week: Period): Content[] {
  const { symptomDays, wellDays, worstSeverity } = summariseSymptoms(week.days);
  const unknownDays = countDays(week) - symptomDays - wellDays;
  const dayCells = daysIn(rangeEnding(week.to, daysInWeek)).map((day) => renderDayCell(week, day));
  const weekCell = html`<div class="week">${dayCells}</div>`;
  return [formatRange(week), weekCell, symptomDays, wellDays, unknownDays, worstSeverity ?? '—'];
}

function renderWeekTable(period: Period): Html {
  const weekdays = daysIn(rangeEnding(period.to, daysInWeek)).map(
    (day) => html`<span>${formatDay(day, 'shortName')}</span>`
  );
  const columns: TableColumn[] = [
    { heading: 'Week', widthPercent: 19 },
    { heading: html`<div class="week">${weekdays}</div>`, widthPercent: 37 },
    { heading: 'Symptom days', widthPercent: 14, align: 'right' },
    { heading: 'Well days', widthPercent: 11, align: 'right' },
    { heading: 'Not known', widthPercent: 12, align: 'right' },
    { heading: 'Worst', widthPercent: 7, align: 'right' },
  ];
  return renderTable(columns, splitIntoPeriods(period, period.days, daysInWeek).map(buildRow));
}

export function renderSymptomWeeks({ range, days }: CareReport): Html[] {
  const periods = splitIntoPeriods(range, days, DAYS_PER_TABLE);
  const loggedPeriods = periods.filter((period) => period.days.length > 0);
  return loggedPeriods.map((period, index) => {
    const title = periods.length > 1 ? `By week, ${formatRange(period, 'full')}` : 'By week';
    return renderBlock(title, [index === 0 && renderNote(LEGEND), renderWeekTable(period)]);
  });
}
