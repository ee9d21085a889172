import { getSyncProblem } from '@/rules/health/syncProblem';
import { HEALTH_KINDS, type KindOutcomes, type SyncProblem } from '@/types/health';
import { letScreenDraw } from '@/utils/background';

import { type SyncContext, syncKind } from './syncKind';

export interface SyncResult {
  problem: SyncProblem | null;
  outcomes: KindOutcomes;
}

/** Syncs each granted kind separately, so that one failure does not stop the others. Never rejects. */
export async function syncHealth(
  context: SyncContext,
  onProgress: (progress: number) => void
): Promise<SyncResult> {
  const { health } = context.ports;
  const access = await health.checkAccess().catch(() => null);
  if (!access) return { problem: 'failed', outcomes: {} };
  if (access.store !== 'ready') return { problem: access.store, outcomes: {} };

  const outcomes: KindOutcomes = {};
  for (const [index, kind] of HEALTH_KINDS.entries()) {
    if (context.signal.aborted) break;
    onProgress(index / HEALTH_KINDS.length);
    outcomes[kind] = access.granted.includes(kind)
      ? await syncKind(context, kind).catch(health.classifyError)
      : 'denied';
    await letScreenDraw();
  }
  return { problem: getSyncProblem(outcomes), outcomes };
}
