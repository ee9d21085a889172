import { BRISTOL_TYPES } from '@/types/entries';
import type { CareReport } from '@/types/report';
import { STOOL_FORMS, type StoolSummary } from '@/types/trends';
import { bristolTitle } from '@/utils/describeEntry';
import { describeStoolCount, formatShare, STOOL_FORM_TYPES } from '@/utils/describePeriod';
import { capitalise, formatNumber } from '@/utils/format';

import { renderBar, renderBlock, renderNote, renderSection, renderSideBySide } from '../elements';
import type { Html } from '../html';
import { renderTable, type TableColumn } from '../table';

const TITLE = 'Stool patterns';

const TYPE_COLUMNS: TableColumn[] = [
  { heading: 'Type', widthPercent: 42 },
  { heading: '', widthPercent: 44 },
  { heading: 'Stools', widthPercent: 14, align: 'right' },
];

const FORM_COLUMNS: TableColumn[] = [
  { heading: 'Form', widthPercent: 48 },
  { heading: 'Stools', widthPercent: 36, align: 'right' },
  { heading: 'Share', widthPercent: 16, align: 'right' },
];

function renderTypes({ byType }: StoolSummary): Html {
  const maxCount = Math.max(...Object.values(byType));
  const rows = BRISTOL_TYPES.map((type) => [
    bristolTitle(type),
    renderBar(byType[type], maxCount),
    formatNumber(byType[type]),
  ]);
  return renderBlock('By Bristol type', renderTable(TYPE_COLUMNS, rows));
}

function renderForms({ byForm, count }: StoolSummary): Html {
  const rows = STOOL_FORMS.map((form) => [
    `${capitalise(form)}, types ${STOOL_FORM_TYPES[form]}`,
    `${formatNumber(byForm[form])} of ${formatNumber(count)}`,
    formatShare(byForm[form], count),
  ]);
  return renderBlock('By form', [
    renderTable(FORM_COLUMNS, rows),
    renderNote('These shares are a pattern, not a diagnosis.'),
  ]);
}

export function renderStools(report: CareReport): Html {
  const { stools } = report.summary;
  if (stools.count === 0) return renderSection(TITLE, 'No stools were logged.');
  return renderSection(TITLE, describeStoolCount(stools), [
    renderSideBySide(renderTypes(stools), renderForms(stools)),
  ]);
}
