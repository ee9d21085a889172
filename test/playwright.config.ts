import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from '@tumwell/dev/browser/chromium';

/** The twelve acceptance checks, and all tests of logging and of health data. */
const CORE_TESTS = [/check \d+:/, /\b(today|forms|health)\.spec/];

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'core', testDir: 'browser', grep: CORE_TESTS },
    { name: 'extended', testDir: 'browser', grepInvert: CORE_TESTS },
    { name: 'gallery', testDir: 'gallery', timeout: 600_000 },
  ],
});
