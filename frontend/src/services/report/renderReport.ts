import type { CareReport } from '@/types/report';
import type { DayRange } from '@/types/time';
import type { Work } from '@/types/work';
import { formatRange } from '@/utils/describePeriod';

import { type Content, html } from './html';
import { renderAlerts } from './sections/alerts';
import { renderAppendix } from './sections/appendix';
import { renderChallenges } from './sections/challenges';
import { renderFodmaps } from './sections/fodmaps';
import { renderHealthLinks } from './sections/healthLinks';
import { renderSupplements, renderWaterAndMood } from './sections/lifestyle';
import { renderStools } from './sections/stools';
import { renderSuspects } from './sections/suspects';
import { renderSymptoms } from './sections/symptoms';
import { BASE_STYLES } from './styles/base';
import { SECTION_STYLES } from './styles/sections';
import { SUMMARY_STYLES } from './styles/summary';
import { renderFindings } from './summary/findings';
import { renderHeader } from './summary/header';
import { renderRedFlags } from './summary/redFlags';
import { renderTimeline } from './timeline/timeline';

const SECTION_RENDERERS = [
  renderFodmaps,
  renderSymptoms,
  renderStools,
  renderAlerts,
  renderSuspects,
  renderChallenges,
  renderHealthLinks,
  renderSupplements,
  renderWaterAndMood,
];

const EMPTY_NOTICE = html`<section class="notice">
  <b>Nothing was logged on these days.</b>
</section>`;

export function formatReportTitle(range: DayRange): string {
  return `Tumwell report, ${formatRange(range, 'full')}`;
}

/** The content security policy blocks every script and network request. */
function renderDocument(report: CareReport, body: Content): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${formatReportTitle(report.range)}</title>
        ${[BASE_STYLES, SUMMARY_STYLES, SECTION_STYLES]}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}

export function* renderReport(
  report: CareReport,
  onProgress: (progress: number) => void
): Work<string> {
  const sections: Content[] = [];
  for (const renderer of SECTION_RENDERERS) {
    sections.push(renderer(report));
    yield;
  }
  const header = renderHeader(report);
  if (report.days.length === 0) return renderDocument(report, [header, EMPTY_NOTICE, sections]);

  const summary = [header, renderRedFlags(report), renderFindings(report), renderTimeline(report)];
  const appendix = yield* renderAppendix(report, onProgress);
  return renderDocument(report, [
    html`<div class="summary-page">${summary}</div>`,
    html`<div class="page-break">${sections}</div>`,
    appendix,
  ]);
}
