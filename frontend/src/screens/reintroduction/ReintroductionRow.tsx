import type { ReactElement } from 'react';

import { useChallenges } from '@/hooks/useChallenges';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { PremiumRow } from '@/screens/paywall/PremiumRow';
import type { Challenge } from '@/types/program';
import type { DayKey } from '@/types/time';
import { outcomeLabel } from '@/utils/describeChallenge';
import { inSentence } from '@/utils/format';

import { formatWashoutCountdown } from './challengeText';

function describeProgress(challenge: Challenge, today: DayKey): string {
  const { state, days, washout } = challenge;
  if (washout) return `washout, ${formatWashoutCountdown(washout, today)}`;
  if (state !== 'active') return inSentence(outcomeLabel(challenge));
  return `${days.filter(({ eaten }) => eaten).length} of ${days.length} portions`;
}

export function ReintroductionRow(): ReactElement {
  const stack = useStack();
  const today = useToday();
  const challenge = useChallenges(1).data?.[0];
  return (
    <PremiumRow
      feature="reintroduction"
      description="Test a food in three days"
      status={challenge && `${challenge.label} · ${describeProgress(challenge, today)}`}
      onPress={() => stack.navigate('Reintroduction')}
    />
  );
}
