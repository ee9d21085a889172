import { latestResultOf } from '@/rules/reintroduction/status';
import { selectByVerdict } from '@/rules/triggers/grouping';
import { WINDOW_DAYS } from '@/rules/triggers/limits';
import type { CareReport } from '@/types/report';
import type { TriggerCandidate, TriggerVerdict } from '@/types/triggers';
import { RESULT_LABELS } from '@/utils/describeChallenge';
import {
  describeConfidence,
  describeTransit,
  describeTrigger,
  VERDICT_HEADINGS,
} from '@/utils/describeTrigger';
import { formatDay, inSentence } from '@/utils/format';

import { renderBlock, renderBold, renderFoodName, renderNote, renderSection } from '../elements';
import { type Content, type Html, joinContent } from '../html';
import { renderTable, type TableColumn } from '../table';

const TITLE = 'Suspected foods';
const LISTED_VERDICTS: TriggerVerdict[] = ['standsOut', 'leans'];

const COLUMNS: TableColumn[] = [
  { heading: 'Food', widthPercent: 24 },
  { heading: 'Confidence', widthPercent: 22 },
  { heading: 'What followed', widthPercent: 46 },
  { heading: 'Meals', widthPercent: 8, align: 'right' },
];

function buildRow(report: CareReport, suspect: TriggerCandidate): Content[] {
  const names = [suspect, ...suspect.alwaysWith].map(({ ingredientId, name }) =>
    renderFoodName(report, { ingredientId, label: name })
  );
  const foodCell = [
    renderBold(joinContent(names, ' + ')),
    names.length > 1 && renderNote('Can’t be told apart yet'),
  ];
  const result = latestResultOf(suspect.ingredientId, report.challenges);
  const confidenceCell = [
    describeConfidence(suspect),
    result && renderNote(`Challenge: ${inSentence(RESULT_LABELS[result])}`),
  ];
  return [foodCell, confidenceCell, describeTrigger(suspect), suspect.exposures];
}

export function renderSuspects(report: CareReport): Html | null {
  if (!report.triggers) return null;
  const { candidates, transit } = report.triggers;
  if (candidates.length === 0) return renderSection(TITLE, 'Too little is logged to say yet.');

  const blocks: Html[] = [];
  for (const verdict of LISTED_VERDICTS) {
    const rows = selectByVerdict(verdict, candidates).map((suspect) => buildRow(report, suspect));
    if (rows.length === 0) continue;
    blocks.push(renderBlock(VERDICT_HEADINGS[verdict], renderTable(COLUMNS, rows)));
  }
  if (blocks.length === 0) return renderSection(TITLE, 'No food stands out so far.');

  const windowText = `From the diary up to ${formatDay(report.today, 'full')} (at most ${WINDOW_DAYS} logged days).`;
  const transitText = `Transit time: ${inSentence(describeTransit(transit))}.`;
  const countsText = '“What followed” leaves out meals whose outcome was not logged.';
  return renderSection(TITLE, `${windowText} ${transitText} ${countsText}`, blocks);
}
