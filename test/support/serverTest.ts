import { startDevServer } from '@tumwell/dev/server/devServer';

import { test as base } from './browserTest';

/** How long the `timeout` position holds a request before its 504, in place of 20 s. */
const TIMEOUT_MS = 200;

/** The browser test, with the real routes over the stand-in model and the sample products. */
export const test = base.extend<object, { serverUrl: string }>({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures from this pattern
    async ({}, use) => {
      const server = await startDevServer({ PORT: '0', RATE_LIMIT: '10000' }, TIMEOUT_MS);
      await use(server.url);
      await server.close();
    },
    { scope: 'worker' },
  ],
  context: async ({ context, serverUrl }, use) => {
    await context.addInitScript((url) => Object.assign(window, { givenServerUrl: url }), serverUrl);
    await use(context);
  },
});

export { expect } from './browserTest';
