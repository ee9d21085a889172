import type { ReactElement } from 'react';

import { Text } from '@/components/base/Text';
import { NOT_A_DIAGNOSIS } from '@/config/messages';
import { useItemCautions } from '@/hooks/useFoods';
import { isRunning } from '@/rules/reintroduction/challenge';
import type { Challenge } from '@/types/program';

import { AbandonButton } from './AbandonButton';
import { ChallengeHero } from './ChallengeHero';
import { ChallengeLog } from './ChallengeLog';
import { OutcomeCard } from './OutcomeCard';
import { StepCard } from './StepCard';
import { useStepPrompt } from './useStepPrompt';
import { WashoutCard } from './WashoutCard';

export function ChallengeView({ challenge }: { challenge: Challenge }): ReactElement {
  const prompt = useStepPrompt(challenge);
  const getCautions = useItemCautions();
  const hasGlutenWarning = getCautions(challenge).includes('gluten');
  return (
    <>
      <ChallengeHero challenge={challenge} />
      {!isRunning(challenge) && <OutcomeCard challenge={challenge} />}
      {prompt && <StepCard prompt={prompt} />}
      <WashoutCard challenge={challenge} />
      {challenge.days.map((day) => (
        <ChallengeLog key={day.number} day={day} hasGlutenWarning={hasGlutenWarning} />
      ))}
      {isRunning(challenge) && <AbandonButton challenge={challenge} />}
      {challenge.result && (
        <Text variant="caption" color="secondary" centered>
          {NOT_A_DIAGNOSIS}
        </Text>
      )}
    </>
  );
}
