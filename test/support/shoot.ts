import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { join } from 'node:path';

import type { Phone } from './phone';

const FOLDER = join(__dirname, '../../screenshots');

const VIEWS = {
  light: { colorScheme: 'light', width: 390, height: 844 },
  dark: { colorScheme: 'dark', width: 390, height: 844 },
  'small-light': { colorScheme: 'light', width: 320, height: 568 },
  'small-dark': { colorScheme: 'dark', width: 320, height: 568 },
  // Shows what is below the fold.
  long: { colorScheme: 'light', width: 390, height: 1900 },
} as const;

type ViewName = keyof typeof VIEWS;
const WANTED = (process.env.VIEWS?.split(',') ?? Object.keys(VIEWS)) as ViewName[];
const AUDITED: ViewName[] = ['light', 'small-dark'];

async function show(page: Page, { colorScheme, ...size }: (typeof VIEWS)[ViewName]) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(size);
  await page.waitForTimeout(350);
}

function smallTargets(page: Page) {
  const controls =
    'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
  return page.locator(controls).evaluateAll((elements) =>
    elements
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .filter((element) => {
        const { offsetWidth, offsetHeight } = element as HTMLElement;
        return offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44;
      })
      .map((element) => element.ariaLabel ?? element.textContent)
  );
}

async function audit(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
  expect.soft(serious, `accessibility faults on ${name}`).toEqual([]);
  expect.soft(await smallTargets(page), `targets under 44 points on ${name}`).toEqual([]);
}

/** Saves the screen as `screenshots/<name>.<view>.png` in each view, and audits it. */
export async function shoot({ page }: Phone, name: string) {
  for (const view of WANTED) {
    await show(page, VIEWS[view]);
    await page.screenshot({ path: join(FOLDER, `${name}.${view}.png`) });
    if (AUDITED.includes(view)) await audit(page, `${name} (${view})`);
  }
  await show(page, VIEWS.light);
}
