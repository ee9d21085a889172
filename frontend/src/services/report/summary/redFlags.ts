import { CARE_ADVICE, EMERGENCY_SIGNS } from '@/config/careAdvice';
import { type RedFlag, redFlagOf } from '@/rules/redFlags';
import type { CareReport } from '@/types/report';
import type { DayKey } from '@/types/time';
import { formatDay } from '@/utils/format';

import { renderBold, renderNote } from '../elements';
import { type Html, html } from '../html';
import { formatTruncatedList, getDateStyle } from '../text';

interface RedFlagGroup {
  name: string;
  advice: string;
  /** Oldest first. */
  dayKeys: DayKey[];
}

/** The Pattern alerts section lists every date. */
const MAX_DATES = 5;

function findRedFlagGroup(report: CareReport, flag: RedFlag, name: string): RedFlagGroup {
  const days = report.days.filter((day) => day.entries.some((entry) => redFlagOf(entry) === flag));
  return { name, advice: CARE_ADVICE[flag].advice, dayKeys: days.map(({ day }) => day) };
}

/** Sorted by urgency, highest first. */
function findRedFlagGroups(report: CareReport): RedFlagGroup[] {
  const nightAlerts = report.alerts.filter((alert) => alert.kind === 'nightDiarrhoea');
  const groups = [
    findRedFlagGroup(report, 'bloodyDiarrhoea', 'Blood with loose stool'),
    findRedFlagGroup(report, 'blood', 'Blood in stool'),
    findRedFlagGroup(report, 'worstSeverity', 'Severity 10'),
    {
      name: 'Loose stool in the night',
      advice: 'Diarrhoea that wakes you should be checked by a clinician.',
      dayKeys: nightAlerts.map((alert) => alert.from),
    },
  ];
  return groups.filter((group) => group.dayKeys.length > 0);
}

function renderGroup(report: CareReport, { name, dayKeys }: RedFlagGroup): Html {
  const datesNewestFirst = dayKeys.map((day) => formatDay(day, getDateStyle(report))).reverse();
  return html`<p><b>${name}:</b> ${formatTruncatedList(datesNewestFirst, MAX_DATES)}.</p>`;
}

export function renderRedFlags(report: CareReport): Html {
  const groups = findRedFlagGroups(report);
  const [mostUrgent] = groups;
  if (!mostUrgent) {
    return html`<p class="notice">
      <b>No red flags logged:</b> no blood in stool, no symptom of 10 out of 10 and no loose stool
      in the night.
    </p>`;
  }
  return html`<div class="notice red-flags">
    <h3>Red flags</h3>
    ${groups.map((group) => renderGroup(report, group))}
    ${renderNote([renderBold(mostUrgent.advice), ' ', EMERGENCY_SIGNS])}
  </div>`;
}
