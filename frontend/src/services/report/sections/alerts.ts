import { MIN_RUN_LENGTH } from '@/rules/alerts/stoolRuns';
import { MIN_LOAD_FACTOR, MIN_LOAD_INCREASE } from '@/rules/alerts/worseningWeeks';
import { ALERT_KINDS, type AlertKind, type PatternAlert } from '@/types/alerts';
import type { CareReport } from '@/types/report';
import { formatAverage, formatRange } from '@/utils/describePeriod';
import { inSentence, listOf } from '@/utils/format';

import { renderBold, renderNote, renderSection } from '../elements';
import { type Html, html, joinContent } from '../html';
import { getDateStyle } from '../text';

interface AlertLabel {
  name: string;
  rule?: string;
}

interface AlertGroup extends AlertLabel {
  alerts: PatternAlert[];
}

const TITLE = 'Pattern alerts';

const ALERT_LABELS: Record<AlertKind, AlertLabel> = {
  blood: { name: 'Blood in stool' },
  worstSeverity: { name: 'Severity 10' },
  nightDiarrhoea: { name: 'Loose stool in the night', rule: 'Type 6 or 7, from 00:00 to 06:00' },
  mucus: { name: 'Mucus in stool' },
  looseRun: {
    name: 'Runs of loose stools',
    rule: `${MIN_RUN_LENGTH} or more of type 6 or 7 in a row`,
  },
  hardRun: {
    name: 'Runs of hard stools',
    rule: `${MIN_RUN_LENGTH} or more of type 1 or 2 in a row`,
  },
  nightSymptom: { name: 'Symptoms in the night', rule: 'From 00:00 to 06:00' },
  worseningWeek: {
    name: 'Worsening weeks',
    rule: `Daily symptom load at least ${MIN_LOAD_FACTOR} times the week before’s, and ${MIN_LOAD_INCREASE} points above it`,
  },
};

/** Returns the non-empty groups, in the order of `ALERT_KINDS`. */
export function groupAlertsByKind(alerts: PatternAlert[]): AlertGroup[] {
  const groups = ALERT_KINDS.map((kind) => ({
    ...ALERT_LABELS[kind],
    alerts: alerts.filter((alert) => alert.kind === kind),
  }));
  return groups.filter((group) => group.alerts.length > 0);
}

function formatAlert(report: CareReport, alert: PatternAlert): string {
  const dates = formatRange(alert, getDateStyle(report));
  if (alert.kind === 'worseningWeek') {
    return `${dates} (load ${formatAverage(alert.load)}, up from ${formatAverage(alert.loadBefore)})`;
  }
  return alert.count > 1 ? `${dates} (${alert.count} times)` : dates;
}

function renderGroup(report: CareReport, { name, rule, alerts }: AlertGroup): Html {
  const dates = alerts.map((alert) => html`<span>${formatAlert(report, alert)}</span>`);
  return html`<div class="avoid-break alert">
    <div>${renderBold(name)} ${rule && renderNote(rule)}</div>
    <p>${joinContent(dates, ', ')}</p>
  </div>`;
}

function renderAbsentKinds(alerts: PatternAlert[]): Html | null {
  const kinds = ALERT_KINDS.filter((kind) => alerts.every((alert) => alert.kind !== kind));
  if (kinds.length === 0) return null;
  const names = kinds.map((kind) => inSentence(ALERT_LABELS[kind].name));
  return renderNote(`Looked for and not found: ${listOf(names)}.`);
}

export function renderAlerts(report: CareReport): Html {
  if (report.days.length === 0) return renderSection(TITLE, 'There were no entries to check.');
  const groups = groupAlertsByKind(report.alerts).map((group) => renderGroup(report, group));
  const introduction =
    groups.length > 0 ? 'Raised by fixed rules from the entries in this report.' : 'No alerts.';
  return renderSection(TITLE, introduction, [...groups, renderAbsentKinds(report.alerts)]);
}
