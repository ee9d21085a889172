import { test as base, expect } from '@playwright/test';

import { serveBuild } from '@tumwell/dev/browser/serveBuild';

import { Phone } from './phone';

const LOCAL = /^(https?:\/\/(127\.0\.0\.1|localhost)[:/]|blob:|data:|about:)/;

interface Fixtures {
  phone: Phone;
  /** Console errors and warnings that this test provokes on purpose. */
  expectedComplaints: RegExp | null;
}

/** Every browser test also fails on a console complaint or a request that leaves loopback. */
export const test = base.extend<Fixtures, { appUrl: string }>({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern
    async ({}, use) => {
      const build = await serveBuild();
      await use(build.url);
      build.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, use) => use(appUrl),
  expectedComplaints: [null, { option: true }],
  phone: async ({ page, context, expectedComplaints }, use) => {
    const complaints: string[] = [];
    page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) complaints.push(message.text());
    });
    context.on('request', (request) => {
      if (!LOCAL.test(request.url())) complaints.push(`Left loopback: ${request.url()}`);
    });
    await use(new Phone(page));
    expect(complaints.filter((text) => !expectedComplaints?.test(text))).toEqual([]);
  },
});

export { expect };
