import type { Sql } from '@/services/ports/sql';
import type { HealthKind } from '@/types/health';

import { selectJson } from './selectJson';

/** When each kind last gave any data, in epoch milliseconds. */
export function selectLastReads(sql: Sql): Promise<Partial<Record<HealthKind, number>>> {
  return selectJson(sql, 'SELECT json_group_object(kind, epoch_ms) AS json FROM health_reads');
}

export function replaceLastRead(sql: Sql, kind: HealthKind, epochMs: number): Promise<void> {
  return sql.run('REPLACE INTO health_reads VALUES (?, ?)', [kind, epochMs]);
}

/** The next sync is then a first one. */
export function deleteHealthData(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM health_samples; DELETE FROM health_reads');
}
