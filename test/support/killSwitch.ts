import type { Page } from '@playwright/test';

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

/** Sends SIGKILL to the test browser's renderers, so no unload handler, flush or rollback runs. */
export async function killPage(page: Page) {
  const session = await page.context().browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const crashEvent = page.waitForEvent('crash');
  for (const { type, id } of processInfo) {
    if (type === 'renderer') process.kill(id, 'SIGKILL');
  }
  await crashEvent;
  await session.detach();
  await page.close();
}
