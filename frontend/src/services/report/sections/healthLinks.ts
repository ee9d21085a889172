import { LINK_WINDOW_DAYS } from '@/rules/health/pairs';
import { isFinding } from '@/rules/health/sameFinding';
import type { HealthLink } from '@/types/health';
import type { CareReport } from '@/types/report';
import { getMeasureName } from '@/utils/describeHealth';
import { describeLink } from '@/utils/describeHealthLink';
import { capitalise, formatDay } from '@/utils/format';

import { renderBold, renderSection } from '../elements';
import type { Content, Html } from '../html';
import { renderTable, type TableColumn } from '../table';

const COLUMNS: TableColumn[] = [
  { heading: 'Measure', widthPercent: 24 },
  { heading: 'Finding', widthPercent: 68 },
  { heading: 'Days', widthPercent: 8, align: 'right' },
];

function buildRow(link: HealthLink): Content[] {
  const verdict = isFinding(link) && renderBold(`${capitalise(link.verdict)} link. `);
  return [getMeasureName(link), [verdict, describeLink(link)], link.pairedDays];
}

export function renderHealthLinks({ healthLinks, range }: CareReport): Html | null {
  if (healthLinks.length === 0) return null;
  return renderSection(
    'Health links',
    `Measures from the phone’s health store, set against symptoms over as many as ${LINK_WINDOW_DAYS} days up to ${formatDay(range.to, 'full')}.`,
    [renderTable(COLUMNS, healthLinks.map(buildRow))]
  );
}
