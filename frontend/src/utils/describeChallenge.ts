import type { Challenge, ChallengeResult, ChallengeState } from '@/types/program';

export const RESULT_LABELS: Record<ChallengeResult, string> = {
  tolerated: 'Tolerated',
  partial: 'Partly tolerated',
  not_tolerated: 'Not tolerated',
};

const UNJUDGED_LABELS: Partial<Record<ChallengeState, string>> = {
  planned: 'Planned',
  active: 'Under way',
};

/** Its result, or why it has none. */
export function outcomeLabel({ state, result }: Pick<Challenge, 'state' | 'result'>): string {
  return result ? RESULT_LABELS[result] : (UNJUDGED_LABELS[state] ?? 'Abandoned');
}
