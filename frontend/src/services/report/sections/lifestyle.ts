import { entriesIn } from '@/rules/diaryDays';
import { commonestFirst } from '@/rules/trends/tally';
import type { Supplement } from '@/types/entries';
import type { CareReport } from '@/types/report';
import { describeMood, describeWater } from '@/utils/describePeriod';
import { formatNumber } from '@/utils/format';

import { renderSection, renderUserText } from '../elements';
import type { Content, Html } from '../html';
import { renderTable, type TableColumn } from '../table';

const SUPPLEMENTS_TITLE = 'Supplements and medicines';

const COLUMNS: TableColumn[] = [
  { heading: 'Name', widthPercent: 52 },
  { heading: 'Doses', widthPercent: 38 },
  { heading: 'Times', widthPercent: 10, align: 'right' },
];

function buildRow(entries: [Supplement, ...Supplement[]]): Content[] {
  const doses = new Set(entries.map(({ dose }) => dose).filter(Boolean));
  return [renderUserText(entries[0].name), [...doses].join('; '), formatNumber(entries.length)];
}

export function renderSupplements({ days }: CareReport): Html {
  const groups = commonestFirst(entriesIn(days, 'supplement'), ({ name }) => name.toLowerCase());
  if (groups.length === 0) return renderSection(SUPPLEMENTS_TITLE, 'None were logged.');
  return renderSection(SUPPLEMENTS_TITLE, 'As logged, the most often taken first.', [
    renderTable(COLUMNS, groups.map(buildRow)),
  ]);
}

export function renderWaterAndMood({ summary, settings }: CareReport): Html | null {
  const waterText = describeWater(summary.water, settings.volumeUnit);
  const sentences = [waterText && `Water: ${waterText}`, describeMood(summary)].filter(Boolean);
  return sentences.length > 0 ? renderSection('Water, stress and mood', sentences.join(' ')) : null;
}
