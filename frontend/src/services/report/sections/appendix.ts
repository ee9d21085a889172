import { ENTRY_LABELS, LEVEL_LABELS } from '@/config/labels';
import { DAILY } from '@/rules/trends/daily';
import type { DiaryDay } from '@/types/diary';
import type { Entry, MealItem } from '@/types/entries';
import type { CareReport } from '@/types/report';
import type { Work } from '@/types/work';
import { describeEntry, summariseItems } from '@/utils/describeEntry';
import { formatDay, formatNumber, formatTime, formatVolume, inSentence } from '@/utils/format';

import { renderBold, renderFoodName, renderNote, renderSection, renderUserText } from '../elements';
import { type Content, type Html, html, joinContent } from '../html';
import { getDateStyle } from '../text';

const INTRODUCTION =
  'Every logged day, in local time, with its water added up. A food with no level beside it was low in FODMAPs.';

function renderMealItem(report: CareReport, item: MealItem): Html {
  const level = item.level !== 'low' && ` (${inSentence(LEVEL_LABELS[item.level])})`;
  const text = html`${renderFoodName(report, item)} ${formatNumber(item.grams)}&nbsp;g${level}`;
  return item.level === 'high' ? renderBold(text) : text;
}

function renderEntryDetails(report: CareReport, entry: Entry): Content {
  const { title, detail } = describeEntry(entry, report.settings.volumeUnit);
  switch (entry.kind) {
    case 'meal': {
      const items = entry.items.map((item) => renderMealItem(report, item));
      if (items.length === 0) return renderUserText(title);
      const hasCustomName = title !== summariseItems(entry.items);
      return [hasCustomName && [renderUserText(title), ': '], joinContent(items, '; ')];
    }
    case 'symptom':
      return [renderBold(`${title}, ${entry.severity} of 10`), detail && html` <q>${detail}</q>`];
    case 'stool':
      return [title, detail && ['. ', renderBold(detail)]];
    default:
      return [renderUserText(title), detail && ` · ${detail}`];
  }
}

function renderEntry(report: CareReport, entry: Entry): Html {
  return html`<tr>
    <td>${formatTime(entry.at)}</td>
    <td>${ENTRY_LABELS[entry.kind]}</td>
    <td>${renderEntryDetails(report, entry)}</td>
  </tr>`;
}

function renderDay(report: CareReport, day: DiaryDay): Html {
  const waterMl = DAILY.waterMl(day);
  const entries = day.entries.filter((entry) => entry.kind !== 'water');
  return html`<div class="avoid-break day">
    <div>
      <b>${formatDay(day.day, 'shortName')} ${formatDay(day.day, getDateStyle(report))}</b>
      ${renderNote(`Score ${DAILY.score(day)}`)}
      ${waterMl && renderNote(`Water ${formatVolume(waterMl, report.settings.volumeUnit)}`)}
      ${day.noSymptoms && renderNote('No symptoms')}
    </div>
    <table>
      ${entries.map((entry) => renderEntry(report, entry))}
    </table>
  </div>`;
}

export function* renderAppendix(
  report: CareReport,
  onProgress: (progress: number) => void
): Work<Html> {
  const blocks: Html[] = [];
  for (const day of report.days) {
    blocks.push(renderDay(report, day));
    onProgress(blocks.length / report.days.length);
    yield;
  }
  return renderSection('Appendix: the diary', INTRODUCTION, blocks);
}
