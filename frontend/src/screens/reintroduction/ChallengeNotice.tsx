import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/base/Notice';
import { useChallenges } from '@/hooks/useChallenges';
import { usePremium } from '@/hooks/usePremium';
import { useStack } from '@/hooks/useStack';
import { useToday } from '@/hooks/useToday';
import { isCurrent } from '@/rules/reintroduction/challenge';
import { FEATURE_PITCHES } from '@/screens/paywall/features';
import type { Challenge } from '@/types/program';
import { outcomeLabel } from '@/utils/describeChallenge';
import { inSentence } from '@/utils/format';

import { formatWashoutCountdown } from './challengeText';
import { DoubleTapGuard } from './DoubleTapGuard';
import { ResultSheet } from './ResultSheet';
import { useStepPrompt } from './useStepPrompt';

function CurrentChallengeNotice({ challenge }: { challenge: Challenge }): ReactElement {
  const stack = useStack();
  const today = useToday();
  const isFocused = useIsFocused();
  const prompt = useStepPrompt(challenge);
  const { label, washout } = challenge;
  const { emblem } = FEATURE_PITCHES.reintroduction;
  const viewAction = { label: 'View', onPress: () => stack.navigate('Reintroduction') };
  return (
    <>
      {prompt && (
        <DoubleTapGuard key={prompt.title}>
          <Notice
            {...emblem}
            title={`${label} challenge: ${inSentence(prompt.title)}`}
            message={prompt.message}
            actions={[...prompt.actions, viewAction]}
          />
        </DoubleTapGuard>
      )}
      {washout && (
        <Notice
          {...emblem}
          title={`${label} challenge: ${inSentence(outcomeLabel(challenge))}`}
          message={`Leave it out during the washout: ${formatWashoutCountdown(washout, today)}.`}
          actions={[viewAction]}
        />
      )}
      {/* Remounts on focus with the cached result, so one seen on another screen is not repeated. */}
      {isFocused && <ResultSheet challenge={challenge} onView={viewAction.onPress} />}
    </>
  );
}

/** Today's notice for the current challenge. Renders nothing for a free user. */
export function ChallengeNotice(): ReactElement | null {
  const isPremium = usePremium();
  const challenge = useChallenges(1).data?.find(isCurrent);
  if (!isPremium || !challenge) return null;
  return <CurrentChallengeNotice key={challenge.id} challenge={challenge} />;
}
