import { PAGE_RULE, PAPER } from '@/config/paper';
import type { Printer } from '@/services/ports/printer';
import { lightPalette } from '@/theme/colors';

import { defineSwitch } from '../switches';

const printing = defineSwitch('printer', 'Making a PDF', ['working', 'failing']);

const PAPER_PIXELS = (PAPER.width * 96) / 72;

const STYLES = {
  sheet: `display: flex; flex-direction: column; width: ${PAPER_PIXELS}px; height: 100%; padding: 0;
    border: 0; border-radius: 16px; font: 14px Inter_600SemiBold, sans-serif;
    color: ${lightPalette.text}; background: ${lightPalette.sunken}`,
  bar: 'display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 12px',
  name: 'flex: 99 1 320px',
  button: `flex: auto; min-height: 44px; padding: 0 12px; border: 0; border-radius: 12px;
    font: inherit; cursor: pointer; color: ${lightPalette.onFill}; background: ${lightPalette.fill}`,
  paper: `flex: 1; border: 0; background: ${lightPalette.page}`,
};

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: keyof typeof STYLES,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = STYLES[style];
  made.append(...children);
  return made;
}

function button(label: string, onclick: () => void): HTMLButtonElement {
  return Object.assign(element('button', 'button', label), { onclick });
}

/** For a page inside a frame that is not allowed to print. */
function saveAsWebPage(name: string, html: string): void {
  const href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const download = name.replace(/pdf$/, 'html');
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
}

/** A browser makes a PDF only by printing, so this shows the report in the page, with no pop-up. */
export const browserPrinter: Printer = {
  async sharePdf({ fileName, html }, signal) {
    if (printing.get() === 'failing') throw new Error('The PDF was not written');
    if (signal.aborted) return;
    const paper = Object.assign(element('iframe', 'paper'), { title: 'Report' });
    const bar = element(
      'div',
      'bar',
      element('span', 'name', fileName),
      button('Print or save PDF', () => paper.contentWindow?.print()),
      button('Save HTML', () => saveAsWebPage(fileName, html + PAGE_RULE)),
      button('Close', () => sheet.close())
    );
    const sheet = Object.assign(element('dialog', 'sheet', bar, paper), {
      ariaLabel: 'Share sheet',
      ariaModal: 'true',
      onclose: (): void => sheet.remove(),
    });
    document.body.append(sheet);
    sheet.showModal();
    const fit = `padding: ${PAPER.margin}pt; zoom: ${paper.clientWidth / PAPER_PIXELS}`;
    paper.srcdoc = `${html}${PAGE_RULE}<style media="screen">body { ${fit} }</style>`;
  },
};
