import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Notice } from '@/components/base/Notice';
import { Text } from '@/components/base/Text';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import { CandidateCard } from '@/screens/triggers/CandidateCard';
import type { TriggerCandidate } from '@/types/triggers';
import { capitalise } from '@/utils/format';

import { explainVerdict, VERDICT_TITLES } from './verdictText';

interface CandidateDetailsProps {
  candidate: TriggerCandidate;
}

export function CandidateDetails({ candidate }: CandidateDetailsProps): ReactElement {
  const stack = useStack();
  return (
    <>
      <CandidateCard
        candidate={candidate}
        title={VERDICT_TITLES[candidate.verdict]}
        foods={[candidate]}
      />
      <Notice message={explainVerdict(candidate)} />
      {candidate.alwaysWith.length > 0 && (
        <Section title="Always eaten with">
          <Text variant="note" color="secondary">
            They can be told apart once a few meals have one without the rest.
          </Text>
          {candidate.alwaysWith.map(({ ingredientId, name }) => (
            <ListRow
              key={ingredientId}
              title={capitalise(name)}
              onPress={() => stack.replace('TriggerDetail', { ingredientId })}
            />
          ))}
        </Section>
      )}
    </>
  );
}
