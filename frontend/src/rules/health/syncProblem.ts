import type { KindOutcomes, SyncProblem } from '@/types/health';

/** The one thing most worth telling the user after a sync, if anything is. */
export function problemOf(outcomes: KindOutcomes): SyncProblem | null {
  const all = Object.values(outcomes);
  if (all.every((outcome) => outcome === 'denied')) return 'revoked';
  const fault = (['locked', 'busy', 'failed'] as const).find((one) => all.includes(one));
  if (fault) return fault;
  if (all.includes('denied')) return 'partial';
  return all.includes('read') ? null : 'noData';
}
