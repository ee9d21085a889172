import type { SqlConnection } from '@/services/ports/sql';

import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${applied}`);

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await connection.transaction(async () => {
      await connection.exec(script);
      await connection.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
