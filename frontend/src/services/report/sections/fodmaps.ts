import { GROUP_LABELS, LEVEL_LABELS } from '@/config/labels';
import type { CareReport } from '@/types/report';
import type { FoodSummary } from '@/types/trends';
import { formatShare } from '@/utils/describePeriod';
import { countOf, formatNumber } from '@/utils/format';
import { FODMAP_GROUPS, FODMAP_LEVELS } from '@tumwell/common/fodmap';

import {
  renderBar,
  renderBlock,
  renderFoodName,
  renderSection,
  renderSideBySide,
} from '../elements';
import type { Html } from '../html';
import { renderTable, type TableColumn } from '../table';
import { renderGlutenFoods } from './gluten';

const TITLE = 'FODMAP analysis';
const MAX_FOOD_ROWS = 8;

const LEVEL_COLUMNS: TableColumn[] = [
  { heading: 'Level', widthPercent: 26 },
  { heading: '', widthPercent: 38 },
  { heading: 'Portions', widthPercent: 20, align: 'right' },
  { heading: 'Share', widthPercent: 16, align: 'right' },
];

const GROUP_COLUMNS: TableColumn[] = [
  { heading: 'Group', widthPercent: 36 },
  { heading: '', widthPercent: 28 },
  { heading: 'High', widthPercent: 17, align: 'right' },
  { heading: 'Moderate', widthPercent: 19, align: 'right' },
];

const FOOD_COLUMNS: TableColumn[] = [
  { heading: 'Food', widthPercent: 52 },
  { heading: 'Groups', widthPercent: 38 },
  { heading: 'Meals', widthPercent: 10, align: 'right' },
];

function renderLevels({ byLevel, portions }: FoodSummary): Html {
  const rows = FODMAP_LEVELS.map((level) => [
    LEVEL_LABELS[level],
    renderBar(byLevel[level], portions),
    formatNumber(byLevel[level]),
    formatShare(byLevel[level], portions),
  ]);
  return renderBlock('Portions by level', renderTable(LEVEL_COLUMNS, rows));
}

function renderGroups({ byGroup }: FoodSummary): Html {
  const maxCount = Math.max(...FODMAP_GROUPS.map((group) => byGroup[group].high));
  const rows = FODMAP_GROUPS.map((group) => [
    GROUP_LABELS[group],
    renderBar(byGroup[group].high, maxCount),
    formatNumber(byGroup[group].high),
    formatNumber(byGroup[group].moderate),
  ]);
  return renderBlock('Portions by group', renderTable(GROUP_COLUMNS, rows));
}

function renderHighFoods(report: CareReport): Html | null {
  const { highFoods } = report.summary.food;
  if (highFoods.length === 0) return null;
  const rows = highFoods
    .slice(0, MAX_FOOD_ROWS)
    .map(({ item, count }) => [
      renderFoodName(report, item),
      item.fodmapGroups.map((group) => GROUP_LABELS[group]).join(', '),
      formatNumber(count),
    ]);
  return renderBlock('Most often eaten in a high portion', renderTable(FOOD_COLUMNS, rows));
}

function describeCoverage({ meals, mealsWithoutItems, portions }: FoodSummary): string {
  const ratedText = `${countOf(portions, 'portion')} in ${countOf(meals - mealsWithoutItems, 'meal')}`;
  const unratedText = `${countOf(mealsWithoutItems, 'meal')} with no ingredients to rate`;
  if (portions === 0) return `${unratedText}.`;
  return mealsWithoutItems > 0 ? `${ratedText}, and ${unratedText}.` : `${ratedText}.`;
}

export function renderFodmaps(report: CareReport): Html {
  const { food } = report.summary;
  if (food.meals === 0) return renderSection(TITLE, 'No meals were logged.');
  if (food.portions === 0) return renderSection(TITLE, describeCoverage(food));
  const introduction = `${describeCoverage(food)} A portion is one ingredient in one meal, and its level is an estimate from its size.`;
  return renderSection(TITLE, introduction, [
    renderSideBySide(renderLevels(food), renderGroups(food)),
    renderHighFoods(report),
    renderGlutenFoods(report),
  ]);
}
