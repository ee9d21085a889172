import { SYMPTOM_LABELS } from '@/config/labels';
import type { Challenge, ChallengeDay } from '@/types/program';
import type { CareReport } from '@/types/report';
import { outcomeLabel } from '@/utils/describeChallenge';
import { formatDay, formatNumber } from '@/utils/format';

import { renderBold, renderFoodName, renderNote, renderSection } from '../elements';
import type { Content, Html } from '../html';
import { renderTable, type TableColumn } from '../table';

const COLUMNS: TableColumn[] = [
  { heading: 'Food', widthPercent: 26 },
  { heading: 'Day 1', widthPercent: 18 },
  { heading: 'Day 2', widthPercent: 18 },
  { heading: 'Day 3', widthPercent: 18 },
  { heading: 'Result', widthPercent: 20 },
];

function describeReaction({ eaten, symptoms, checkedIn }: ChallengeDay): string {
  if (!eaten) return 'Not eaten';
  const [mostSevere] = [...symptoms].sort((a, b) => b.severity - a.severity);
  if (mostSevere) return `${SYMPTOM_LABELS[mostSevere.type]}, ${mostSevere.severity} of 10`;
  return checkedIn ? 'No symptoms' : 'No check-in';
}

function buildRow(report: CareReport, challenge: Challenge): Content[] {
  const { startDate, days, toleratedGrams } = challenge;
  const foodCell = [
    renderBold(renderFoodName(report, challenge)),
    renderNote(`From ${formatDay(startDate, 'full')}`),
  ];
  const dayCells = days.map((day) => [
    `${formatNumber(day.grams)} g`,
    renderNote(describeReaction(day)),
  ]);
  const resultCell = [
    renderBold(outcomeLabel(challenge)),
    !!toleratedGrams && renderNote(`${formatNumber(toleratedGrams)} g was tolerated`),
  ];
  return [foodCell, ...dayCells, resultCell];
}

export function renderChallenges(report: CareReport): Html | null {
  if (report.challenges.length === 0) return null;
  const rows = report.challenges.map((challenge) => buildRow(report, challenge));
  return renderSection(
    'Reintroduction challenges',
    'One food in three rising portions, each with the worst symptom that followed it.',
    [renderTable(COLUMNS, rows)]
  );
}
