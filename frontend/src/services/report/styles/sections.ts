import { lightPalette } from '@/theme/colors';

import { html } from '../html';

const { secondary, border, outline, page, fillEnd: accent } = lightPalette;

export const SECTION_STYLES = html`<style>
  .alert {
    display: flex;
    gap: 8pt;
    padding: 3pt 0;
    border-bottom: 0.5pt solid ${border};
  }
  .alert > div {
    flex: 0 0 34%;
  }
  .alert span {
    white-space: nowrap;
  }

  .week {
    display: flex;
    gap: 2pt;
    text-align: center;
  }
  .week > * {
    flex: 1;
    border: 0.75pt solid transparent;
    border-radius: 3pt;
    line-height: 1.2;
  }
  .week .unknown {
    border: 0.75pt dotted ${outline};
  }
  .week .well {
    border-color: ${outline};
  }
  .week .mild {
    background: ${lightPalette.snackAction};
  }
  .week .severe {
    color: ${page};
    background: ${accent};
    font-weight: 700;
  }

  .day {
    display: flex;
    gap: 8pt;
    padding: 4pt 0;
    border-bottom: 0.5pt solid ${outline};
    font-size: 8pt;
  }
  .day > div {
    flex: 0 0 80pt;
  }
  .day table {
    flex: 1;
    align-self: flex-start;
  }
  .day td {
    padding-block: 0.5pt;
  }
  .day td:nth-child(1) {
    width: 32pt;
  }
  .day td:nth-child(2) {
    width: 58pt;
    color: ${secondary};
  }
  .day q {
    white-space: pre-line;
  }
</style>`;
