import { SYMPTOM_LABELS } from '@/config/labels';
import type { CareReport } from '@/types/report';
import { type SymptomSummary, TIMES_OF_DAY } from '@/types/trends';
import { describeSymptomDays, formatAverage, TIME_OF_DAY_HOURS } from '@/utils/describePeriod';
import { capitalise, formatNumber } from '@/utils/format';

import { renderBar, renderBlock, renderSection, renderSideBySide } from '../elements';
import type { Html } from '../html';
import { renderTable, type TableColumn } from '../table';
import { renderSymptomWeeks } from './symptomWeeks';

const TITLE = 'Symptom breakdown';

const TYPE_COLUMNS: TableColumn[] = [
  { heading: 'Symptom', widthPercent: 38 },
  { heading: 'Times', widthPercent: 15, align: 'right' },
  { heading: 'Days', widthPercent: 15, align: 'right' },
  { heading: 'Average', widthPercent: 19, align: 'right' },
  { heading: 'Worst', widthPercent: 13, align: 'right' },
];

const TIME_COLUMNS: TableColumn[] = [
  { heading: 'Hours', widthPercent: 40 },
  { heading: '', widthPercent: 46 },
  { heading: 'Times', widthPercent: 14, align: 'right' },
];

function renderTypes({ byType }: SymptomSummary): Html {
  const rows = byType.map(({ type, count, days, averageSeverity, worstSeverity }) => [
    SYMPTOM_LABELS[type],
    formatNumber(count),
    formatNumber(days),
    formatAverage(averageSeverity),
    worstSeverity,
  ]);
  return renderBlock('By type', renderTable(TYPE_COLUMNS, rows));
}

function renderTimesOfDay({ byTimeOfDay, count }: SymptomSummary): Html {
  const rows = TIMES_OF_DAY.map((time) => [
    `${capitalise(time)}, ${TIME_OF_DAY_HOURS[time]}`,
    renderBar(byTimeOfDay[time], count),
    formatNumber(byTimeOfDay[time]),
  ]);
  return renderBlock('By time of day', renderTable(TIME_COLUMNS, rows));
}

export function renderSymptoms(report: CareReport): Html {
  const { symptoms } = report.summary;
  if (symptoms.count + symptoms.wellDays === 0) {
    return renderSection(TITLE, 'No symptoms were logged, and no day was marked as free of them.');
  }
  const introduction = `${describeSymptomDays(symptoms)} Severity is self-rated from 1 to 10.`;
  return renderSection(TITLE, introduction, [
    symptoms.count > 0 && renderSideBySide(renderTypes(symptoms), renderTimesOfDay(symptoms)),
    renderSymptomWeeks(report),
  ]);
}
