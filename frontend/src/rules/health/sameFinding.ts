import type { HealthDay, HealthFinding, HealthLink } from '@/types/health';

import { calculateCorrelation } from './association';

const MIN_CORRELATION = 0.4;
const MIN_SHARED_DAYS = 10;

export function isFinding(link: HealthLink): link is HealthFinding {
  return link.verdict === 'clear' || link.verdict === 'possible';
}

/** The link's values, signed so that a larger number is on its `worseWhen` side. */
function getSignedValues({ metric, worseWhen }: HealthLink, healthDays: HealthDay[]): number[] {
  const sign = worseWhen === 'higher' ? 1 : -1;
  return healthDays.map((day) => sign * (day[metric] ?? 0));
}

function areCorrelated(first: HealthLink, second: HealthLink, healthDays: HealthDay[]): boolean {
  const shared = healthDays.filter(
    (day) => day[first.metric] !== null && day[second.metric] !== null
  );
  if (shared.length < MIN_SHARED_DAYS) return false;
  const correlation = calculateCorrelation(
    getSignedValues(first, shared),
    getSignedValues(second, shared)
  );
  return correlation >= MIN_CORRELATION;
}

/** Sets `sameFindingAs` on each finding whose measure correlates with an earlier one in `links`. */
export function markSameFindings(links: HealthLink[], healthDays: HealthDay[]): HealthLink[] {
  return links.map((link, index) => {
    if (!isFinding(link)) return link;
    const stronger = links.slice(0, index).find((other) => areCorrelated(other, link, healthDays));
    if (!stronger) return link;
    return { ...link, sameFindingAs: { metric: stronger.metric, basis: stronger.basis } };
  });
}
