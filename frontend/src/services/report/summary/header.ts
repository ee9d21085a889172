import { minutesInHour } from 'date-fns/constants';

import { CONDITION_LABELS } from '@/config/labels';
import { MARK } from '@/config/mark';
import { clockTime } from '@/rules/clockTime';
import { countDays } from '@/rules/trends/periods';
import type { CareReport } from '@/types/report';
import { formatAverage, formatRange } from '@/utils/describePeriod';
import { formatDay, formatNumber } from '@/utils/format';

import { type Html, html } from '../html';

const NO_VALUE = '—';

function renderFigures({ range, summary }: CareReport): Html[] {
  const { loggedDays, averageScore, symptoms, stools } = summary;
  const hasSymptomData = symptoms.symptomDays + symptoms.wellDays > 0;
  const figures = {
    'Days logged': `${formatNumber(loggedDays)} of ${formatNumber(countDays(range))}`,
    'Symptom days': hasSymptomData ? formatNumber(symptoms.symptomDays) : NO_VALUE,
    'Well days': hasSymptomData ? formatNumber(symptoms.wellDays) : NO_VALUE,
    'Stools a day': formatAverage(stools.perDay),
    'Average score': averageScore === null ? NO_VALUE : `${Math.round(averageScore)} of 100`,
  };
  return Object.entries(figures).map(([label, value]) => html`<p>${label} <b>${value}</b></p>`);
}

export function renderHeader(report: CareReport): Html {
  const { conditions, dayStartHour } = report.settings;
  const conditionNames = conditions.map((condition) => CONDITION_LABELS[condition]).join(', ');
  return html`<header>
      <svg viewBox="0 0 ${MARK.size} ${MARK.size}">
        <path d="${MARK.path}" stroke-width="${MARK.strokeWidth}" />
      </svg>
      <div>
        <h1>Gut diary report</h1>
        ${formatRange(report.range, 'full')}
      </div>
      <p class="note right">Made with Tumwell<br />${formatDay(report.today, 'full')}</p>
    </header>
    <p class="introduction">
      <b>Conditions, as self-reported:</b> ${conditionNames || 'None given'}.
      ${dayStartHour > 0 && `Each diary day starts at ${clockTime(dayStartHour * minutesInHour)}.`}
    </p>
    <div class="figures">${renderFigures(report)}</div>`;
}
