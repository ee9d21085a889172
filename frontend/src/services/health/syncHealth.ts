import { problemOf } from '@/rules/health/syncProblem';
import { HEALTH_KINDS, type KindOutcomes, type SyncProblem } from '@/types/health';
import { letScreenDraw } from '@/utils/background';

import { type SyncContext, syncKind } from './syncKind';

export interface SyncResult {
  problem: SyncProblem | null;
  outcomes: KindOutcomes;
}

/** Reads each granted kind by itself, so that one failing does not stop the others. */
export async function syncHealth(
  context: SyncContext,
  onProgress: (share: number) => void
): Promise<SyncResult> {
  const { health } = context.ports;
  const access = await health.checkAccess().catch(() => null);
  if (access?.store !== 'ready') return { problem: access?.store ?? 'failed', outcomes: {} };

  const outcomes: KindOutcomes = {};
  for (const [index, kind] of HEALTH_KINDS.entries()) {
    if (context.signal.aborted) break;
    onProgress(index / HEALTH_KINDS.length);
    outcomes[kind] = access.granted.includes(kind)
      ? await syncKind(context, kind).catch(health.faultOf)
      : 'denied';
    await letScreenDraw();
  }
  return { problem: problemOf(outcomes), outcomes };
}
