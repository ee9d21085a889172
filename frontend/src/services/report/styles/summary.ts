import { PAPER } from '@/config/paper';
import { lightPalette } from '@/theme/colors';
import { lightTones } from '@/theme/tones';

import { html } from '../html';

const { text, secondary, border, outline, sunken, page, fillEnd: accent } = lightPalette;

/** WebKit prints 1.25 CSS pixels per point and Chromium 4/3, so this height fits a page in both. */
const PAGE_HEIGHT_PX = Math.floor((PAPER.height - 2 * PAPER.margin) * 1.24);

export const SUMMARY_STYLES = html`<style>
  .summary-page {
    display: flex;
    flex-direction: column;
    min-height: ${PAGE_HEIGHT_PX}px;
  }
  header {
    display: flex;
    align-items: center;
    gap: 10pt;
  }
  header svg {
    width: 40pt;
    height: 40pt;
    border-radius: 10pt;
    background: ${accent};
  }
  header path {
    fill: none;
    stroke: ${page};
    stroke-linecap: round;
  }
  header div {
    flex: 1;
    font-size: 10.5pt;
  }
  .figures {
    display: flex;
    gap: 6pt;
    margin: 8pt 0;
  }
  .figures p {
    flex: 1;
    padding: 6pt 8pt;
    border-radius: 6pt;
    font-size: 8pt;
    background: ${lightTones.blue.wash};
  }
  .figures b {
    display: block;
    font-size: 14pt;
    white-space: nowrap;
    line-height: 1.2;
    color: ${accent};
  }
  .notice {
    padding: 6pt 8pt;
    border: 0.75pt solid ${outline};
    border-radius: 6pt;
  }
  .red-flags {
    border: 2pt solid ${lightTones.high.ink};
  }
  .red-flags h3 {
    padding-top: 0;
    color: ${lightTones.high.ink};
  }
  .findings th {
    width: 16%;
  }

  .note b {
    color: ${text};
  }
  /* The svg must be the flex item itself: WebKit does not stretch a nested one in print. */
  .plot {
    flex: 1 0 auto;
    width: calc(100% - 38pt);
    height: 20pt;
    margin: 6pt 14pt 7pt 24pt;
    overflow: visible;
    font-size: 7.5pt;
    fill: ${secondary};
  }
  .plot.date-axis {
    flex: none;
    height: 11pt;
    margin-block: 0;
  }
  .grid-line {
    stroke: ${border};
  }
  .gap {
    fill: ${sunken};
    stroke: ${sunken};
  }
  .marks {
    fill: ${accent};
  }
  .marks line {
    stroke: ${accent};
    stroke-width: 1.5;
  }
</style>`;
