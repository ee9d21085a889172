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

/** Maps each table to its rows, serialised and sorted. `tableNames` defaults to every table. */
export async function dumpTables(page: Page, tableNames?: string[]) {
  const statement = "SELECT name FROM sqlite_master WHERE type = 'table'";
  const allTables = await querySql<{ name: string }>(page, statement);
  const dump: Record<string, string[]> = {};
  for (const tableName of tableNames ?? allTables.map(({ name }) => name)) {
    const rows = await querySql(page, `SELECT * FROM ${tableName}`);
    dump[tableName] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}
