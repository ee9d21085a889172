import type { KindOutcomes, SyncProblem } from '@/types/health';

const FAULTS_BY_PRIORITY = ['unsaved', 'locked', 'busy', 'failed'] as const;

/** The most important problem among `outcomes`, or null when there is none. */
export function getSyncProblem(outcomes: KindOutcomes): SyncProblem | null {
  const values = Object.values(outcomes);
  if (values.every((outcome) => outcome === 'denied')) return 'revoked';
  const fault = FAULTS_BY_PRIORITY.find((candidate) => values.includes(candidate));
  if (fault) return fault;
  if (values.includes('denied')) return 'partial';
  return values.includes('read') ? null : 'noData';
}
