import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BlankSlate } from '@/components/base/BlankSlate';
import { Button } from '@/components/base/Button';
import { Loaded } from '@/components/base/Loaded';
import { Notice } from '@/components/base/Notice';
import { Page } from '@/components/layout/Page';
import { VERDICT_EMBLEMS } from '@/components/triggers/emblems';
import { useFoods } from '@/hooks/useFoods';
import { usePremium } from '@/hooks/usePremium';
import { useSettings } from '@/hooks/useSettings';
import { useStack } from '@/hooks/useStack';
import { useTriggers } from '@/hooks/useTriggers';
import { isBarred } from '@/rules/reintroduction/portions';
import { CALIBRATION_DAYS, MIN_EXPOSURES } from '@/rules/triggers/limits';
import { PremiumOnly } from '@/screens/paywall/PremiumOnly';
import { NO_GLUTEN_CHALLENGE } from '@/screens/reintroduction/challengeText';
import { capitalise } from '@/utils/format';

import { CandidateDetails } from './CandidateDetails';
import { FodmapGroupsRow } from './FodmapGroupsRow';
import { MealOutcomes } from './MealOutcomes';

type TriggerDetailParams = { ingredientId: string };

const DEFAULT_TITLE = 'Triggers';

function CandidatePage({ ingredientId }: TriggerDetailParams): ReactElement {
  const stack = useStack();
  const query = useTriggers();
  const { conditions } = useSettings();
  const food = useFoods().findFood(ingredientId);
  const candidate = query.data?.candidates.find((item) => item.ingredientId === ingredientId);
  const isChallengeBarred = food !== undefined && isBarred(food, conditions);

  function renderContent(): ReactElement {
    if (!candidate) {
      return (
        <BlankSlate
          emblem={VERDICT_EMBLEMS.noLink}
          title="Too little to go on"
          message={`A food is checked once you have logged ${CALIBRATION_DAYS} days and it has been in ${MIN_EXPOSURES} meals.`}
        />
      );
    }
    return (
      <>
        <CandidateDetails candidate={candidate} />
        {isChallengeBarred && (
          <Notice
            tone="amber"
            icon="warning-outline"
            title="No test for this food"
            message={NO_GLUTEN_CHALLENGE}
          />
        )}
        <FodmapGroupsRow food={food} />
        <MealOutcomes candidate={candidate} />
      </>
    );
  }

  const testButton = (
    <Button
      label="Test it"
      icon="flask-outline"
      onPress={() => stack.navigate('Reintroduction', { ingredientId })}
    />
  );
  return (
    <Page
      title={capitalise(candidate?.name ?? food?.name ?? DEFAULT_TITLE)}
      footer={candidate && !isChallengeBarred && testButton}
    >
      <Loaded query={query}>{renderContent}</Loaded>
    </Page>
  );
}

export function TriggerDetailScreen({
  route,
}: StaticScreenProps<TriggerDetailParams>): ReactElement {
  const isPremium = usePremium();
  if (isPremium) return <CandidatePage ingredientId={route.params.ingredientId} />;
  // The entitlement can expire while this screen is open.
  return (
    <Page title={DEFAULT_TITLE}>
      <PremiumOnly feature="triggers">{null}</PremiumOnly>
    </Page>
  );
}
