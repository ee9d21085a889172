import { connectSqlite } from '@tumwell/frontend/adapters/sqlite';

declare global {
  interface Window {
    querySql(statement: string): Promise<unknown[]>;
  }
}

/** Adds `querySql` to `window`, for browser tests and the developer console. */
export function exposeSqlConsole(): void {
  window.querySql = async (statement) => {
    const connection = await connectSqlite();
    return connection.all(statement);
  };
}
