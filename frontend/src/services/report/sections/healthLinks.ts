import { LINK_WINDOW_DAYS } from '@/rules/health/pairs';
import { isFinding } from '@/rules/health/sameFinding';
import type { HealthFinding, HealthLink, LinkSide } from '@/types/health';
import type { CareReport } from '@/types/report';
import { getMeasureName } from '@/utils/describeHealth';
import { describeLink, getGroupLabel } from '@/utils/describeHealthLink';
import { formatAverage } from '@/utils/describePeriod';
import { capitalise, countOf, formatDay, inSentence } from '@/utils/format';

import { renderBold, renderNote, renderSection } from '../elements';
import type { Content, Html } from '../html';
import { renderTable, type TableColumn } from '../table';

const COLUMNS: TableColumn[] = [
  { heading: 'Measure', widthPercent: 24 },
  { heading: 'Finding', widthPercent: 76 },
];

function describeGroup(link: HealthFinding, side: LinkSide): string {
  const { meanLoad, days: dayCount } = link.groups[side];
  return `${getGroupLabel(link, side)}: average symptom load ${formatAverage(meanLoad)} (${countOf(dayCount, 'day')}).`;
}

function buildRow(link: HealthLink): Content[] {
  if (!isFinding(link)) return [getMeasureName(link), describeLink(link)];
  const relatedMeasure = link.sameFindingAs && inSentence(getMeasureName(link.sameFindingAs));
  const findingCell = [
    renderBold(`${capitalise(link.verdict)} link. `),
    describeLink(link),
    renderNote(describeGroup(link, 'lower')),
    renderNote(describeGroup(link, 'higher')),
    relatedMeasure && renderNote(`It moves with ${relatedMeasure}, so may be the same finding.`),
  ];
  return [getMeasureName(link), findingCell];
}

export function renderHealthLinks({ healthLinks, range }: CareReport): Html | null {
  if (healthLinks.length === 0) return null;
  return renderSection(
    'Health links',
    `Measures from the phone’s health store, set against symptoms up to ${formatDay(range.to, 'full')} (at most ${LINK_WINDOW_DAYS} days).`,
    [renderTable(COLUMNS, healthLinks.map(buildRow))]
  );
}
