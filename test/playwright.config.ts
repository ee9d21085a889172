import { defineConfig } from '@playwright/test';

import { CHROMIUM, PHONE } from '@tumwell/dev/browser/chromium';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: CHROMIUM, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'screens', testDir: 'browser' },
    { name: 'gallery', testDir: 'gallery', timeout: 600_000 },
  ],
});
