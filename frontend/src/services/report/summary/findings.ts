import { GROUP_LABELS, SYMPTOM_LABELS } from '@/config/labels';
import { isFinding } from '@/rules/health/sameFinding';
import { selectByVerdict } from '@/rules/triggers/grouping';
import type { CareReport } from '@/types/report';
import type { FoodSummary, StoolSummary, SymptomSummary } from '@/types/trends';
import { describeCondition } from '@/utils/describeHealthLink';
import { formatAverage, formatShare } from '@/utils/describePeriod';
import { describeConfidence } from '@/utils/describeTrigger';
import { capitalise, countOf, formatNumber, inSentence, listOf } from '@/utils/format';
import { FODMAP_GROUPS } from '@tumwell/common/fodmap';

import { renderBlock } from '../elements';
import { type Html, html } from '../html';
import { groupAlertsByKind } from '../sections/alerts';
import { listGlutenFoods, NO_GLUTEN_TEXT } from '../sections/gluten';
import { groupSupplements } from '../sections/lifestyle';
import { formatTruncatedList } from '../text';

const MAX_ITEMS = 3;

function describeSymptoms({ byType }: SymptomSummary): string {
  const phrases = byType.map(({ type, days, averageSeverity }) => {
    const severity = `average ${formatAverage(averageSeverity)} of 10`;
    return `${inSentence(SYMPTOM_LABELS[type])} on ${countOf(days, 'day')} (${severity})`;
  });
  return formatTruncatedList(phrases, MAX_ITEMS) || 'None logged';
}

function describeStools({ count, byForm }: StoolSummary): string {
  if (count === 0) return 'None logged';
  const formatCount = (formCount: number): string =>
    `${formatNumber(formCount)} of ${formatNumber(count)} (${formatShare(formCount, count)})`;
  return `Hard, types 1–2: ${formatCount(byForm.hard)}. Loose, types 6–7: ${formatCount(byForm.loose)}`;
}

function describeFood({ portions, byLevel, byGroup }: FoodSummary): string {
  if (portions === 0) return 'No ingredients logged';
  const maxCount = Math.max(...FODMAP_GROUPS.map((group) => byGroup[group].high));
  const topGroups = FODMAP_GROUPS.filter((group) => byGroup[group].high === maxCount);
  const groupNames = listOf(topGroups.map((group) => inSentence(GROUP_LABELS[group])));
  const highText = `${formatNumber(byLevel.high)} of ${countOf(portions, 'portion')} high in FODMAPs`;
  const groupText = maxCount > 0 ? `, most often ${groupNames}` : '';
  return `${highText}${groupText}; ${formatShare(byLevel.unknown, portions)} of unknown level`;
}

function describeGluten(report: CareReport): string {
  const foods = listGlutenFoods(report);
  if (!foods) return '';
  return formatTruncatedList(foods.map(inSentence), MAX_ITEMS) || NO_GLUTEN_TEXT;
}

function describeSupplements(report: CareReport): string {
  const names = groupSupplements(report).map(([supplement]) => supplement.name);
  return formatTruncatedList(names, MAX_ITEMS);
}

function describeAlerts({ alerts }: CareReport): string {
  const phrases = groupAlertsByKind(alerts).map(
    (group) => `${inSentence(group.name)}\u00a0(${group.alerts.length})`
  );
  return listOf(phrases) || 'None';
}

function describeTriggers({ triggers }: CareReport): string {
  if (!triggers || triggers.candidates.length === 0) return '';
  const phrases = selectByVerdict('standsOut', triggers.candidates).map((suspect) => {
    const ambiguity = suspect.alwaysWith.length > 0 ? ' or a food eaten with it' : '';
    return `${inSentence(suspect.name)}${ambiguity} (${inSentence(describeConfidence(suspect))})`;
  });
  return formatTruncatedList(phrases, MAX_ITEMS) || 'No food stands out so far';
}

function describeHealthLinks({ healthLinks }: CareReport): string {
  const strongestLink = healthLinks.find(isFinding);
  if (!strongestLink) return '';
  return `Symptoms were worse ${describeCondition(strongestLink)} (${strongestLink.verdict} link)`;
}

export function renderFindings(report: CareReport): Html {
  const findings = [
    { label: 'Symptoms', text: describeSymptoms(report.summary.symptoms) },
    { label: 'Stools', text: describeStools(report.summary.stools) },
    { label: 'Alerts', text: describeAlerts(report) },
    { label: 'Food', text: describeFood(report.summary.food) },
    { label: 'Gluten', text: describeGluten(report) },
    { label: 'Supplements', text: describeSupplements(report) },
    { label: 'Likely triggers', text: describeTriggers(report) },
    { label: 'Health data', text: describeHealthLinks(report) },
  ];
  const rows = findings
    .filter(({ text }) => text !== '')
    .map(
      ({ label, text }) =>
        html`<tr>
          <th>${label}</th>
          <td>${capitalise(text)}.</td>
        </tr>`
    );
  const table = html`<table class="bordered findings">
    ${rows}
  </table>`;
  return renderBlock('At a glance', table);
}
