import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Icon } from '@/components/icons/Icon';
import { Column } from '@/components/layout/Flex';
import { VERDICT_EMBLEMS } from '@/components/triggers/emblems';
import { PagedRows } from '@/components/triggers/PagedRows';
import type { TriggerCandidate } from '@/types/triggers';
import { VERDICT_HEADINGS } from '@/utils/describeTrigger';
import { capitalise, countOf, inSentence } from '@/utils/format';

interface UnlinkedFoodsProps {
  candidates: TriggerCandidate[];
  onSelect(candidate: TriggerCandidate): void;
}

function describeUnlinked({ exposures, explainedBy, counts }: TriggerCandidate): string {
  const meals = `In ${countOf(exposures, 'meal')}`;
  if (counts.baselineRate === null) return `${meals}, with no days to compare`;
  return explainedBy ? `${meals}, mostly with ${inSentence(explainedBy)}` : meals;
}

/** Lists the `noLink` candidates alphabetically, collapsed by default. */
export function UnlinkedFoods({ candidates, onSelect }: UnlinkedFoodsProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const unlinked = candidates.filter(({ verdict }) => verdict === 'noLink');
  if (unlinked.length === 0) return null;
  return (
    <Column gap="sm">
      <ListRow
        aria-expanded={isExpanded}
        emblem={VERDICT_EMBLEMS.noLink}
        title={VERDICT_HEADINGS.noLink}
        subtitle={countOf(unlinked.length, 'food')}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <PagedRows
          items={unlinked.sort((a, b) => a.name.localeCompare(b.name))}
          renderItem={(candidate) => (
            <ListRow
              key={candidate.ingredientId}
              title={capitalise(candidate.name)}
              subtitle={describeUnlinked(candidate)}
              onPress={() => onSelect(candidate)}
            />
          )}
        />
      )}
    </Column>
  );
}
