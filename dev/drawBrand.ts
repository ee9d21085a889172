import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { MARK } from '@/config/mark';
import { lightPalette } from '@/theme/colors';

import { CHROMIUM } from './browser/chromium';

const FOLDER = join(__dirname, '../frontend/assets/images');

interface Picture {
  pixels: number;
  /** The corner radius of the blue ground, in the mark's units. Without it there is no ground. */
  corner?: number;
  markScale?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, corner: 0 },
  // Android may mask all but the middle two thirds of this layer.
  'adaptive-icon': { pixels: 1024, markScale: 0.68 },
  splash: { pixels: 512, corner: 28 },
  'notification-icon': { pixels: 96, markScale: 1.5 },
};

function svgOf({ pixels, corner, markScale = 1 }: Picture): string {
  const { fill, fillEnd, onFill } = lightPalette;
  const ground = `<rect width="100%" height="100%" rx="${corner}" fill="url(#ground)"/>`;
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 ${MARK.size} ${MARK.size}">
    <linearGradient id="ground" y2="1"><stop stop-color="${fill}"/><stop offset="1" stop-color="${fillEnd}"/></linearGradient>
    ${corner === undefined ? '' : ground}
    <path d="${MARK.path}" fill="none" stroke="${onFill}" stroke-width="${MARK.strokeWidth}"
      stroke-linecap="round" transform="scale(${markScale})" transform-origin="center"/>
  </svg>`;
}

/** Draws the icon and splash pictures from the mark. */
async function main(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM);
  const page = await browser.newPage();
  for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setContent(svgOf(picture));
    const path = join(FOLDER, `${name}.png`);
    await page.locator('svg').screenshot({ path, omitBackground: picture.corner !== 0 });
  }
  await browser.close();
}

void main();
