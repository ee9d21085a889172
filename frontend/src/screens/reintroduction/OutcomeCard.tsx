import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { StatusCard } from '@/components/base/StatusCard';
import { useRuntime } from '@/hooks/useRuntime';
import { lastPortion, mayReactAt, REACTION_HOURS } from '@/rules/reintroduction/challengeDays';
import type { Challenge } from '@/types/program';
import { outcomeLabel } from '@/utils/describeChallenge';

import { explainOutcome, formatWeekdayAndTime } from './challengeText';
import { getOutcomeEmblem } from './emblems';
import { useChallengeFood } from './useChallengeFood';

/** Renders only while a new symptom could still change the result of `challenge`. */
function RevisionNotice({ challenge }: { challenge: Challenge }): ReactElement | null {
  const { clock } = useRuntime().ports;
  const lastMeal = lastPortion(challenge.days);
  const isRevisable = challenge.result === 'tolerated' || challenge.result === 'partial';
  if (!isRevisable || !lastMeal || !mayReactAt(lastMeal, clock.now())) return null;

  const deadline = clock.at(lastMeal.at.epochMs + REACTION_HOURS * millisecondsInHour);
  return (
    <Notice
      icon="hourglass-outline"
      message={`Reactions can be slow. Symptoms until ${formatWeekdayAndTime(deadline)} still count, and can change this result.`}
    />
  );
}

export function OutcomeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const food = useChallengeFood(challenge);
  return (
    <StatusCard
      emblem={getOutcomeEmblem(challenge)}
      title={outcomeLabel(challenge)}
      message={explainOutcome(challenge, food)}
    >
      <RevisionNotice challenge={challenge} />
    </StatusCard>
  );
}
