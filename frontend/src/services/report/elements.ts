import type { CareReport } from '@/types/report';

import { type Content, type Html, html } from './html';

/** `title`, `introduction` and the first of `blocks` stay on one page. */
export function renderSection(title: string, introduction: string, blocks: Content[] = []): Html {
  const [firstBlock, ...otherBlocks] = blocks;
  return html`<section>
    <div class="avoid-break">
      <h2>${title}</h2>
      <p class="introduction">${introduction}</p>
      ${firstBlock}
    </div>
    ${otherBlocks}
  </section>`;
}

/** A block breaks across pages only when it is taller than one page. */
export function renderBlock(title: string, content: Content): Html {
  return html`<div class="avoid-break">
    <h3>${title}</h3>
    ${content}
  </div>`;
}

export function renderSideBySide(left: Html, right: Html): Html {
  return html`<div class="avoid-break side-by-side">${left}${right}</div>`;
}

export function renderNote(content: Content): Html {
  return html`<p class="note">${content}</p>`;
}

export function renderBold(content: Content): Html {
  return html`<b>${content}</b>`;
}

export function renderBar(value: number, maxValue: number): Html {
  const percent = maxValue > 0 ? (100 * value) / maxValue : 0;
  return html`<div class="bar"><div style="width: ${percent}%"></div></div>`;
}

/** `bdi` stops right-to-left input from reordering the text around it. */
export function renderUserText(text: string): Html {
  return html`<bdi>${text}</bdi>`;
}

export function renderFoodName(
  report: CareReport,
  food: { ingredientId?: string; label: string }
): Content {
  const warning = report.hasGlutenWarning(food) && html` <b class="tag">Gluten</b>`;
  return [renderUserText(food.label), warning];
}
