import { lightPalette } from '@/theme/colors';
import { lightTones } from '@/theme/tones';

import { html } from '../html';

const { text, secondary, border, outline, sunken, page, fillEnd: accent } = lightPalette;

export const SUMMARY_STYLES = html`<style>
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

  .timeline {
    display: block;
    width: 100%;
    font-size: 10px;
    fill: ${secondary};
  }
  .timeline .title {
    font-size: 11px;
    font-weight: 700;
    fill: ${text};
  }
  .timeline .grid-line {
    stroke: ${border};
  }
  .timeline .gap {
    fill: ${sunken};
  }
  .timeline .marks {
    fill: ${accent};
  }
  .timeline .marks path {
    fill: none;
    stroke: ${accent};
    stroke-width: 1.5;
    stroke-linejoin: round;
  }
</style>`;
