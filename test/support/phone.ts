import { expect, type Locator, type Page } from '@playwright/test';

import { type Scenario, SCENARIOS } from '@tumwell/dev/scenarios';

/** A Thursday afternoon. */
export const NOW = '2027-01-07T15:00:00Z';

interface OpenOptions extends Scenario {
  now?: string;
  switches?: Record<string, string>;
}

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'tab'] as const;

/** The app in Chromium, driven as a person would drive it. */
export class Phone {
  taps = 0;

  constructor(readonly page: Page) {}

  /** Starts after onboarding, unless the settings say otherwise. */
  async open({ now = NOW, switches, ...scenario }: OpenOptions = {}) {
    await this.page.clock.setFixedTime(now);
    await this.page.addInitScript((given) => Object.assign(window, { givenScenario: given }), {
      ...scenario,
      settings: { onboarded: true, ...scenario.settings },
    });
    await this.page.goto(`/?${new URLSearchParams({ scenario: 'given', ...switches })}`);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: 60_000 });
  }

  openSample(options: OpenOptions = {}) {
    const settings = { ...SCENARIOS.sample.settings, ...options.settings };
    return this.open({ ...SCENARIOS.sample, ...options, settings });
  }

  /** Controls in sight whose name starts with these words. */
  control(name: string | RegExp, within: Page | Locator = this.page) {
    const escaped = typeof name === 'string' && name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&');
    const pattern = escaped ? new RegExp(`^${escaped}(?![a-z0-9])`) : name;
    return CONTROL_ROLES.map((role) => within.getByRole(role, { name: pattern })).reduce(
      (either, next) => either.or(next)
    );
  }

  /** Taps each control in turn: the first of that name, in the open sheet if there is one. */
  async tap(...names: (string | RegExp)[]) {
    // One selector, so that each retry re-resolves the scope while a modal opens or closes.
    const scope = this.page.locator('body, [aria-modal="true"]').last();
    for (const name of names) {
      await this.control(name, scope).first().click();
      this.taps += 1;
    }
  }

  field(name: string | RegExp) {
    return this.page.getByRole('textbox', { name });
  }

  /** Text on the screen in front. Screens behind it stay in the page. */
  text(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async sees(...texts: (string | RegExp)[]) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async seesScore(score: number | null) {
    const name = score === null ? 'No wellness score yet' : `Wellness score ${score} of 100`;
    await expect(this.page.getByRole('img', { name: /wellness score/i })).toHaveAccessibleName(
      name
    );
  }

  async doesNotSee(text: string | RegExp) {
    await expect(this.text(text)).toHaveCount(0);
  }

  async setSwitches(positions: Record<string, string>) {
    await this.page.evaluate((next) => window.setSwitches(next), positions);
  }

  /** Moves the clock, and brings the app back from the background. */
  async returnAt(time: string) {
    await this.page.clock.setFixedTime(time);
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }
}
