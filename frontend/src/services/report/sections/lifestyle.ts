import { entriesIn } from '@/rules/diaryDays';
import { commonestFirst } from '@/rules/trends/tally';
import type { Supplement } from '@/types/entries';
import type { CareReport } from '@/types/report';
import { describeMood, describeWater } from '@/utils/describePeriod';
import { formatNumber } from '@/utils/format';

import { renderSection, renderUserText } from '../elements';
import type { Content, Html } from '../html';
import { renderTable, type TableColumn } from '../table';

type SupplementGroup = [Supplement, ...Supplement[]];

const SUPPLEMENTS_TITLE = 'Supplements and medicines';

const COLUMNS: TableColumn[] = [
  { heading: 'Name', widthPercent: 52 },
  { heading: 'Doses', widthPercent: 38 },
  { heading: 'Times', widthPercent: 10, align: 'right' },
];

/** Groups by case-insensitive `name`, most frequent first. */
export function groupSupplements({ days }: CareReport): SupplementGroup[] {
  return commonestFirst(entriesIn(days, 'supplement'), ({ name }) => name.toLowerCase());
}

function buildRow(entries: SupplementGroup): Content[] {
  const doses = new Set(entries.map(({ dose }) => dose).filter(Boolean));
  return [renderUserText(entries[0].name), [...doses].join('; '), formatNumber(entries.length)];
}

export function renderSupplements(report: CareReport): Html {
  const groups = groupSupplements(report);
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
