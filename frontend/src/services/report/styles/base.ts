import { lightPalette } from '@/theme/colors';

import { html } from '../html';

const { text, secondary, border, sunken, fillEnd: accent } = lightPalette;

/** Colours differ in luminance as well as hue, so the report is legible in greyscale. */
export const BASE_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    font:
      9pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: ${text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1 {
    font-size: 21pt;
    line-height: 1.15;
    letter-spacing: -0.4pt;
  }
  h2 {
    padding-bottom: 3pt;
    border-bottom: 1.5pt solid ${accent};
    font-size: 13pt;
  }
  h3 {
    padding: 10pt 0 2pt;
    font-size: 10pt;
  }
  section {
    margin-bottom: 18pt;
  }
  .avoid-break,
  tr {
    break-inside: avoid;
  }
  .page-break {
    break-before: page;
  }
  .introduction {
    padding: 5pt 0 2pt;
  }
  .note {
    padding-top: 2pt;
    font-size: 8pt;
    color: ${secondary};
  }
  .side-by-side {
    display: flex;
    gap: 20pt;
  }
  .side-by-side > * {
    flex: 1;
    min-width: 0;
  }
  .tag {
    padding: 0 3pt;
    border: 0.75pt solid;
    border-radius: 3pt;
    font-size: 7pt;
    white-space: nowrap;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3pt 8pt 3pt 0;
    text-align: left;
    vertical-align: top;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  thead th {
    font-size: 8pt;
    font-weight: 400;
    color: ${secondary};
    vertical-align: bottom;
  }
  .bordered tr {
    border-bottom: 0.5pt solid ${border};
  }
  .right {
    text-align: right;
  }
  .bar {
    margin-top: 3pt;
    border-radius: 3pt;
    background: ${sunken};
  }
  .bar div {
    height: 6pt;
    border-radius: 3pt;
    background: ${accent};
  }
</style>`;
