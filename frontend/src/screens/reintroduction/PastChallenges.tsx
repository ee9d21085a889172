import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { isCurrent } from '@/rules/reintroduction/challenge';
import type { Challenge } from '@/types/program';
import { outcomeLabel } from '@/utils/describeChallenge';
import { formatRelativeDay } from '@/utils/format';

import { getOutcomeEmblem } from './emblems';

export function PastChallenges({ challenges }: { challenges: Challenge[] }): ReactElement | null {
  const stack = useStack();
  const today = useToday();
  const pastChallenges = challenges.filter((challenge) => !isCurrent(challenge)).reverse();
  if (pastChallenges.length === 0) return null;
  return (
    <Section title="Past challenges">
      {pastChallenges.map((challenge) => (
        <ListRow
          key={challenge.id}
          emblem={getOutcomeEmblem(challenge)}
          title={challenge.label}
          subtitle={`${outcomeLabel(challenge)} · ${formatRelativeDay(challenge.startDate, today)}`}
          onPress={() => stack.navigate('PastChallenge', { id: challenge.id })}
        />
      ))}
    </Section>
  );
}
