import type { HealthDay, HealthLink } from '@/types/health';

import { correlation } from './evidence';

const MOVES_TOGETHER = 0.4;
const MIN_SHARED_DAYS = 10;

export function isFinding({ verdict }: HealthLink): boolean {
  return verdict === 'clear' || verdict === 'possible';
}

function pickOutSameDays(a: HealthLink, b: HealthLink, healthDays: HealthDay[]): boolean {
  const shared = healthDays.filter((day) => day[a.metric] !== null && day[b.metric] !== null);
  const towardsWorse = ({ metric, worseWhen }: HealthLink): number[] =>
    shared.map((day) => (day[metric] ?? 0) * (worseWhen === 'higher' ? 1 : -1));
  return (
    shared.length >= MIN_SHARED_DAYS &&
    correlation(towardsWorse(a), towardsWorse(b)) >= MOVES_TOGETHER
  );
}

/** Points each finding at a stronger one whose measure moves with its own. */
export function markSameFindings(
  strongestFirst: HealthLink[],
  healthDays: HealthDay[]
): HealthLink[] {
  return strongestFirst.map((link, index) => {
    const twin =
      isFinding(link) &&
      strongestFirst.slice(0, index).find((other) => pickOutSameDays(other, link, healthDays));
    return twin ? { ...link, sameFindingAs: { metric: twin.metric, basis: twin.basis } } : link;
  });
}
