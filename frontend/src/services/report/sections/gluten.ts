import { entriesIn } from '@/rules/diaryDays';
import { portionsIn, tallyFoods } from '@/rules/trends/food';
import type { CareReport } from '@/types/report';
import { countOf } from '@/utils/format';

import { renderBlock, renderNote } from '../elements';
import { type Html, html } from '../html';

export const NO_GLUTEN_TEXT = 'None of the foods logged is known to contain gluten';

/** Returns "Pasta (3 meals)" for each gluten food, most frequent first. Null without coeliac disease. */
export function listGlutenFoods({ days, settings, hasGlutenWarning }: CareReport): string[] | null {
  if (!settings.conditions.includes('coeliac')) return null;
  const portions = portionsIn(entriesIn(days, 'meal')).filter(hasGlutenWarning);
  return tallyFoods(portions).map(({ item, count }) => `${item.label} (${countOf(count, 'meal')})`);
}

export function renderGlutenFoods(report: CareReport): Html | null {
  const foods = listGlutenFoods(report);
  if (!foods) return null;
  return renderBlock('Foods with gluten', [
    html`<p>${foods.join('; ') || NO_GLUTEN_TEXT}.</p>`,
    renderNote('A food without the mark is not known to be gluten-free.'),
  ]);
}
