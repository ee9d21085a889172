import type { Page } from '@playwright/test';

/** Runs `statement` on the app's SQLite connection, through the development entry. */
export function querySql<Row>(page: Page, statement: string) {
  return page.evaluate((source) => window.querySql(source), statement) as Promise<Row[]>;
}

export async function countRows(page: Page, tableName: string) {
  const statement = `SELECT count(*) AS rowCount FROM ${tableName}`;
  const [row] = await querySql<{ rowCount: number }>(page, statement);
  return row!.rowCount;
}
