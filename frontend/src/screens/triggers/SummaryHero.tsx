import type { ReactElement } from 'react';

import { HeroCard } from '@/components/base/HeroCard';
import { selectByVerdict } from '@/rules/triggers/grouping';
import { MIN_EXPOSURES } from '@/rules/triggers/limits';
import type { TriggerCandidate } from '@/types/triggers';
import { countOf } from '@/utils/format';

interface SummaryHeroProps {
  candidates: TriggerCandidate[];
}

export function SummaryHero({ candidates }: SummaryHeroProps): ReactElement {
  if (candidates.length === 0) {
    return (
      <HeroCard
        icon="restaurant-outline"
        title="No foods to check yet"
        subtitle={`An ingredient is checked once it has been in ${MIN_EXPOSURES} of your meals.`}
      />
    );
  }

  const foods = countOf(candidates.length, 'food');
  const triggerCount = selectByVerdict('standsOut', candidates).length;
  if (triggerCount === 0) {
    return (
      <HeroCard
        icon="search-outline"
        title="Nothing stands out yet"
        subtitle={`${foods} checked. A trigger often takes three to six weeks of logging to show, and some people have none.`}
      />
    );
  }
  return (
    <HeroCard
      icon="search-outline"
      title={countOf(triggerCount, 'likely trigger')}
      subtitle={`${foods} checked against your usual pattern`}
    />
  );
}
