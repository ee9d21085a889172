import type { ReactElement } from 'react';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/layout/Section';
import { useStack } from '@/hooks/useStack';
import type { ProgramFindings } from '@/rules/program/findings';
import { FEATURE_PITCHES } from '@/screens/paywall/features';
import { describeSuspect } from '@/screens/reintroduction/challengeText';
import { formatTriggerTitle } from '@/utils/describeTrigger';

interface FindingsProps {
  title: string;
  findings: ProgramFindings;
}

export function Findings({ title, findings }: FindingsProps): ReactElement | null {
  const stack = useStack();
  if (findings.triggerCount === 0) return null;
  return (
    <Section title={title}>
      {findings.confirmed.map(({ id, label }) => (
        <ListRow
          key={id}
          emblem={FEATURE_PITCHES.reintroduction.emblem}
          title={label}
          subtitle="Confirmed by a challenge"
          onPress={() => stack.navigate('PastChallenge', { id })}
        />
      ))}
      {findings.likely.map((candidate) => (
        <ListRow
          key={candidate.ingredientId}
          emblem={FEATURE_PITCHES.triggers.emblem}
          title={formatTriggerTitle(candidate)}
          subtitle={describeSuspect(candidate)}
          onPress={() => stack.navigate('TriggerDetail', { ingredientId: candidate.ingredientId })}
        />
      ))}
    </Section>
  );
}
