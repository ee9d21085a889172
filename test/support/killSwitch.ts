import type { BrowserContext, Page } from '@playwright/test';

interface SqlGate {
  /** Messages forwarded to the SQLite worker, counted from the first BEGIN. */
  messageCount: number;
  commitCount: number;
  /** The value of `messageCount` at the latest COMMIT. */
  lastCommitIndex: number;
  isClosed: boolean;
}

declare global {
  interface Window {
    sqlGate: SqlGate;
  }
}

/** Drops every message to the SQLite worker after `messageLimit`, which halts a write part-way. */
export async function installSqlGate(page: Page, messageLimit: number) {
  await page.evaluate((limit) => {
    const gate = { messageCount: 0, commitCount: 0, lastCommitIndex: 0, isClosed: false };
    const { postMessage } = Worker.prototype;
    window.sqlGate = gate;
    Worker.prototype.postMessage = function (message) {
      if (gate.isClosed) return;
      const statement = message.data?.source;
      if (statement === 'BEGIN' || gate.messageCount > 0) gate.messageCount += 1;
      if (statement === 'COMMIT') {
        gate.commitCount += 1;
        gate.lastCommitIndex = gate.messageCount;
      }
      gate.isClosed = gate.messageCount >= limit;
      postMessage.call(this, message);
    };
  }, messageLimit);
}

/** Crashes the renderer process of `page`, so no unload handler, flush or rollback runs. */
export async function killPage(context: BrowserContext, page: Page) {
  const session = await context.newCDPSession(page);
  const crashEvent = page.waitForEvent('crash');
  // The command never gets a response, and rejects when the page closes.
  session.send('Page.crash').catch(() => undefined);
  await crashEvent;
  await page.close();
}
